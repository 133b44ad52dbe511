import type { QueryDocumentSnapshot } from 'firebase/firestore';
import { useCallback } from 'react';

import type { Booking } from '../../domain/bookings/booking';
import { getLondonDate, getLondonInstant } from '../../domain/core/london-time';
import { findClashingShift } from '../../domain/hiring/shift-clash';
import type { Shift } from '../../domain/shifts/shift';
import { useGateways } from '../../lib/gateways/context';
import { buildHeldShiftsQuery } from '../../lib/queries/hiring';
import { useUser } from '../auth/use-session';
import { useLiveQuery } from '../core/use-live-query';
import { useNow } from '../core/use-now';

export type HeldShift = Pick<Shift, 'bookingId' | 'venueName' | 'date' | 'startsAt' | 'endsAt'>;

/** Keeps the persisted cache small: a chef can hold hundreds of shifts. */
function readHeldShift(document: QueryDocumentSnapshot<Shift>): HeldShift {
  const { bookingId, venueName, date, startsAt, endsAt } = document.data();
  return { bookingId, venueName, date, startsAt, endsAt };
}

/** Returns a function that finds the signed-in chef's shift, on another booking, that overlaps `booking`. */
export function useClashingShiftFinder(): (booking: Booking) => HeldShift | undefined {
  const { db } = useGateways();
  const chefId = useUser().id;
  const now = useNow();
  // The bound is the start of the day, so that the listener is not replaced every minute.
  const query = buildHeldShiftsQuery(db, chefId, getLondonInstant(getLondonDate(now), '00:00'));
  const { data: heldShifts } = useLiveQuery(['heldShifts', chefId], query, { readItem: readHeldShift });
  return useCallback(
    (booking) => {
      const otherShifts = heldShifts?.filter(({ bookingId }) => bookingId !== booking.id) ?? [];
      return findClashingShift(booking, otherShifts, now);
    },
    [heldShifts, now],
  );
}

/** Call it once for a whole list: each call opens one listener. */
export function useShiftClashCheck(): (booking: Booking) => boolean {
  const findClash = useClashingShiftFinder();
  return useCallback((booking) => findClash(booking) !== undefined, [findClash]);
}
