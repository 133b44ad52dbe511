import type { Page } from 'playwright-core';

import { buildStateScenarios, createPressSteps, pressControl, type Scenario } from '../scenario';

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
  buildPersonScenario('deleted', 'deleted'),

  { name: 'people-own-suspension-chef', userId: 'viktor', path: '/chef/jobs' },
  { name: 'people-own-suspension-client', userId: 'marco', path: '/client/bookings' },
  { name: 'people-own-expiring', userId: 'ananya', path: '/chef/profile' },
  { name: 'people-own-expired', userId: 'mateo', path: '/chef/profile' },
  { name: 'people-own-new-document', userId: 'oluwaseun', path: '/chef/profile' },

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
