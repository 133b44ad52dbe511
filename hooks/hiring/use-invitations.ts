import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { Booking } from '../../domain/bookings/booking';
import { getDayStart } from '../../domain/core/london-time';
import {
  inviteChefContract,
  listEarlierChefsContract,
  listFreeChefsContract,
} from '../../domain/hiring/invitation-contracts';
import { invokeCallable } from '../../lib/callable-client';
import { useGateways } from '../../lib/gateways/context';
import {
  buildChefInvitationsQuery,
  buildClientInvitationsQuery,
  buildStaffInvitationsQuery,
} from '../../lib/queries/hiring';
import { useUser } from '../auth/use-session';
import { useCallable } from '../core/use-callable';
import { useLiveQuery } from '../core/use-live-query';
import { useToday } from '../core/use-now';

/** The signed-in chef's invitations. A booking among them may have filled or closed since. */
export function useChefInvitations() {
  const { db } = useGateways();
  const chefId = useUser().id;
  // The bound is the start of the day, so that the listener is not replaced every minute.
  const dayStart = getDayStart(useToday());
  return useLiveQuery(['chefInvitations', chefId], buildChefInvitationsQuery(db, chefId, dayStart));
}

/** Lists the invited chefs that the signed-in client or recruiter may know of. */
export function useInvitedChefIds(bookingId: string): string[] {
  const { db } = useGateways();
  const { id, role } = useUser();
  const query =
    role === 'client'
      ? buildClientInvitationsQuery(db, id, bookingId)
      : buildStaffInvitationsQuery(db, bookingId);
  return useLiveQuery(['bookingInvitations', bookingId], query).data?.map(({ chefId }) => chefId) ?? [];
}

export function useInviteChef() {
  return useCallable(inviteChefContract, { successMessage: 'Invitation sent' });
}

/** Loads again when the booking's applicants change, because an applicant cannot be invited. */
export function useEarlierChefs({ id: bookingId, pendingApplicantCount }: Booking, earlierBookingId: string) {
  const { functions } = useGateways();
  return useQuery({
    queryKey: ['earlierChefs', bookingId, earlierBookingId, pendingApplicantCount],
    queryFn: () => invokeCallable(functions, listEarlierChefsContract, { bookingId, earlierBookingId }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** Loads again when the booking's rate, applicants or hires change. */
export function useFreeChefs({ id: bookingId, ratePence, pendingApplicantCount, hiredCount }: Booking) {
  const { functions } = useGateways();
  return useQuery({
    queryKey: ['freeChefs', bookingId, ratePence, pendingApplicantCount, hiredCount],
    queryFn: () => invokeCallable(functions, listFreeChefsContract, { bookingId }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
