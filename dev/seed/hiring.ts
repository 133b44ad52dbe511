import type { ServerContext } from '../../functions/src/core/context';

export async function seedHiring(_context: ServerContext): Promise<void> {}
