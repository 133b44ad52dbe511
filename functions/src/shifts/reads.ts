/** Reads inside a shift's transaction. Firestore requires all of them before its first write. */
import { DAY_MS } from '../../../domain/core/durations';
import type { Shift } from '../../../domain/shifts/shift';
import { getCollection, listData } from '../core/firestore';
import type { ShiftTransaction } from './shift-transaction';

/** A payable period lies within a day of its booked times, which span less than a day. */
const MAX_OVERLAP_DISTANCE_MS = 3 * DAY_MS;

/** Lists the chef's other shifts whose payable period can overlap this shift's. */
export async function listNearbyShifts({ transaction, context, shift }: ShiftTransaction): Promise<Shift[]> {
  const query = getCollection(context.db, 'shifts')
    .where('chefId', '==', shift.chefId)
    .where('endsAt', '>=', shift.endsAt - MAX_OVERLAP_DISTANCE_MS)
    .where('endsAt', '<=', shift.endsAt + MAX_OVERLAP_DISTANCE_MS)
    .orderBy('endsAt', 'asc');
  return listData(await transaction.get(query)).filter(({ id }) => id !== shift.id);
}

/** Returns the shift's chef and client. A deleted account is undefined. */
export function readShiftUsers({ transaction, context, shift }: ShiftTransaction) {
  const users = getCollection(context.db, 'users');
  return Promise.all(
    [shift.chefId, shift.clientId].map(async (userId) => (await transaction.get(users.doc(userId))).data()),
  );
}
