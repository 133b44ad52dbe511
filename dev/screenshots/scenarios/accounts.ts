import type { Page } from 'playwright-core';

import { buildStateScenarios, createPressSteps, pressControl, type Scenario } from '../scenario';

const VENUE_FORM_HEIGHT = 1750;

async function fillFields(page: Page, valuesByLabel: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name: label, exact: true }).fill(value);
  }
}

async function fillVenue(page: Page, postcode: string): Promise<void> {
  await fillFields(page, {
    'Venue name': 'The Medlar Room',
    'Street address': '9 Orchard Passage',
    'Town or area': 'Covent Garden',
    Postcode: postcode,
  });
  await page.getByRole('button', { name: 'Use my position' }).waitFor();
}

const SETUP_STEPS = {
  business: (page: Page) => fillFields(page, { 'Business name': 'Quince Tree Ltd' }),
  contact: (page: Page) => fillFields(page, { 'Contact name': 'Zofia Brandreth', Phone: '07700 900456' }),
  billing: (page: Page) =>
    fillFields(page, {
      'Billing address': '7 Counting House Yard',
      'Town or city': 'London',
      'Billing postcode': 'E2 8AA',
    }),
  venue: (page: Page) => fillVenue(page, 'WC2R 0EZ'),
  venues: (page: Page) => page.getByText('Any other venues?').waitFor(),
};

const setup = { userId: 'new-client', path: '/setup/client' };

const setupScenarios = Object.keys(SETUP_STEPS).map((stepName, stepIndex): Scenario => ({
  ...setup,
  name: `accounts-setup-${stepName}`,
  height: stepName === 'venue' ? VENUE_FORM_HEIGHT : undefined,
  async prepare(page) {
    for (const [index, fillStep] of Object.values(SETUP_STEPS)
      .slice(0, stepIndex + 1)
      .entries()) {
      if (index > 0) await pressControl(page, 'Continue');
      await fillStep(page);
    }
  },
}));

const account: Scenario = { name: 'accounts-account', userId: 'priya', path: '/client/account' };
const newVenue = { userId: 'priya', path: '/client/venue/new', height: VENUE_FORM_HEIGHT };
const editVenue: Scenario = { ...newVenue, name: 'accounts-venue-edit', path: '/client/venue/marlowe-house' };

export const scenarios: Scenario[] = [
  ...setupScenarios,
  { ...setup, name: 'accounts-setup-invalid', prepare: createPressSteps('Continue') },
  { ...setup, name: 'accounts-setup-leave', prepare: createPressSteps('Back') },
  account,
  ...buildStateScenarios(account),
  { ...account, name: 'accounts-account-deletion-requested', userId: 'beatrice' },
  { ...account, name: 'accounts-account-no-venue', userId: 'rhys' },
  { name: 'accounts-business', userId: 'priya', path: '/client/business', height: 960 },
  {
    ...newVenue,
    name: 'accounts-venue-invalid',
    height: undefined,
    prepare: createPressSteps('Save venue'),
  },
  {
    ...newVenue,
    name: 'accounts-venue-unconfirmed',
    async prepare(page) {
      await fillVenue(page, 'IV2 3BJ');
      await pressControl(page, 'Save venue');
    },
  },
  {
    ...newVenue,
    name: 'accounts-venue-distant-pin',
    async prepare(page) {
      await fillVenue(page, 'E8 3PH');
      await pressControl(page, 'Use my position');
    },
  },
  editVenue,
  {
    ...editVenue,
    name: 'accounts-venue-remove',
    height: undefined,
    prepare: createPressSteps('Remove venue'),
  },
  {
    ...editVenue,
    name: 'accounts-venue-remove-refused',
    height: undefined,
    async prepare(page) {
      await createPressSteps('Remove venue', 'Remove')(page);
      await page.getByText('This venue has a booking').waitFor();
    },
  },
  {
    ...editVenue,
    name: 'accounts-venue-location-denied',
    async prepare(page) {
      await page.evaluate(() => window.hotpass.gateways.location.setResult({ status: 'denied' }));
      await pressControl(page, 'Use my position');
    },
  },
];
