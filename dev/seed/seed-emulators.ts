import { createDevServerContext } from '../functions/gateways';
import { clearEmulators, runWithoutTriggers } from '../stack/emulator-api';
import { seedAccounts } from './accounts';
import { seedAvailability } from './availability';
import { seedBookings } from './bookings';
import { seedChefs } from './chefs';
import { seedCoreAccounts } from './core-accounts';
import { seedCover, seedHiringCopies } from './cover';
import { seedHiring } from './hiring';
import { seedLearning } from './learning';
import { seedMatching } from './matching';
import { seedMessages } from './messages';
import { seedModeration } from './moderation';
import { seedNotifications } from './notifications';
import { seedPay } from './pay';
import { seedPeople, seedPeopleSearch } from './people';
import { seedAwaitingAdjustment } from './shift-reviews';
import { seedShifts } from './shifts';

/** In order: a step can use what earlier steps wrote. */
const SEED_STEPS = [
  seedCoreAccounts,
  seedAccounts,
  seedMatching,
  seedBookings,
  seedHiring,
  seedShifts,
  seedCover,
  seedPay,
  seedAwaitingAdjustment,
  seedMessages,
  seedLearning,
  seedPeople,
  seedChefs,
  seedModeration,
  seedNotifications,
  seedHiringCopies,
  seedAvailability,
  seedPeopleSearch,
];

/** Writes the seed data, dated from today. The emulators must be empty, and their triggers off. */
export async function writeSeedData(): Promise<void> {
  const context = createDevServerContext();
  for (const seedStep of SEED_STEPS) await seedStep(context);
}

/** Replaces the emulators' content with the seed data. No trigger fires. */
export function seedEmulators(): Promise<void> {
  return runWithoutTriggers(async () => {
    await clearEmulators();
    await writeSeedData();
  });
}
