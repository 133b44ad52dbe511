import { useState } from 'react';

import { useUser } from '../auth/use-session';
import type { LiveData } from '../core/use-live-data';
import { useMarkThreadRead } from './use-mark-thread-read';
import type { ThreadMessage } from './use-messages';

/** Marks messages as read while the list shows its newest end, and counts those that arrive while it does not. */
export function useReadPosition(threadId: string, { data = [], isSynced }: LiveData<ThreadMessage[]>) {
  const userId = useUser().id;
  const receivedTimes = data.filter(({ senderId }) => senderId !== userId).map(({ sentAt }) => sentAt);
  const newestReceivedAt = receivedTimes[0] ?? 0;
  // The value of `newestReceivedAt` when the reader scrolled up, or null while they are at the newest end.
  const [seenUntil, setSeenUntil] = useState<number | null>(null);
  const unseenCount = receivedTimes.filter((sentAt) => seenUntil !== null && sentAt > seenUntil).length;
  useMarkThreadRead(threadId, isSynced && unseenCount === 0 ? newestReceivedAt : null);
  return {
    unseenCount,
    setIsAtNewest: (isAtNewest: boolean) =>
      setSeenUntil((current) => (isAtNewest ? null : (current ?? newestReceivedAt))),
  };
}
