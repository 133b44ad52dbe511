import type { Page } from 'playwright-core';

import { getCollection, requireData } from '../../../functions/src/core/firestore';
import {
  buildStateScenarios,
  createPressSteps,
  pressControl,
  type Scenario,
  type ScenarioServer,
} from '../scenario';

const list: Scenario = { name: 'bookings', userId: 'priya', path: '/client/bookings' };
const form: Scenario = { name: 'bookings-new', userId: 'priya', path: '/client/booking/new' };
const draft: Scenario = {
  ...form,
  name: 'bookings-draft',
  path: '/client/booking/new?draftId=booking-draft',
};
const detail: Scenario = { name: 'bookings-detail', userId: 'priya', path: '/client/booking/booking-open' };
const edit: Scenario = { name: 'bookings-edit', userId: 'priya', path: '/client/booking/edit/booking-open' };

const waitForMatchCount = (page: Page) =>
  page.getByText(/chefs (match and are free|are likely to match)/).waitFor();
const fillRate = (page: Page, rate: string) => page.getByRole('textbox', { name: 'Hourly rate' }).fill(rate);

async function enterRate(page: Page, rate: string): Promise<void> {
  await fillRate(page, rate);
  await waitForMatchCount(page);
}

/** Gives `owen` one draft and no other booking. */
async function saveOnlyDraft(page: Page, { db, addRestoreStep }: ScenarioServer): Promise<void> {
  const bookings = getCollection(db, 'bookings');
  const seededDraft = requireData(await bookings.doc('booking-draft').get());
  const reference = bookings.doc('only-draft');
  await reference.set({ ...seededDraft, id: reference.id, clientId: 'owen' });
  addRestoreStep(() => reference.delete());
  await page.getByText('No open bookings').waitFor();
}

const listScenarios: Scenario[] = [
  list,
  ...buildStateScenarios(list),
  { ...list, name: 'bookings-empty', userId: 'owen' },
  ...['Booked', 'Past', 'Drafts'].map((segment) => ({
    ...list,
    name: `bookings-${segment.toLowerCase()}`,
    prepare: createPressSteps(new RegExp(`^${segment}`)),
  })),
  // `beatrice` has one booking, which is filled.
  ...['Open', 'Past', 'Drafts'].map((segment) => ({
    ...list,
    name: `bookings-${segment.toLowerCase()}-empty`,
    userId: 'beatrice',
    prepare: createPressSteps(new RegExp(`^${segment}`)),
  })),
  {
    ...list,
    name: 'bookings-booked-empty',
    isExclusive: true,
    userId: 'owen',
    async prepare(page, server) {
      await saveOnlyDraft(page, server);
      await pressControl(page, 'Booked');
    },
  },
];

const formScenarios: Scenario[] = [
  form,
  ...buildStateScenarios(form),
  {
    ...form,
    name: 'bookings-new-one-venue',
    userId: 'owen',
    height: 1200,
    prepare: (page) => enterRate(page, '£12.00'),
  },
  { ...form, name: 'bookings-new-no-venue', userId: 'rhys' },
  { ...form, name: 'bookings-new-deletion-requested', userId: 'beatrice' },
  {
    ...form,
    name: 'bookings-new-removed-venue',
    path: '/client/booking/new?repeatId=booking-removed-venue',
    prepare: createPressSteps('Post booking'),
  },
  { ...form, name: 'bookings-new-discard', prepare: createPressSteps('Sous', 'Back') },
  { ...form, name: 'bookings-new-venues', prepare: createPressSteps(/Change$/) },
  {
    ...form,
    name: 'bookings-new-long-term',
    path: '/client/booking/new?repeatId=booking-long-term',
    height: 1500,
    prepare: waitForMatchCount,
  },
  {
    ...form,
    name: 'bookings-new-permanent',
    path: '/client/booking/new?repeatId=booking-permanent',
    height: 1500,
    prepare: waitForMatchCount,
  },
  {
    ...form,
    name: 'bookings-new-invalid',
    path: '/client/booking/new?repeatId=booking-open',
    height: 1200,
    async prepare(page) {
      await page.getByRole('switch', { name: 'Finishes the next day' }).click();
      await fillRate(page, '9');
      await pressControl(page, 'Post booking');
    },
  },
  {
    ...form,
    name: 'bookings-new-failed',
    async prepare(page) {
      await page.route(/\/(postBooking|countMatchingChefs)$/, (route) => route.abort());
      await fillRate(page, '18');
      await pressControl(page, 'Post booking');
      await page.getByText('We couldn’t count matching chefs').scrollIntoViewIfNeeded();
    },
  },
  { ...draft, height: 1900, prepare: waitForMatchCount },
  { ...draft, name: 'bookings-draft-delete', prepare: createPressSteps('Delete draft') },
];

const detailScenarios: Scenario[] = [
  { ...detail, height: 1200 },
  ...buildStateScenarios(detail),
  { ...detail, name: 'bookings-detail-long-term', path: '/client/booking/booking-long-term', height: 1200 },
  { ...detail, name: 'bookings-detail-few-matches', path: '/client/booking/hiring-clash' },
  { ...detail, name: 'bookings-detail-expired', path: '/client/booking/booking-expired' },
  { ...detail, name: 'bookings-detail-missing', path: '/client/booking/missing' },
  { ...detail, name: 'bookings-detail-menu', prepare: createPressSteps('Manage booking') },
  { ...edit, prepare: waitForMatchCount },
  {
    ...edit,
    name: 'bookings-edit-rate-rise',
    async prepare(page) {
      await fillRate(page, '165');
      await pressControl(page, 'Save changes');
    },
  },
  { ...edit, name: 'bookings-edit-hired', path: '/client/booking/edit/hiring-partly-hired' },
];

export const scenarios: Scenario[] = [...listScenarios, ...formScenarios, ...detailScenarios];
