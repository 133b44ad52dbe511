import type { Transaction } from 'firebase-admin/firestore';

import {
  canEndHire,
  canReopenVacancy,
  isAcceptingApplications,
} from '../../../domain/bookings/booking-changes';
import { buildVacancyClosure } from '../../../domain/bookings/booking-state';
import type { Application, HireEndCause } from '../../../domain/hiring/application';
import { canCancelShift, hasUnpostedCover, listFilledDates } from '../../../domain/hiring/cover';
import type { Shift } from '../../../domain/shifts/shift';
import type { ServerContext } from '../core/context';
import { RefusalError } from '../core/refusal';
import { listHireShifts, listShiftsOnFillableDates, readBooking, readUser } from './reads';
import { listEarlierApplications, notifyEarlierApplicants } from './reopening';
import { cancelShifts, clearCoverOffers, closeHire, updateBooking } from './writes';

export interface Hire {
  application: Application;
  /** Every shift of the hire, in order of start. */
  shifts: Shift[];
}

export interface Cancellation {
  cause: HireEndCause;
  reason: string | null;
}

/**
 * Closes a hired application, cancels `cancelledShifts` and reopens the vacancy if `canReopenVacancy`.
 * Returns whether the booking now accepts applications. It reads, so call it before any write.
 */
export async function endHire(
  transaction: Transaction,
  context: ServerContext,
  hire: Hire,
  cancellation: Cancellation,
  cancelledShifts = hire.shifts.filter((shift) => canCancelShift(shift, context.now)),
): Promise<boolean> {
  const { now } = context;
  const { bookingId, chefId, clientId } = hire.application;
  const booking = await readBooking(transaction, context, bookingId);
  const [clientUser, fillableDateShifts, earlierApplications] = await Promise.all([
    readUser(transaction, context, clientId),
    listShiftsOnFillableDates(transaction, context, bookingId),
    listEarlierApplications(transaction, context, booking),
  ]);
  const isVacated = (shift: Shift) =>
    shift.chefId === chefId && (shift.status === 'scheduled' || hasUnpostedCover(shift));
  const changes = {
    hiredCount: booking.hiredCount - 1,
    endedHireCount: (booking.endedHireCount ?? 0) + 1,
    filledDates: listFilledDates(
      fillableDateShifts.filter((shift) => !isVacated(shift)),
      booking.chefsNeeded,
    ),
  };

  closeHire(transaction, context, hire, cancellation);
  cancelShifts(transaction, context, cancelledShifts, cancellation);
  clearCoverOffers(transaction, context, hire.shifts);
  const updatedBooking = updateBooking(transaction, context, booking, {
    ...changes,
    ...(!canReopenVacancy(booking, clientUser) && buildVacancyClosure({ ...booking, ...changes }, now)),
  });
  const isReopened = isAcceptingApplications(updatedBooking, now);
  if (isReopened) notifyEarlierApplicants(transaction, context, updatedBooking, earlierApplications);
  return isReopened;
}

/** Returns the hire that a request can end, or null for a repeat of the request that ended it. */
export async function readEndableHire(
  transaction: Transaction,
  context: ServerContext,
  application: Application,
  { cause, reason }: Cancellation,
): Promise<Hire | null> {
  const { id, status, closeReason, hireEnd } = application;
  if (hireEnd && closeReason === cause) {
    if (hireEnd.reason === reason) return null;
    throw new RefusalError('hire_already_ended', `Application ${id} has a hireEnd with another reason`);
  }
  if (status !== 'hired') throw new RefusalError('hire_not_active', `Application ${id} has status ${status}`);
  const shifts = await listHireShifts(transaction, context, application);
  if (!canEndHire(application, shifts, context.now)) {
    const refusal = application.job.endsAt > context.now ? 'hire_started' : 'booking_finished';
    throw new RefusalError(refusal, `Application ${id} has no unstarted work at ${context.now}`);
  }
  return { application, shifts };
}

/** Returns the sentences of a notification about an ended hire. */
export function describeHireEnd(isReopened: boolean, detail: string): string {
  return isReopened ? `The job is open again. ${detail}` : detail;
}
