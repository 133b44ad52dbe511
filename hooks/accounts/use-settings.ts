import { useGateways } from '../../lib/gateways/context';
import { getDocumentReference } from '../../lib/queries/collections';
import { writeToServer } from '../../lib/server-write';
import { useUser } from '../auth/use-session';
import { useAction } from '../core/use-callable';

export function useSetNotificationsEnabled() {
  const { db } = useGateways();
  const userId = useUser().id;
  return useAction((notificationsEnabled: boolean) =>
    writeToServer(db, (transaction) =>
      transaction.update(getDocumentReference(db, 'users', userId), { notificationsEnabled }),
    ),
  );
}
