import type { Page } from 'playwright-core';

import { CLOCK_OUT_GRACE_MS } from '../../../domain/shifts/clocking';
import { getCollection, requireData } from '../../../functions/src/core/firestore';
import { getClockQueueKey, type ClockQueueContents } from '../../../lib/clock-queue/clock-queue-format';
import {
  buildStateScenarios,
  createPressSteps,
  pressControl,
  type Scenario,
  type ScenarioServer,
} from '../scenario';

async function failStorageWrites(page: Page): Promise<void> {
  await page.evaluate(`{
    const setItem = Storage.prototype.setItem;
    Storage.prototype.setItem = function (key, value) {
      if (key.includes('clockQueue')) throw new Error('The storage is full');
      setItem.call(this, key, value);
    };
  }`);
}

async function storeRefusedTap(page: Page, occurredAt: number): Promise<void> {
  const event = {
    id: 'refused',
    shiftId: 'tomorrow-amara',
    kind: 'clock_in',
    occurredAt,
    position: null,
  } as const;
  const refused = [{ ...event, message: 'Clock-in opens 30 minutes before the shift starts.' }];
  const contents: ClockQueueContents = { version: 1, pending: [], accepted: [], refused };
  const entry = { key: getClockQueueKey('amara'), text: JSON.stringify(contents) };
  await page.evaluate(({ key, text }) => localStorage.setItem(key, text), entry);
  await page.reload();
}

/** Disputes the seeded clocked-in shift for a missing clock-out. */
async function disputeMissingClockOut(
  page: Page,
  { db, now, addRestoreStep }: ScenarioServer,
): Promise<void> {
  const reference = getCollection(db, 'shifts').doc('on-shift-tomasz');
  const shift = requireData(await reference.get());
  addRestoreStep(() => reference.set(shift));
  await page.evaluate(
    (offsetMs) => (window.hotpass.gateways.clock.offsetMs = offsetMs),
    shift.endsAt + CLOCK_OUT_GRACE_MS - now,
  );
  // useNow reads the clock again on an AppState change.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await reference.update({ status: 'disputed', disputeSource: 'no_clock_out' });
  await page.getByText('Still clocked in', { exact: true }).waitFor();
}

const today: Scenario = { name: 'shifts-today', userId: 'amara', path: '/chef/shifts' };
const past: Scenario = { name: 'shifts-past', userId: 'amara', path: '/chef/shifts?period=past' };
const detail: Scenario = {
  name: 'shifts-detail',
  userId: 'amara',
  path: '/chef/shift/clock-in-now-amara',
  height: 1400,
};
const timesheets: Scenario = { name: 'timesheets', userId: 'priya', path: '/client/timesheets' };
const timesheet: Scenario = {
  name: 'timesheet',
  userId: 'priya',
  path: '/client/timesheet/overdue-maximilian',
  height: 1250,
};
const disputes: Scenario = { name: 'disputes', userId: 'grace', path: '/staff/disputes' };
const dispute: Scenario = {
  name: 'dispute',
  userId: 'grace',
  path: '/staff/dispute/left-early-amara',
  height: 1700,
};

export const scenarios: Scenario[] = [
  ...[today, past, detail, timesheets, timesheet, disputes, dispute].flatMap((scenario) => [
    scenario,
    ...buildStateScenarios({ ...scenario, height: undefined }),
  ]),
  { ...today, name: 'shifts-today-empty', userId: 'hannah' },
  { ...today, name: 'shifts-today-before-window', userId: 'leila' },
  { ...today, name: 'shifts-on-shift', userId: 'tomasz' },
  { ...today, name: 'shifts-on-shift-bar', userId: 'tomasz', path: '/chef/earnings' },
  {
    ...today,
    name: 'shifts-still-clocked-in',
    isExclusive: true,
    userId: 'tomasz',
    prepare: disputeMissingClockOut,
  },
  { ...today, name: 'shifts-confirm-clock-out', userId: 'tomasz', prepare: createPressSteps('Clock out') },
  { ...today, name: 'shifts-unsent-clock-in', state: 'offline', prepare: createPressSteps('Clock in') },
  {
    ...today,
    name: 'shifts-unsent-clock-out',
    userId: 'tomasz',
    state: 'offline',
    prepare: createPressSteps('Clock out', 'Yes, clock out'),
  },
  {
    ...today,
    name: 'shifts-storage-failure',
    prepare: (page) => failStorageWrites(page).then(() => pressControl(page, 'Clock in')),
  },
  { ...today, name: 'shifts-refused-tap', prepare: (page, { now }) => storeRefusedTap(page, now) },
  { ...today, name: 'shifts-upcoming', path: '/chef/shifts?period=upcoming' },
  { ...today, name: 'shifts-upcoming-empty', userId: 'hannah', path: '/chef/shifts?period=upcoming' },
  { ...past, name: 'shifts-past-empty', userId: 'hannah' },
  { ...detail, name: 'shifts-detail-rated', path: '/chef/shift/rated-amara', height: 1500 },
  { ...detail, name: 'shifts-detail-disputed', path: '/chef/shift/left-early-amara' },
  { ...detail, name: 'shifts-detail-corrected', path: '/chef/shift/corrected-amara', height: 1500 },
  { ...detail, name: 'shifts-detail-cancelled', path: '/chef/shift/called-off-amara' },
  { name: 'shifts-client-on-site', userId: 'priya', path: '/client/booking/on-shift' },
  { name: 'shifts-client-off-site', userId: 'priya', path: '/client/booking/off-site' },
  { ...timesheets, name: 'timesheets-empty', userId: 'owen' },
  { ...timesheets, name: 'timesheets-disputed', prepare: createPressSteps('Disputed') },
  { ...timesheets, name: 'timesheets-approved', prepare: createPressSteps('Approved') },
  { ...timesheets, name: 'timesheets-dispute-sheet', prepare: createPressSteps(/^Dispute /) },
  {
    ...timesheets,
    name: 'timesheets-rating-sheet',
    path: '/client/timesheet/unrated-tomasz',
    prepare: createPressSteps('Rate this shift', 'Performance, 4 stars', 'Send rating'),
  },
  { ...timesheet, name: 'timesheet-rated', path: '/client/timesheet/rated-amara' },
  { ...disputes, name: 'disputes-overdue', prepare: createPressSteps(/^Overdue/) },
  { ...disputes, name: 'disputes-approved', prepare: createPressSteps('Closed') },
  { ...disputes, name: 'disputes-cancelled', prepare: createPressSteps('Closed', 'Cancelled') },
  {
    ...dispute,
    name: 'dispute-forgotten-clock-out',
    path: '/staff/dispute/forgot-clock-out-tomasz',
    prepare: createPressSteps('Approve these times'),
  },
  {
    ...dispute,
    name: 'dispute-cancel-sheet',
    height: undefined,
    prepare: createPressSteps('Cancel the shift'),
  },
  { ...dispute, name: 'dispute-overdue', path: '/staff/dispute/overdue-maximilian', height: 1400 },
  { ...dispute, name: 'dispute-cancelled', path: '/staff/dispute/no-show-leila', height: 1000 },
  { ...dispute, name: 'dispute-resolved', path: '/staff/dispute/corrected-amara', height: 1400 },
];
