import { removeVenueContract, saveVenueContract } from '../../domain/accounts/contracts';
import { useGateways } from '../../lib/gateways/context';
import { buildVenuesQuery } from '../../lib/queries/accounts';
import { useUser } from '../auth/use-session';
import { useCallable } from '../core/use-callable';
import { useLiveQuery } from '../core/use-live-query';

/** Returns all of the signed-in client's venues, by name. */
export function useVenues() {
  const { db } = useGateways();
  const clientId = useUser().id;
  return useLiveQuery(['venues', clientId], buildVenuesQuery(db, clientId));
}

export function useSaveVenue() {
  return useCallable(saveVenueContract, { successMessage: 'Venue saved', errorDisplay: 'inline' });
}

export function useRemoveVenue() {
  return useCallable(removeVenueContract, { successMessage: 'Venue removed', errorDisplay: 'inline' });
}
