import { useQuery } from '@tanstack/react-query';
import type * as z from 'zod';

import { MINUTE_MS } from '../../domain/core/durations';
import { countMatchingChefsContract, matchCountSchema } from '../../domain/matching/match-count-contracts';
import { invokeCallable } from '../../lib/callable-client';
import { useGateways } from '../../lib/gateways/context';
import { useDebouncedValue } from '../ui/use-debounced-value';

/** Counts the verified chefs who match, once the typed rate is valid and has stopped changing. */
export function useMatchingChefCounts(terms: z.input<typeof matchCountSchema>) {
  const { functions } = useGateways();
  const request = { ...terms, rate: useDebouncedValue(terms.rate) };
  const { data, isError, refetch } = useQuery({
    queryKey: ['matchingChefCounts', request],
    queryFn: () => invokeCallable(functions, countMatchingChefsContract, request),
    enabled: matchCountSchema.safeParse(request).success,
    staleTime: MINUTE_MS,
    gcTime: MINUTE_MS,
  });
  const isOutdated = request.rate !== terms.rate;
  return { counts: isOutdated ? undefined : data, isError, retry: () => void refetch() };
}
