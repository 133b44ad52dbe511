import { useQuery } from '@tanstack/react-query';

import { MINUTE_MS } from '../../domain/core/durations';
import { getAgencyTermsContract } from '../../domain/pay/contracts';
import { invokeCallable } from '../../lib/callable-client';
import { useGateways } from '../../lib/gateways/context';
import { useLiveDocument } from '../core/use-live-document';

const TERMS_STALE_TIME_MS = 5 * MINUTE_MS;

/** Returns the terms that apply to a booking posted now. */
export function useAgencyTerms() {
  const { functions } = useGateways();
  return useQuery({
    queryKey: ['agencyTerms'],
    queryFn: () => invokeCallable(functions, getAgencyTermsContract, {}),
    staleTime: TERMS_STALE_TIME_MS,
  });
}

/** Returns a posted booking's fee in basis points, or undefined while it loads. The rules deny it to a chef. */
export function useBookingFee(bookingId: string | null): number | undefined {
  const { data } = useLiveDocument('bookingFees', bookingId);
  return data === null ? 0 : data?.feeBasisPoints;
}
