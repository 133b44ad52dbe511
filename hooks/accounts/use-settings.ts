import { updateDoc } from 'firebase/firestore';

import { useGateways } from '../../lib/gateways/context';
import { getDocumentReference } from '../../lib/queries/collections';
import { useUser } from '../auth/use-session';
import { useAction } from '../core/use-callable';

export function useSetNotificationsEnabled() {
  const { db } = useGateways();
  const userId = useUser().id;
  return useAction((notificationsEnabled: boolean) =>
    updateDoc(getDocumentReference(db, 'users', userId), { notificationsEnabled }),
  );
}
