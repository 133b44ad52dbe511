/**
 * Keeps `heldIntervals` on each chef's profile equal to their held shifts. Call these in the transaction
 * that writes the shifts. They read nothing, so they can follow the transaction's other writes.
 */
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { HELD_SHIFT_STATUSES } from '../../../domain/hiring/shift-clash';
import { buildHeldInterval } from '../../../domain/matching/availability';
import type { Shift, ShiftStatus } from '../../../domain/shifts/shift';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';

function isHeldStatus(status: ShiftStatus): boolean {
  return HELD_SHIFT_STATUSES.includes(status);
}

function writeHeldIntervals(
  transaction: Transaction,
  { db }: Pick<ServerContext, 'db'>,
  shifts: Shift[],
  isHeld: boolean,
): void {
  for (const chefId of new Set(shifts.map((shift) => shift.chefId))) {
    const entries = shifts
      .filter((shift) => shift.chefId === chefId)
      .map((shift) => [`heldIntervals.${shift.id}`, isHeld ? buildHeldInterval(shift) : FieldValue.delete()]);
    transaction.update(getCollection(db, 'chefProfiles').doc(chefId), Object.fromEntries(entries));
  }
}

/** Records `shifts` that the transaction creates with the status `scheduled`. */
export function addHeldIntervals(
  transaction: Transaction,
  context: Pick<ServerContext, 'db'>,
  shifts: Shift[],
): void {
  writeHeldIntervals(transaction, context, shifts, true);
}

/** Records that `shifts`, as read, change to `nextStatus`. It writes only where that holds or releases one. */
export function updateHeldIntervals(
  transaction: Transaction,
  context: Pick<ServerContext, 'db'>,
  shifts: Shift[],
  nextStatus: ShiftStatus,
): void {
  const isHeld = isHeldStatus(nextStatus);
  const changedShifts = shifts.filter(({ status }) => isHeldStatus(status) !== isHeld);
  writeHeldIntervals(transaction, context, changedShifts, isHeld);
}

/** Records the clock-out that releases `shift`, as read, so that the rest before the next shift can be checked. */
export function recordLastWork(
  transaction: Transaction,
  { db }: Pick<ServerContext, 'db'>,
  shift: Shift,
  clockOutAt: number,
): void {
  if (!isHeldStatus(shift.status)) return;
  transaction.update(getCollection(db, 'chefProfiles').doc(shift.chefId), { lastWorkedUntil: clockOutAt });
}
