/**
 * Every job that the phone has received is one entry of the query cache, under the key that Job detail uses.
 * Any sort or filter can then list it offline, and whichever listener learns that it has closed updates it.
 */
import type { QueryClient } from '@tanstack/react-query';

import type { Booking } from '../../domain/bookings/booking';
import { DAY_MS } from '../../domain/core/durations';
import { getDocumentKey } from '../core/use-live-document';

const BOOKING_KEY_PREFIX = getDocumentKey('bookings', null).slice(0, -1);
const MAX_SEEN_JOB_AGE_MS = 7 * DAY_MS;

export function saveSeenJobs(queryClient: QueryClient, bookings: readonly Booking[]): void {
  queryClient.setQueryDefaults(BOOKING_KEY_PREFIX, { meta: { persistPriority: 'normal' } });
  for (const booking of bookings) queryClient.setQueryData(getDocumentKey('bookings', booking.id), booking);
}

export function markSeenJobsClosed(queryClient: QueryClient, bookingIds: readonly string[]): void {
  for (const bookingId of bookingIds) {
    queryClient.setQueryData<Booking | null>(
      getDocumentKey('bookings', bookingId),
      (booking) => booking && { ...booking, acceptsApplications: false },
    );
  }
}

export function listSeenJobs(queryClient: QueryClient): Booking[] {
  const minUpdatedAt = Date.now() - MAX_SEEN_JOB_AGE_MS;
  return queryClient
    .getQueriesData<Booking | null>({
      queryKey: BOOKING_KEY_PREFIX,
      predicate: ({ state }) => state.dataUpdatedAt >= minUpdatedAt,
    })
    .flatMap(([, booking]) => booking ?? []);
}
