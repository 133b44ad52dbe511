import type { ServerContext } from '../../functions/src/core/context';

export async function seedChefs(_context: ServerContext): Promise<void> {}
