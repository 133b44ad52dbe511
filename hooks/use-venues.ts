import { removeVenueContract, saveVenueContract } from '../domain/callables/accounts';
import { useGateways } from '../lib/gateways/context';
import { buildVenuesQuery } from '../lib/queries/venues';
import { useCallable } from './use-callable';
import { useLiveQuery } from './use-live-query';
import { useUser } from './use-session';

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
