import type { Page } from 'playwright-core';

import type { Booking } from '../../../domain/bookings/booking';
import { buildShiftSchedule } from '../../../domain/bookings/schedule';
import { addDays } from '../../../domain/core/calendar';
import { getCollection, requireData } from '../../../functions/src/core/firestore';
import {
  buildStateScenarios,
  createPressSteps,
  pressControl,
  type Scenario,
  type ScenarioServer,
} from '../scenario';

const applications: Scenario = { name: 'hiring-applications', userId: 'amara', path: '/chef/applications' };

function buildJobScenario(name: string, bookingId: string, overrides: Partial<Scenario> = {}): Scenario {
  return { name: `hiring-job-${name}`, userId: 'amara', path: `/chef/job/${bookingId}`, ...overrides };
}

function buildBookingScenario(name: string, bookingId: string, overrides: Partial<Scenario> = {}): Scenario {
  return {
    name: `hiring-booking-${name}`,
    userId: 'priya',
    path: `/client/booking/${bookingId}`,
    ...overrides,
  };
}

/** Returns a step that applies `getChanges` to the reopened booking `cover-pulled-out`, and waits for `expectedText`. */
function createBookingChange(getChanges: (booking: Booking) => Partial<Booking>, expectedText: string) {
  return async (page: Page, server: ScenarioServer): Promise<void> => {
    const reference = getCollection(server.db, 'bookings').doc('cover-pulled-out');
    const booking = requireData(await reference.get());
    server.addRestoreStep(() => reference.set(booking));
    await reference.update(getChanges(booking));
    await page.getByText(expectedText).waitFor();
  };
}

export const scenarios: Scenario[] = [
  { ...applications, height: 1700 },
  ...buildStateScenarios(applications),
  { ...applications, name: 'hiring-applications-empty', userId: 'hannah' },
  buildJobScenario('applied', 'hiring-applied'),
  buildJobScenario('shortlisted', 'hiring-shortlisted'),
  buildJobScenario('hired', 'hiring-filled'),
  buildJobScenario('declined', 'hiring-declined'),
  buildJobScenario('reopened', 'hiring-reopened'),
  buildJobScenario('unverified', 'hiring-urgent', { userId: 'callum' }),
  buildJobScenario('offline', 'hiring-urgent', { state: 'offline' }),
  buildJobScenario('clash', 'hiring-clash', {
    async prepare(page) {
      await pressControl(page, 'Apply');
      await page.getByText(/overlaps your shift on/).waitFor();
    },
  }),
  buildJobScenario('withdraw', 'hiring-applied', { prepare: createPressSteps('Withdraw') }),
  buildJobScenario('withdraw-hired', 'hiring-filled', {
    prepare: createPressSteps('Withdraw', 'Withdraw from job'),
  }),
  buildBookingScenario('applicants', 'hiring-urgent', { height: 1100 }),
  buildBookingScenario('partly-hired', 'hiring-partly-hired'),
  buildBookingScenario('filled', 'hiring-filled'),
  buildBookingScenario('offline', 'hiring-partly-hired', { state: 'offline' }),
  buildBookingScenario('hire', 'hiring-partly-hired', { prepare: createPressSteps('Hire Tomasz K.') }),
  buildBookingScenario('decline', 'hiring-partly-hired', { prepare: createPressSteps('Decline Tomasz K.') }),
  buildBookingScenario('chef-menu', 'hiring-filled', { prepare: createPressSteps(/^Amara O\./) }),
  buildBookingScenario('release', 'hiring-filled', {
    prepare: createPressSteps(/^Amara O\./, /^Release from booking/),
  }),
  buildBookingScenario('cancel', 'hiring-filled', {
    prepare: createPressSteps('Manage booking', /^Cancel booking/),
  }),
  buildBookingScenario('permanent', 'hiring-permanent', { height: 1000 }),
  buildJobScenario('permanent-hired', 'hiring-permanent-filled', { userId: 'tomasz' }),
  buildBookingScenario('late', 'cover-late'),
  buildBookingScenario('late-offline', 'cover-late', { state: 'offline' }),
  buildBookingScenario('report-no-show', 'cover-late', { prepare: createPressSteps(/^Didn’t turn up/) }),
  buildBookingScenario('running-late', 'cover-running-late'),
  buildBookingScenario('no-show', 'cover-no-show'),
  buildBookingScenario('contested', 'cover-contested'),
  buildBookingScenario('cover-needed', 'cover-needed'),
  buildBookingScenario('find-cover', 'cover-needed', { prepare: createPressSteps(/^Find cover/) }),
  buildBookingScenario('pulled-out', 'cover-pulled-out'),
  buildBookingScenario('pulled-out-reason', 'cover-pulled-out', { prepare: createPressSteps(/^Inês C\./) }),
  buildBookingScenario('stood-down', 'cover-stood-down'),
  buildBookingScenario('cost', 'hiring-filled', { prepare: createPressSteps(/with VAT/) }),
  buildBookingScenario('cost-cancelled', 'cover-needed', {
    height: 1300,
    prepare: createPressSteps(/with VAT/),
  }),
  buildBookingScenario('dates-filled', 'cover-pulled-out', {
    isExclusive: true,
    prepare: createBookingChange(
      (booking) => ({ filledDates: buildShiftSchedule(booking).map(({ date }) => date) }),
      'Nobody to hire for now',
    ),
  }),
  buildBookingScenario('cost-remaining', 'cover-pulled-out', {
    isExclusive: true,
    prepare: createBookingChange(
      ({ startDate, shiftCount }) => ({ startDate: addDays(startDate, -2), shiftCount: shiftCount + 2 }),
      'shifts left',
    ),
  }),
  buildJobScenario('stood-down', 'cover-stood-down', { userId: 'sofia' }),
  {
    name: 'hiring-shift-withdraw',
    userId: 'yusuf',
    path: '/chef/shift/cover-running-late-yusuf-1',
    prepare: createPressSteps('I can’t make this shift'),
  },
  { name: 'hiring-shift-no-show', userId: 'dylan', path: '/chef/shift/cover-no-show-dylan-1' },
  {
    name: 'hiring-shift-contest',
    userId: 'dylan',
    path: '/chef/shift/cover-no-show-dylan-1',
    prepare: createPressSteps(/contest this$/),
  },
  { name: 'hiring-absences', userId: 'grace', path: '/staff/person/dylan', height: 1300 },
  buildBookingScenario('end', 'on-shift', { prepare: createPressSteps('Manage booking', /^End early/) }),
];
