import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import type { Booking } from '../../domain/bookings/booking';
import { useGateways } from '../../lib/gateways/context';
import { buildOpenBookingsQuery } from '../../lib/queries/matching';
import { useLiveQuery } from '../core/use-live-query';
import { useChefInvitations } from '../hiring/use-invitations';
import { markSeenJobsClosed, saveSeenJobs } from './seen-jobs';

const NO_BOOKINGS: Booking[] = [];

/** Returns the ids of the chef's invitations' bookings, and those that are still open, at any distance. */
export function useInvitedJobs() {
  const { db } = useGateways();
  const queryClient = useQueryClient();
  const { data: invitations } = useChefInvitations();
  const invitedBookingIds = useMemo(
    () => (invitations ?? []).map(({ bookingId }) => bookingId),
    [invitations],
  );
  const { data, isSynced } = useLiveQuery(['invitedJobs'], buildOpenBookingsQuery(db, invitedBookingIds));
  const openBookings = isSynced ? data : undefined;

  useEffect(() => {
    if (!openBookings) return;
    const closedIds = invitedBookingIds.filter(
      (bookingId) => !openBookings.some(({ id }) => id === bookingId),
    );
    markSeenJobsClosed(queryClient, closedIds);
    saveSeenJobs(queryClient, openBookings);
  }, [queryClient, invitedBookingIds, openBookings]);

  return { invitedBookingIds, invitedBookings: openBookings ?? NO_BOOKINGS };
}
