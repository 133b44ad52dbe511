import { hashKey, useQuery } from '@tanstack/react-query';
import type * as z from 'zod';

import { MINUTE_MS } from '../../domain/core/durations';
import { countMatchingChefsContract, matchCountSchema } from '../../domain/matching/match-count-contracts';
import { invokeCallable } from '../../lib/callable-client';
import { useGateways } from '../../lib/gateways/context';
import { useDebouncedValue } from '../ui/use-debounced-value';

/** Counts the chefs who match and are free, once `request` is valid and has stopped changing. */
export function useMatchingChefCounts(request: z.input<typeof matchCountSchema>) {
  const { functions } = useGateways();
  const requestHash = hashKey([request]);
  const isSettled = useDebouncedValue(requestHash) === requestHash;
  const { data, isError, refetch } = useQuery({
    queryKey: ['matchingChefCounts', request],
    queryFn: () => invokeCallable(functions, countMatchingChefsContract, request),
    enabled: isSettled && matchCountSchema.safeParse(request).success,
    staleTime: MINUTE_MS,
    gcTime: MINUTE_MS,
  });
  return { counts: data, isError, retry: () => void refetch() };
}
