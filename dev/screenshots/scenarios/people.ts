import type { Page } from 'playwright-core';

import { getCollection } from '../../../functions/src/core/firestore';
import {
  buildStateScenarios,
  createPressSteps,
  pressControl,
  type Scenario,
  type ScenarioServer,
} from '../scenario';

const search: Scenario = { name: 'people-search', userId: 'grace', path: '/staff/people' };

function buildPersonScenario(name: string, personId: string, overrides: Partial<Scenario> = {}): Scenario {
  return { name: `people-${name}`, userId: 'grace', path: `/staff/person/${personId}`, ...overrides };
}

function createSearchStep(searchText: string, absentText: string) {
  return async (page: Page) => {
    await page.getByLabel('Search people').fill(searchText);
    await page.getByText(absentText).waitFor({ state: 'hidden' });
  };
}

/** Returns a scenario that suspends `userId` while `path` is open, and restores the account after the capture. */
function buildSuspensionScenario(name: string, userId: string, path: string): Scenario {
  async function prepare(page: Page, { db, now, addRestoreStep }: ScenarioServer): Promise<void> {
    const reference = getCollection(db, 'users').doc(userId);
    addRestoreStep(() => reference.update({ suspension: null }));
    await reference.update({
      suspension: { reason: 'We’re looking into a report about you.', suspendedAt: now },
    });
    await page.getByText('Your account is suspended').last().waitFor();
  }
  return { name: `people-${name}`, userId, path, isExclusive: true, prepare };
}

const chef = buildPersonScenario('chef', 'amara');
const review: Scenario = { name: 'people-resubmitted', userId: 'grace', path: '/staff/verification/farah' };
const openSuspension = createPressSteps('Suspend this account');

export const scenarios: Scenario[] = [
  search,
  ...buildStateScenarios(search),
  { ...search, name: 'people-search-results', prepare: createSearchStep('ma', 'Amara Okafor') },
  { ...search, name: 'people-search-empty', prepare: createSearchStep('zzz', 'Amara Okafor') },

  { ...chef, height: 1700 },
  ...buildStateScenarios(chef),
  buildPersonScenario('client', 'priya', { height: 1700 }),
  buildPersonScenario('expiring', 'ananya', { height: 1200 }),
  buildPersonScenario('locked', 'mateo', {
    prepare: (page) => page.getByText('Sign-in is locked').waitFor(),
  }),
  buildPersonScenario('suspended', 'viktor'),
  buildPersonScenario('restore', 'viktor', { prepare: createPressSteps('Restore account') }),
  buildPersonScenario('suspend-chef', 'ananya', { prepare: openSuspension }),
  buildPersonScenario('suspend-client', 'priya', { prepare: openSuspension }),
  buildPersonScenario('cancel-shift', 'ananya', { prepare: createPressSteps(/^Cancel Fennel & Flint/) }),
  buildPersonScenario('deleted', 'deleted'),

  { name: 'people-own-suspension-chef', userId: 'viktor', path: '/chef/jobs' },
  { name: 'people-own-suspension-client', userId: 'marco', path: '/client/bookings' },
  buildSuspensionScenario('own-suspension-thread', 'odile', '/thread/stag-carvery_odile'),
  buildSuspensionScenario('own-suspension-booking-form', 'priya', '/client/booking/new'),
  { name: 'people-own-expiring', userId: 'ananya', path: '/chef/profile' },
  { name: 'people-own-expired', userId: 'mateo', path: '/chef/profile' },
  { name: 'people-own-new-document', userId: 'oluwaseun', path: '/chef/profile' },
  {
    name: 'people-deletion-open-correction',
    userId: 'maximilian',
    path: '/delete-account',
    prepare: (page) =>
      page
        .getByText(/^Correction of/)
        .first()
        .waitFor(),
  },
  {
    name: 'people-deletion-permanent-role',
    userId: 'tomasz',
    path: '/delete-account',
    prepare: (page) =>
      page
        .getByText(/^Permanent role ·/)
        .first()
        .waitFor(),
  },

  review,
  {
    ...review,
    name: 'people-approve-expiry',
    async prepare(page) {
      await pressControl(page, 'Approve');
      await page.getByRole('switch', { name: 'It has an expiry date' }).click();
    },
  },
  { ...review, name: 'people-reject-shifts', prepare: createPressSteps('Reject', /^Suspend the chef/) },
];
