import { MAX_BADGE_COUNT } from '../../domain/core/limits';
import { useGateways } from '../../lib/gateways/context';
import {
  buildActiveBookingsQuery,
  buildBookingsWithApplicantsQuery,
  buildDraftBookingsQuery,
  buildPastBookingsQuery,
} from '../../lib/queries/bookings';
import { useUser } from '../auth/use-session';
import { useLiveQuery, usePagedQuery } from '../core/use-live-query';

export type BookingSegment = 'open' | 'booked' | 'past' | 'drafts';

export function useBookings(segment: BookingSegment) {
  const { db } = useGateways();
  const clientId = useUser().id;
  return usePagedQuery(['bookings', clientId, segment], (limitCount) => {
    if (segment === 'past') return buildPastBookingsQuery(db, clientId, limitCount);
    if (segment === 'drafts') return buildDraftBookingsQuery(db, clientId, limitCount);
    return buildActiveBookingsQuery(db, clientId, segment === 'open', limitCount);
  });
}

/** Counts the bookings whose applicants are waiting for the client's decision. */
export function useBookingsWithApplicantsCount(): number {
  const { db } = useGateways();
  const clientId = useUser().id;
  const query = buildBookingsWithApplicantsQuery(db, clientId, MAX_BADGE_COUNT + 1);
  return useLiveQuery(['bookingsWithApplicants', clientId], query).data?.length ?? 0;
}
