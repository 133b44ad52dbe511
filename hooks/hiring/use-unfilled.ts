/** The staff's view of bookings that need chefs. */
import { isAcceptingApplications } from '../../domain/bookings/booking-changes';
import { useGateways } from '../../lib/gateways/context';
import {
  buildStaffApplicationsQuery,
  buildStaffCoverShiftsQuery,
  buildUnfilledBookingsQuery,
} from '../../lib/queries/hiring';
import { useLiveQuery, usePagedQuery } from '../core/use-live-query';
import { useNow } from '../core/use-now';

const APPLICATION_PAGE_SIZE = 10;

export function useUnfilledBookings() {
  const { db } = useGateways();
  const now = useNow();
  const list = usePagedQuery(['unfilledBookings'], (limitCount) =>
    buildUnfilledBookingsQuery(db, limitCount),
  );
  return { ...list, data: list.data?.filter((booking) => isAcceptingApplications(booking, now)) };
}

export function useStaffApplications(bookingId: string) {
  const { db } = useGateways();
  return usePagedQuery(
    ['staffApplications', bookingId],
    (limitCount) => buildStaffApplicationsQuery(db, bookingId, limitCount),
    { pageSize: APPLICATION_PAGE_SIZE },
  );
}

export function useCoverShifts(bookingId: string) {
  const { db } = useGateways();
  return useLiveQuery(['staffCoverShifts', bookingId], buildStaffCoverShiftsQuery(db, bookingId));
}
