import type { BookingStatus } from '../../domain/bookings/booking';
import { MAX_BADGE_COUNT } from '../../domain/core/limits';
import { useGateways } from '../../lib/gateways/context';
import {
  buildBookingsQuery,
  buildBookingsWithApplicantsQuery,
  buildPastBookingsQuery,
} from '../../lib/queries/bookings';
import { useUser } from '../auth/use-session';
import { useLiveQuery, usePagedQuery } from '../core/use-live-query';

export type BookingSegment = 'open' | 'booked' | 'past' | 'drafts';

const SEGMENT_STATUSES: Record<Exclude<BookingSegment, 'past'>, BookingStatus[]> = {
  open: ['open'],
  booked: ['filled', 'in_progress'],
  drafts: ['draft'],
};

export function useBookings(segment: BookingSegment) {
  const { db } = useGateways();
  const clientId = useUser().id;
  return usePagedQuery(['bookings', clientId, segment], (limitCount) =>
    segment === 'past'
      ? buildPastBookingsQuery(db, clientId, limitCount)
      : buildBookingsQuery(db, clientId, SEGMENT_STATUSES[segment], limitCount),
  );
}

/** Counts the bookings whose applicants are waiting for the client's decision. */
export function useBookingsWithApplicantsCount(): number {
  const { db } = useGateways();
  const clientId = useUser().id;
  const query = buildBookingsWithApplicantsQuery(db, clientId, MAX_BADGE_COUNT + 1);
  return useLiveQuery(['bookingsWithApplicants', clientId], query).data?.length ?? 0;
}
