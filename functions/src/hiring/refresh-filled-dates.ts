import { isDeepStrictEqual } from 'node:util';

import { listFilledDates } from '../../../domain/hiring/cover';
import type { Shift } from '../../../domain/shifts/shift';
import type { ServerContext } from '../core/context';
import { listShiftsOnFillableDates, readBooking } from './reads';
import { updateBooking } from './writes';

/** Recomputes `filledDates` after a dispute has changed whether `shift` fills its date. It is idempotent. */
export async function refreshFilledDates(
  context: ServerContext,
  { bookingId, endsAt }: Shift,
): Promise<void> {
  if (endsAt <= context.now) return;
  await context.db.runTransaction(async (transaction) => {
    const booking = await readBooking(transaction, context, bookingId);
    if (!booking.acceptsApplications) return;
    const shifts = await listShiftsOnFillableDates(transaction, context, bookingId);
    const filledDates = listFilledDates(shifts, booking.chefsNeeded);
    if (isDeepStrictEqual(filledDates, booking.filledDates ?? [])) return;
    updateBooking(transaction, context, booking, { filledDates });
  });
}
