import { skipToken, useQuery } from '@tanstack/react-query';

import { parsePostcode } from '../../domain/core/postcode';
import { geocodePostcodeContract } from '../../domain/core/postcode-contracts';
import { getErrorMessage, invokeCallable } from '../../lib/callable-client';
import { useGateways } from '../../lib/gateways/context';

/** Geocodes `text` as soon as it is a complete postcode. */
export function usePostcodePosition(text: string) {
  const { functions } = useGateways();
  const postcode = parsePostcode(text);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['postcodePosition', postcode],
    queryFn: postcode ? () => invokeCallable(functions, geocodePostcodeContract, { postcode }) : skipToken,
    staleTime: Infinity,
  });
  return { position: data, isFetching, errorMessage: error ? getErrorMessage(error) : null, retry: refetch };
}
