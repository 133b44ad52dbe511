import { peopleSearchMigration } from './accounts';
import { alertExpiryMigration, heldIntervalsMigration, unfilledNoticeMigration } from './availability';
import { feedFieldsMigration } from './feed';
import { HIRING_MIGRATIONS } from './hiring';
import { moduleRetirementMigration } from './learning';
import { threadMigration } from './messages';
import type { Migration, MigrationContext } from './migration';
import { cancelledShiftRatingMigration, shiftReminderMigration } from './shifts';

/** In order: a migration can read what earlier ones wrote. */
const MIGRATIONS: Migration[] = [
  peopleSearchMigration,
  shiftReminderMigration,
  cancelledShiftRatingMigration,
  ...HIRING_MIGRATIONS,
  heldIntervalsMigration,
  alertExpiryMigration,
  unfilledNoticeMigration,
  feedFieldsMigration,
  threadMigration,
  moduleRetirementMigration,
];

export async function migrateData(
  context: MigrationContext,
  onMigrated?: (name: string, changedCount: number) => void,
): Promise<void> {
  for (const { name, run } of MIGRATIONS) {
    const changedCount = await run(context);
    onMigrated?.(name, changedCount);
  }
}
