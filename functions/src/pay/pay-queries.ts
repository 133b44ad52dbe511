import type { Firestore } from 'firebase-admin/firestore';

import { getWeekEnd } from '../../../domain/pay/pay-weeks';
import { getCollection } from '../core/firestore';

/** Selects every approved shift up to the week's Sunday that no run has claimed. */
export function buildPayableShiftsQuery(db: Firestore, weekStart: string) {
  return getCollection(db, 'shifts')
    .where('status', '==', 'approved')
    .where('payRunId', '==', null)
    .where('date', '<=', getWeekEnd(weekStart))
    .orderBy('date');
}

/** The result is empty unless the week has been run before. */
export function buildEarlierRunQuery(db: Firestore, weekStart: string) {
  return getCollection(db, 'payRuns').where('weekStart', '==', weekStart).limit(1);
}
