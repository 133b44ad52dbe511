import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { Booking } from '../../../domain/bookings/booking';
import {
  calculatePermanentEndsAt,
  deriveBookingState,
  isBookingActive,
} from '../../../domain/bookings/booking-state';
import {
  isShortlisted,
  type Application,
  type ApplicationCloseReason,
} from '../../../domain/hiring/application';
import { getAbsenceKind, hasUnpostedCover, isWorkedShift } from '../../../domain/hiring/cover';
import { deriveFeedFields } from '../../../domain/matching/feed/feed-fields';
import type { CancellationCause, Shift } from '../../../domain/shifts/shift';
import { buildCancellationChanges } from '../../../domain/shifts/shift-history';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import { updateHeldIntervals } from '../matching/held-intervals';
import { addNotification } from '../notifications/add-notification';
import { buildChefNotification } from './notifications';

const CLOSED_STATUSES: Record<ApplicationCloseReason, 'declined' | 'withdrawn'> = {
  booking_filled: 'declined',
  booking_closed: 'declined',
  booking_cancelled: 'declined',
  declined_by_client: 'declined',
  released_by_client: 'declined',
  no_show: 'declined',
  cancelled_by_staff: 'declined',
  shift_clash: 'withdrawn',
  permanent_hire: 'withdrawn',
  withdrawn_by_chef: 'withdrawn',
};

/** Returns the fields that follow from a change of `hiredCount` or `chefsNeeded`. */
function deriveHeadcountFields(previous: Booking, booking: Booking): Partial<Booking> {
  const hasChanged =
    booking.hiredCount !== previous.hiredCount || booking.chefsNeeded !== previous.chefsNeeded;
  if (!hasChanged || !isBookingActive(booking)) return {};
  if (booking.type === 'perm') return { endsAt: calculatePermanentEndsAt(booking) };
  return booking.chefsNeeded > previous.chefsNeeded ? { filledDates: [] } : {};
}

/** Writes `changes` with every field that follows from them, and returns the updated booking. */
export function updateBooking(
  transaction: Transaction,
  { db, now }: ServerContext,
  booking: Booking,
  changes: Partial<Booking>,
): Booking {
  const allChanges = { ...changes, ...deriveHeadcountFields(booking, { ...booking, ...changes }) };
  const changedBooking = { ...booking, ...allChanges };
  const state = { ...deriveBookingState(changedBooking, now), ...deriveFeedFields(changedBooking, now) };
  transaction.update(getCollection(db, 'bookings').doc(booking.id), { ...allChanges, ...state });
  return { ...changedBooking, ...state };
}

/** Closes the application and notifies its chef. The caller updates the booking's counts. */
export function closeApplication(
  transaction: Transaction,
  context: ServerContext,
  application: Application,
  closeReason: ApplicationCloseReason,
): void {
  const { id, hireEnd } = application;
  transaction.update(getCollection(context.db, 'applications').doc(id), {
    status: CLOSED_STATUSES[closeReason],
    closeReason,
    wasShortlisted: isShortlisted(application),
    ...(hireEnd && { hireEnd }),
    updatedAt: context.now,
  });
  // The chef caused `withdrawn_by_chef`, and the callers notify them of `no_show` and `cancelled_by_staff`.
  if (
    closeReason === 'withdrawn_by_chef' ||
    closeReason === 'no_show' ||
    closeReason === 'cancelled_by_staff'
  )
    return;
  addNotification(transaction, context, buildChefNotification(closeReason, application));
}

/** Closes a hired application, and records what its chef had worked. The caller updates the booking's counts. */
export function closeHire(
  transaction: Transaction,
  context: ServerContext,
  { application, shifts }: { application: Application; shifts: Shift[] },
  { cause, reason }: { cause: ApplicationCloseReason; reason: string | null },
): void {
  const workedShiftCount = shifts.filter(isWorkedShift).length;
  const hireEnd = { endedAt: context.now, reason, workedShiftCount };
  closeApplication(transaction, context, { ...application, hireEnd }, cause);
}

/** Closes one pending application and subtracts it from its booking's count, without reading the booking. */
export function removeApplicant(
  transaction: Transaction,
  context: ServerContext,
  application: Application,
  closeReason: ApplicationCloseReason,
): void {
  closeApplication(transaction, context, application, closeReason);
  transaction.update(getCollection(context.db, 'bookings').doc(application.bookingId), {
    pendingApplicantCount: FieldValue.increment(-1),
  });
}

/** `shifts` belong to one hire and are in order of start. Only the first can count as an absence. */
export function cancelShifts(
  transaction: Transaction,
  context: ServerContext,
  shifts: Shift[],
  { cause, reason }: { cause: CancellationCause; reason: string | null },
): void {
  const { db, now } = context;
  for (const [index, shift] of shifts.entries()) {
    const absenceKind = index === 0 ? getAbsenceKind(shift, cause, now) : null;
    transaction.update(getCollection(db, 'shifts').doc(shift.id), {
      ...buildCancellationChanges(shift, { cause, reason, occurredAt: now }),
      ...(absenceKind && { absenceKind }),
    });
  }
  updateHeldIntervals(transaction, context, shifts, 'cancelled');
}

/** Withdraws the unexpired offers of cover among `shifts`, whose dates a reopened vacancy or a closed booking now decides. */
export function clearCoverOffers(
  transaction: Transaction,
  { db, now }: ServerContext,
  shifts: Shift[],
): void {
  for (const { id, endsAt } of shifts.filter(hasUnpostedCover)) {
    if (endsAt > now) transaction.update(getCollection(db, 'shifts').doc(id), { coverStatus: null });
  }
}
