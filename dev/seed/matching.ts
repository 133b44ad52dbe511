import type { ServerContext } from '../../functions/src/core/context';

export async function seedMatching(_context: ServerContext): Promise<void> {}
