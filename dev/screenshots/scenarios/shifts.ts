import type { Page } from 'playwright-core';

import { MINUTE_MS } from '../../../domain/core/durations';
import { CLOCK_OUT_GRACE_MS } from '../../../domain/shifts/clocking';
import { shiftRefusals } from '../../../domain/shifts/refusals';
import type { Shift } from '../../../domain/shifts/shift';
import { buildCancellationChanges } from '../../../domain/shifts/shift-history';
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

async function storeClockQueue(page: Page, text: string): Promise<void> {
  const entry = { key: getClockQueueKey('amara'), text };
  await page.evaluate(({ key, text }) => localStorage.setItem(key, text), entry);
  await page.reload();
}

function storeRefusedEvent(page: Page, occurredAt: number): Promise<void> {
  const event = {
    id: 'refused',
    shiftId: 'tomorrow-amara',
    kind: 'clock_in',
    occurredAt,
    position: null,
  } as const;
  const refused = [{ ...event, message: shiftRefusals.clock_event_in_future }];
  const contents: ClockQueueContents = { version: 1, pending: [], accepted: [], refused };
  return storeClockQueue(page, JSON.stringify(contents));
}

/** Returns a `prepare` step that changes a seeded shift until the capture ends, and waits for `expectedText`. */
function createShiftChange(
  shiftId: string,
  getChanges: (shift: Shift) => Partial<Shift>,
  expectedText: string,
) {
  return async (page: Page, { db, addRestoreStep }: ScenarioServer): Promise<void> => {
    const reference = getCollection(db, 'shifts').doc(shiftId);
    const shift = requireData(await reference.get());
    addRestoreStep(() => reference.set(shift));
    await reference.update(getChanges(shift));
    await page.getByText(expectedText).first().waitFor();
  };
}

const reopenEarlierShift = createShiftChange(
  'just-finished-amara',
  () => ({ status: 'clocked_in', clockOutAt: null, hours: null, grossPence: null }),
  'On shift',
);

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

async function approveAll(page: Page, { db, addRestoreStep }: ScenarioServer): Promise<void> {
  const shifts = await getCollection(db, 'shifts').where('status', '==', 'clocked_out').get();
  addRestoreStep(() => Promise.all(shifts.docs.map((shift) => shift.ref.set(shift.data()))));
  await pressControl(page, /^Approve all/);
  await page.getByText('Rate your chefs').waitFor({ timeout: MINUTE_MS });
}

const today: Scenario = { name: 'shifts-today', userId: 'amara', path: '/chef/shifts' };
const past: Scenario = { name: 'shifts-past', userId: 'amara', path: '/chef/shifts?period=past' };
const detail: Scenario = {
  name: 'shifts-detail',
  userId: 'amara',
  path: '/chef/shift/clock-in-now-amara',
  height: 1000,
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
  { ...today, name: 'shifts-refused-event', prepare: (page, { now }) => storeRefusedEvent(page, now) },
  { ...today, name: 'shifts-queue-reset', prepare: (page) => storeClockQueue(page, '{"version":1,"pend') },
  {
    ...today,
    name: 'shifts-clock-out-first',
    isExclusive: true,
    prepare: (page, server) => reopenEarlierShift(page, server).then(() => pressControl(page, 'Clock in')),
  },
  { ...today, name: 'shifts-running-late-sheet', prepare: createPressSteps('Running late') },
  {
    ...today,
    name: 'shifts-running-late',
    isExclusive: true,
    prepare: createShiftChange(
      'clock-in-now-amara',
      () => ({ runningLateMins: 20 }),
      'Running 20 minutes late',
    ),
  },
  { ...detail, name: 'shifts-detail-upcoming', path: '/chef/shift/breakfast-amara' },
  {
    ...detail,
    name: 'shifts-detail-on-shift',
    userId: 'maximilian',
    path: '/chef/shift/off-site-maximilian',
  },
  {
    ...detail,
    name: 'shifts-detail-late-sync',
    userId: 'tomasz',
    path: '/chef/shift/late-sync-tomasz',
    height: 1500,
  },
  {
    ...detail,
    name: 'shifts-detail-no-show',
    path: '/chef/shift/called-off-amara',
    isExclusive: true,
    prepare: createShiftChange(
      'called-off-amara',
      (shift) =>
        buildCancellationChanges(
          { ...shift, history: [] },
          { cause: 'no_show', reason: null, occurredAt: shift.startsAt + 25 * MINUTE_MS },
        ),
      'Reported as a no-show',
    ),
  },
  {
    ...detail,
    name: 'shifts-detail-in-pay-run',
    path: '/chef/shift/rated-amara',
    isExclusive: true,
    prepare: createShiftChange('rated-amara', () => ({ payRunId: 'run' }), 'In pay run'),
  },
  { ...today, name: 'shifts-upcoming', path: '/chef/shifts?period=upcoming' },
  { ...today, name: 'shifts-upcoming-empty', userId: 'hannah', path: '/chef/shifts?period=upcoming' },
  { ...past, name: 'shifts-past-empty', userId: 'hannah' },
  { ...detail, name: 'shifts-detail-rated', path: '/chef/shift/rated-amara', height: 1500 },
  { ...detail, name: 'shifts-detail-disputed', path: '/chef/shift/left-early-amara', height: 1400 },
  { ...detail, name: 'shifts-detail-corrected', path: '/chef/shift/corrected-amara', height: 1500 },
  { ...detail, name: 'shifts-detail-cancelled', path: '/chef/shift/called-off-amara' },
  { name: 'shifts-client-on-site', userId: 'priya', path: '/client/booking/on-shift' },
  { name: 'shifts-client-off-site', userId: 'priya', path: '/client/booking/off-site' },
  { ...timesheets, name: 'timesheets-empty', userId: 'owen' },
  { ...timesheets, name: 'timesheets-whole', height: 1400 },
  {
    ...timesheets,
    name: 'timesheets-rate-all',
    isExclusive: true,
    prepare: approveAll,
  },
  { ...timesheets, name: 'timesheets-disputed', height: 2000, prepare: createPressSteps('Disputed') },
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
  { ...dispute, name: 'dispute-late-sync', path: '/staff/dispute/late-sync-tomasz', height: 2000 },
  {
    ...dispute,
    name: 'dispute-worked-cancelled',
    path: '/staff/dispute/worked-cancelled-maximilian',
    height: 1000,
  },
  {
    ...dispute,
    name: 'dispute-hours-limit',
    height: 1800,
    prepare: createPressSteps(/^Start time,/, 'Hour 05', 'Done'),
  },
  { ...dispute, name: 'dispute-overlap', path: '/staff/dispute/overlap-maximilian', height: 1000 },
  {
    ...disputes,
    name: 'dispute-awaiting-adjustment',
    height: 1500,
    prepare: createPressSteps(/Being checked/),
  },
  { ...dispute, name: 'dispute-overdue', path: '/staff/dispute/overdue-maximilian', height: 1400 },
  { ...dispute, name: 'dispute-cancelled', path: '/staff/dispute/no-show-leila', height: 1000 },
  { ...dispute, name: 'dispute-resolved', path: '/staff/dispute/corrected-amara', height: 1400 },
];
