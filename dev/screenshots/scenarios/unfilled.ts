import type { Page } from 'playwright-core';

import { getCollection, listData } from '../../../functions/src/core/firestore';
import { saveDocuments } from '../../seed/writers/document-writers';
import { runWithoutTriggers } from '../../stack/emulator-api';
import { buildStateScenarios, type Scenario, type ScenarioServer } from '../scenario';

const list: Scenario = {
  name: 'unfilled',
  userId: 'grace',
  path: '/staff/interviews?segment=unfilled',
};

const booking: Scenario = { name: 'unfilled-booking', userId: 'grace', path: '/staff/booking/booking-open' };

async function waitForFreeChefs(page: Page): Promise<void> {
  await page
    .getByRole('button', { name: /^Invite / })
    .first()
    .waitFor();
}

/** Deletes the open bookings, and restores them after the capture. */
async function clearOpenBookings(page: Page, server: ScenarioServer): Promise<void> {
  const snapshot = await getCollection(server.db, 'bookings').where('acceptsApplications', '==', true).get();
  server.addRestoreStep(() =>
    runWithoutTriggers(() => saveDocuments(server, 'bookings', listData(snapshot))),
  );
  await runWithoutTriggers(
    async () => void (await Promise.all(snapshot.docs.map(({ ref }) => ref.delete()))),
  );
  await page.getByText('Every booking is filled').waitFor();
}

/** Withholds the open offer of cover on the booking `cover-needed`, and restores it after the capture. */
async function withholdCover(page: Page, server: ScenarioServer): Promise<void> {
  const reference = getCollection(server.db, 'shifts').doc('cover-needed-dylan-2');
  server.addRestoreStep(() => reference.update({ coverStatus: 'offered' }));
  await reference.update({ coverStatus: 'withheld' });
  await page.getByText('No cover was posted').waitFor();
}

export const scenarios: Scenario[] = [
  list,
  ...buildStateScenarios(list),
  { ...list, name: 'unfilled-empty', isExclusive: true, prepare: clearOpenBookings },
  { ...booking, prepare: waitForFreeChefs },
  ...buildStateScenarios(booking),
  {
    ...booking,
    name: 'unfilled-booking-applicants',
    path: '/staff/booking/hiring-partly-hired',
    height: 1300,
    prepare: waitForFreeChefs,
  },
  { ...booking, name: 'unfilled-booking-late', path: '/staff/booking/cover-late' },
  { ...booking, name: 'unfilled-booking-absences', path: '/staff/booking/cover-needed' },
  {
    ...booking,
    name: 'unfilled-booking-cover-withheld',
    path: '/staff/booking/cover-needed',
    isExclusive: true,
    prepare: withholdCover,
  },
  {
    ...booking,
    name: 'unfilled-booking-no-show',
    path: '/staff/booking/cover-no-show',
    prepare: waitForFreeChefs,
  },
  {
    ...booking,
    name: 'unfilled-booking-nobody-free',
    path: '/staff/booking/ripon-job-0',
    prepare: (page) => page.getByText('Nobody else to call').waitFor(),
  },
  {
    name: 'unfilled-book-again-invitations',
    userId: 'priya',
    path: '/client/booking/booking-long-term?inviteFrom=hiring-filled',
    prepare: waitForFreeChefs,
  },
];
