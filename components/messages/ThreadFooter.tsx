import Ban from 'lucide-react-native/icons/ban';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ComponentProps } from 'react';

import { isUserSuspended } from '../../domain/accounts/user';
import { getLondonTime } from '../../domain/core/london-time';
import type { Thread } from '../../domain/messages/thread';
import { getSendLimitResetTime, hasDeletedParticipant } from '../../domain/messages/thread-rules';
import { useUser } from '../../hooks/auth/use-session';
import { useNow } from '../../hooks/core/use-now';
import { useHasBlocked } from '../../hooks/moderation/use-blocks';
import { UnblockDialog, type Counterpart } from '../moderation/BlockDialogs';
import { Button } from '../shared/controls/Button';
import { Notice } from '../shared/states/Notice';
import { Composer } from './Composer';
import { getCounterpart } from './thread-text';

/** The blocked party is not told who closed the thread. */
function BlockedNotice({ counterpart }: { counterpart: Counterpart }) {
  const hasBlocked = useHasBlocked(counterpart.userId);
  const [isUnblocking, setIsUnblocking] = useState(false);
  return (
    <Notice
      tone="neutral"
      icon={hasBlocked ? Ban : Lock}
      title={hasBlocked ? `You’ve blocked ${counterpart.name}` : 'This conversation is closed'}
      description="Shifts already booked still stand. The Hotpass team can help with them."
    >
      {hasBlocked && (
        <Button label="Unblock" variant="secondary" isCompact onPress={() => setIsUnblocking(true)} />
      )}
      {isUnblocking && <UnblockDialog counterpart={counterpart} onClose={() => setIsUnblocking(false)} />}
    </Notice>
  );
}

type ThreadFooterProps = Omit<ComponentProps<typeof Composer>, 'threadId'> & { thread: Thread };

/** The composer, or the reason why the user cannot write. */
export function ThreadFooter({ thread, ...composerProps }: ThreadFooterProps) {
  const user = useUser();
  const limitResetTime = getSendLimitResetTime(thread, user.id, useNow());
  if (hasDeletedParticipant(thread)) {
    return (
      <Notice
        tone="neutral"
        icon={Lock}
        title="This account has been deleted"
        description="You can’t send any more messages here."
      />
    );
  }
  if (thread.isBlocked) return <BlockedNotice counterpart={getCounterpart(thread, user.id)} />;
  if (thread.kind === 'booking' && isUserSuspended(user)) {
    return (
      <Notice
        tone="neutral"
        icon={Lock}
        title="Your account is suspended"
        description="For now, you can message only the Hotpass team."
      />
    );
  }
  if (limitResetTime !== null) {
    return (
      <Notice
        tone="warning"
        icon={Hourglass}
        title="That’s a lot of messages in a row"
        description={`You can write again after a reply, or after ${getLondonTime(limitResetTime)}.`}
      />
    );
  }
  return <Composer threadId={thread.id} {...composerProps} />;
}
