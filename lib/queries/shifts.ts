import { limit, orderBy, query, where, type Firestore } from 'firebase/firestore';

import type { Shift, ShiftStatus } from '../../domain/shifts/shift';
import { getCollection } from './collections';

/** Two shifts a day from yesterday to 14 days ahead, less the two rest days a fortnight that the law requires. */
const MAX_CURRENT_SHIFT_COUNT = 28;
const MAX_LATE_SHIFT_COUNT = 50;
/** A booking has at most 20 chefs on a date, plus those whom they replaced. */
const MAX_DATE_SHIFT_COUNT = 100;
export const UNCANCELLED_STATUSES: ShiftStatus[] = [
  'scheduled',
  'clocked_in',
  'clocked_out',
  'approved',
  'disputed',
  'paid',
];

export function buildCurrentShiftsQuery(db: Firestore, chefId: string, minEndsAt: number, maxEndsAt: number) {
  return query(
    getCollection(db, 'shifts'),
    where('chefId', '==', chefId),
    where('status', 'in', UNCANCELLED_STATUSES),
    where('endsAt', '>=', minEndsAt),
    where('endsAt', '<', maxEndsAt),
    orderBy('endsAt', 'asc'),
    limit(MAX_CURRENT_SHIFT_COUNT),
  );
}

export function buildFutureShiftsQuery(db: Firestore, chefId: string, dayStart: number, limitCount: number) {
  return query(
    getCollection(db, 'shifts'),
    where('chefId', '==', chefId),
    where('endsAt', '>=', dayStart),
    orderBy('endsAt', 'asc'),
    limit(limitCount),
  );
}

export function buildPastShiftsQuery(db: Firestore, chefId: string, dayStart: number, limitCount: number) {
  return query(
    getCollection(db, 'shifts'),
    where('chefId', '==', chefId),
    where('endsAt', '<', dayStart),
    orderBy('endsAt', 'desc'),
    limit(limitCount),
  );
}

/** Selects the shifts without a clock-in that start in the range. `isShiftLate` decides which are late. */
export function buildUnstartedShiftsQuery(db: Firestore, minStartsAt: number, maxStartsAt: number) {
  return query(
    getCollection(db, 'shifts'),
    where('status', '==', 'scheduled'),
    where('startsAt', '>=', minStartsAt),
    where('startsAt', '<=', maxStartsAt),
    orderBy('startsAt', 'desc'),
    limit(MAX_LATE_SHIFT_COUNT),
  );
}

export function buildTimesheetsQuery(
  db: Firestore,
  clientId: string,
  statuses: ShiftStatus[],
  limitCount: number,
) {
  return query(
    getCollection(db, 'shifts'),
    where('clientId', '==', clientId),
    where('status', 'in', statuses),
    orderBy('endsAt', 'desc'),
    limit(limitCount),
  );
}

export function buildCancelledTimesheetsQuery(
  db: Firestore,
  clientId: string,
  maxDate: string,
  limitCount: number,
) {
  return query(
    getCollection(db, 'shifts'),
    where('clientId', '==', clientId),
    where('status', '==', 'cancelled'),
    where('date', '<=', maxDate),
    orderBy('date', 'desc'),
    limit(limitCount),
  );
}

export function buildAwaitingAdjustmentQuery(db: Firestore, limitCount: number) {
  return query(
    getCollection(db, 'shifts'),
    where('isAwaitingAdjustment', '==', true),
    orderBy('endsAt', 'asc'),
    limit(limitCount),
  );
}

export function buildDateShiftsQuery(db: Firestore, { bookingId, date }: Pick<Shift, 'bookingId' | 'date'>) {
  return query(
    getCollection(db, 'shifts'),
    where('bookingId', '==', bookingId),
    where('date', '==', date),
    limit(MAX_DATE_SHIFT_COUNT),
  );
}

export function buildDisputesQuery(db: Firestore, limitCount: number) {
  return query(
    getCollection(db, 'shifts'),
    where('status', '==', 'disputed'),
    orderBy('endsAt', 'asc'),
    limit(limitCount),
  );
}

export function buildOverdueTimesheetsQuery(db: Firestore, maxClockOutAt: number, limitCount: number) {
  return query(
    getCollection(db, 'shifts'),
    where('status', '==', 'clocked_out'),
    where('clockOutAt', '<=', maxClockOutAt),
    orderBy('clockOutAt', 'asc'),
    limit(limitCount),
  );
}

/** The statuses from which staff can return a shift to `disputed`. */
export type ClosedShiftStatus = 'approved' | 'cancelled';

export function buildClosedShiftsQuery(
  db: Firestore,
  status: ClosedShiftStatus,
  maxDate: string,
  limitCount: number,
) {
  return query(
    getCollection(db, 'shifts'),
    where('status', '==', status),
    where('payRunId', '==', null),
    where('date', '<=', maxDate),
    orderBy('date', 'desc'),
    limit(limitCount),
  );
}
