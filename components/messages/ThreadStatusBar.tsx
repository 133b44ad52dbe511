import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import type { Thread } from '../../domain/messages/thread';
import { useUser } from '../../hooks/auth/use-session';
import { useIsOnline } from '../../hooks/core/use-connectivity';
import { useIsBookingCancelled, useMarkSupportDone } from '../../hooks/messages/use-threads';
import { Button } from '../shared/controls/Button';
import { RowLabel } from '../shared/controls/RowLabel';
import { Notice } from '../shared/states/Notice';

function UnansweredBar({ thread: { id, updatedAt } }: { thread: Thread }) {
  const markDone = useMarkSupportDone();
  return (
    <View className="flex-row items-center gap-3 border-b border-warningBorder bg-warningTint px-4 py-2">
      <RowLabel title="Waiting for a reply" titleColor="warningText" />
      <Button
        label="Mark done"
        icon={Check}
        variant="secondary"
        isCompact
        isDisabled={!useIsOnline()}
        isLoading={markDone.isPending}
        onPress={() => markDone.mutate({ threadId: id, seenUpdatedAt: updatedAt })}
      />
    </View>
  );
}

/** Shown above the messages: a cancelled booking, or for staff a support thread that waits for them. */
export function ThreadStatusBar({ thread }: { thread: Thread }) {
  const { role } = useUser();
  const isCancelled = useIsBookingCancelled(thread);
  if (role === 'recruiter' && thread.supportStatus === 'unanswered') return <UnansweredBar thread={thread} />;
  if (!isCancelled) return null;
  return (
    <View className="px-4 pb-1 pt-3">
      <Notice tone="danger" icon={CalendarX} title="This booking was cancelled" />
    </View>
  );
}
