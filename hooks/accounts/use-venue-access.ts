import { queryOptions, useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Functions } from 'firebase/functions';
import { useEffect } from 'react';

import { getVenueAccessContract } from '../../domain/accounts/contracts';
import type { VenueAccess } from '../../domain/accounts/venue';
import { canReadVenueAccess } from '../../domain/accounts/venue-access';
import { HOUR_MS } from '../../domain/core/durations';
import type { Shift } from '../../domain/shifts/shift';
import { invokeCallable } from '../../lib/callable-client';
import { useGateways } from '../../lib/gateways/context';
import { useNow } from '../core/use-now';

type VenueShift = Pick<Shift, 'id' | 'venueId' | 'status' | 'endsAt'>;

const QUERY_KEY_PREFIX = 'venueAccess';
/** Each venue costs one request and three document reads. */
const MAX_PREFETCHED_VENUE_COUNT = 5;

function buildVenueAccessOptions(functions: Functions, { id, venueId }: VenueShift) {
  return queryOptions({
    queryKey: [QUERY_KEY_PREFIX, venueId],
    queryFn: () => invokeCallable(functions, getVenueAccessContract, { shiftId: id }),
    retry: 3,
    meta: { persistPriority: 'essential' },
  });
}

/** Returns null when the venue has no details, the shift is cancelled or over, or the details have not loaded. */
export function useVenueAccess(shift: VenueShift): VenueAccess | null {
  const { functions } = useGateways();
  const isReadable = canReadVenueAccess(shift, useNow());
  const { data } = useQuery({ ...buildVenueAccessOptions(functions, shift), enabled: isReadable });
  return isReadable ? (data ?? null) : null;
}

/** Stores the details of the chef's next venues on the phone, and removes those with no upcoming shift. */
export function useVenueAccessSync(shifts: VenueShift[] | undefined): void {
  const { functions } = useGateways();
  const queryClient = useQueryClient();
  const now = useNow();
  const upcomingShifts = shifts?.filter((shift) => canReadVenueAccess(shift, now));
  const nextShiftPerVenue = (upcomingShifts ?? []).filter(
    (shift, index, all) => all.findIndex(({ venueId }) => venueId === shift.venueId) === index,
  );

  useQueries({
    queries: nextShiftPerVenue.slice(0, MAX_PREFETCHED_VENUE_COUNT).map((shift) => ({
      ...buildVenueAccessOptions(functions, shift),
      staleTime: HOUR_MS,
      refetchInterval: HOUR_MS,
    })),
  });

  useEffect(() => {
    if (!upcomingShifts) return;
    queryClient.removeQueries({
      queryKey: [QUERY_KEY_PREFIX],
      // An open Shift detail can be for a later shift than those in `shifts`.
      type: 'inactive',
      predicate: ({ queryKey }) => upcomingShifts.every(({ venueId }) => venueId !== queryKey[1]),
    });
  }, [queryClient, upcomingShifts]);
}
