import type { ServerContext } from '../../functions/src/core/context';

export async function seedBookings(_context: ServerContext): Promise<void> {}
