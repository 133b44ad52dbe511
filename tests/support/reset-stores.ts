import { useClockQueueStore } from '../../stores/clock-queue-store';
import { useJobFilterStore } from '../../stores/job-filter-store';
import { useMessageStore } from '../../stores/message-store';
import { usePushPermissionStore } from '../../stores/push-permission-store';
import { useSessionStore } from '../../stores/session-store';

const STORES = [
  useClockQueueStore,
  useJobFilterStore,
  useMessageStore,
  usePushPermissionStore,
  useSessionStore,
];

/** The stores are module state, which the tests of a file, and the files of a group, share. */
export function resetStores() {
  for (const store of STORES) store.setState(store.getInitialState(), true);
}
