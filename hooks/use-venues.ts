import { useGateways } from '../lib/gateways/context';
import { buildVenuesQuery } from '../lib/queries/venues';
import { useLiveQuery } from './use-live-query';
import { useUser } from './use-session';

/** Returns all of the signed-in client's venues, by name. */
export function useVenues() {
  const { db } = useGateways();
  const clientId = useUser().id;
  return useLiveQuery(['venues', clientId], buildVenuesQuery(db, clientId));
}
