import type { ServerContext } from '../../functions/src/core/context';

export async function seedMessages(_context: ServerContext): Promise<void> {}
