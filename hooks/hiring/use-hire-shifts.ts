/** The shifts that hiring's screens describe. */
import type { Booking } from '../../domain/bookings/booking';
import { canEndHire } from '../../domain/bookings/booking-changes';
import { addDays } from '../../domain/core/calendar';
import { getDayStart, getLondonDate } from '../../domain/core/london-time';
import type { Application } from '../../domain/hiring/application';
import type { Shift } from '../../domain/shifts/shift';
import { getCurrentShiftsStart } from '../../domain/shifts/shift-periods';
import { useGateways } from '../../lib/gateways/context';
import {
  buildBookingCoverShiftsQuery,
  buildBookingShiftsQuery,
  buildClientCoverOffersQuery,
  buildClientDueShiftsQuery,
  buildNextHireShiftsQuery,
  buildScheduledShiftsOnDatesQuery,
} from '../../lib/queries/hiring';
import { useUser } from '../auth/use-session';
import { useLiveQuery } from '../core/use-live-query';
import { useNow, useToday } from '../core/use-now';

/** The query limit per chef: yesterday's shift, an overnight shift, today's and the next. */
const SHIFT_COUNT_PER_CHEF = 4;

/** A shift can be in both lists until the second listener reports its cancellation. */
function mergeShifts(uncancelledShifts: Shift[] = [], coverShifts: Shift[] = []): Shift[] {
  return [
    ...uncancelledShifts.filter(({ id }) => !coverShifts.some((other) => other.id === id)),
    ...coverShifts,
  ].sort((first, second) => first.startsAt - second.startsAt);
}

export function useCanEndHire(application: Application): boolean {
  const { db } = useGateways();
  const now = useNow();
  const { id, status, job } = application;
  const hasShiftsLeft = status === 'hired' && job.type !== 'perm' && job.endsAt > now;
  const query = hasShiftsLeft
    ? buildNextHireShiftsQuery(db, application, getDayStart(getLondonDate(now)))
    : null;
  return canEndHire(application, useLiveQuery(['nextHireShifts', id], query).data ?? [], now);
}

/** Returns each chef's current and next shifts on `booking`, and the cancelled ones that have cover. */
export function useBookingShifts(booking: Booking): Shift[] {
  const { db } = useGateways();
  const today = useToday();
  const { id, type, chefsNeeded, hiredCount, endedHireCount = 0 } = booking;
  const hasShifts = type !== 'perm' && hiredCount + endedHireCount > 0;
  const limitCount = chefsNeeded * SHIFT_COUNT_PER_CHEF;
  const currentShifts = useLiveQuery(
    ['bookingShifts', id],
    hasShifts ? buildBookingShiftsQuery(db, booking, getCurrentShiftsStart(today), limitCount) : null,
  );
  const coverShifts = useLiveQuery(
    ['bookingCoverShifts', id],
    hasShifts ? buildBookingCoverShiftsQuery(db, booking, getDayStart(today)) : null,
  );
  return mergeShifts(currentShifts.data, coverShifts.data);
}

/** Returns the shifts for `estimateRemainingCost`. After a hire ends, it also needs those on the dates that have cover. */
export function useEstimateShifts(booking: Booking): Shift[] {
  const { db } = useGateways();
  const shifts = useBookingShifts(booking);
  const coverDates = shifts.filter(({ coverStatus }) => coverStatus).map(({ date }) => date);
  const query =
    booking.endedHireCount && coverDates.length > 0
      ? buildScheduledShiftsOnDatesQuery(db, booking, [...new Set(coverDates)])
      : null;
  const { data } = useLiveQuery(['coverDateShifts', booking.id], query);
  return mergeShifts(query ? data : [], shifts);
}

export function useHasPostedCover(booking: Booking): boolean {
  return useBookingShifts(booking).some(({ coverStatus }) => coverStatus === 'posted');
}

/** Returns the signed-in client's held shifts up to the end of today, and those that need cover. */
export function useClientCurrentShifts(): Shift[] {
  const { db } = useGateways();
  const clientId = useUser().id;
  const today = useToday();
  const dueShifts = useLiveQuery(
    ['clientDueShifts', clientId],
    buildClientDueShiftsQuery(db, clientId, getDayStart(addDays(today, 1))),
  );
  const coverShifts = useLiveQuery(
    ['clientCoverOffers', clientId],
    buildClientCoverOffersQuery(db, clientId, getDayStart(today)),
  );
  return mergeShifts(dueShifts.data, coverShifts.data);
}
