import type { ServerContext } from '../../functions/src/core/context';

export async function seedPay(_context: ServerContext): Promise<void> {}
