import { getLondonDate, getLondonInstant } from '../../domain/core/london-time';
import { useGateways } from '../../lib/gateways/context';
import { buildChefInvitationsQuery } from '../../lib/queries/invitations';
import { useUser } from '../auth/use-session';
import { useLiveQuery } from '../core/use-live-query';
import { useNow } from '../core/use-now';

/** The signed-in chef's invitations. A booking among them may have filled or closed since. */
export function useChefInvitations() {
  const { db } = useGateways();
  const chefId = useUser().id;
  // The bound is the start of the day, so that the listener is not replaced every minute.
  const dayStart = getLondonInstant(getLondonDate(useNow()), '00:00');
  return useLiveQuery(['chefInvitations', chefId], buildChefInvitationsQuery(db, chefId, dayStart));
}
