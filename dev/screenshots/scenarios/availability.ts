import type { Page } from 'playwright-core';

import { buildStateScenarios, createPressSteps, type Scenario } from '../scenario';

const availability: Scenario = { name: 'availability', userId: 'amara', path: '/chef/availability' };

async function takeEveryDayOff(page: Page): Promise<void> {
  for (const weekday of ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat']) {
    await page.getByRole('checkbox', { name: `Every ${weekday}` }).click();
  }
}

export const scenarios: Scenario[] = [
  availability,
  ...buildStateScenarios(availability),
  { ...availability, name: 'availability-edited', prepare: createPressSteps('Later weeks', 'My level') },
  { ...availability, name: 'availability-shift-on-day-off', height: 1000, prepare: takeEveryDayOff },
  { name: 'availability-alerts', userId: 'leila', path: '/notifications' },
];
