/** Seed data: days off and held intervals. It runs after every step that writes shifts. */
import type { ServerContext } from '../../functions/src/core/context';
import { heldIntervalsMigration } from '../../scripts/migrations/availability';

export async function seedAvailability(context: ServerContext): Promise<void> {
  await heldIntervalsMigration.run(context);
}
