import type { ServerContext } from '../../functions/src/core/context';

export async function seedAccounts(_context: ServerContext): Promise<void> {}
