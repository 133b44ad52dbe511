import type { ServerContext } from '../../functions/src/core/context';

export async function seedLearning(_context: ServerContext): Promise<void> {}
