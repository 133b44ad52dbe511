import type { ServerContext } from '../../functions/src/core/context';

export async function seedShifts(_context: ServerContext): Promise<void> {}
