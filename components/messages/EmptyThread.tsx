import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import type { Thread } from '../../domain/messages/thread';
import { hasDeletedParticipant } from '../../domain/messages/thread-rules';
import { useUser } from '../../hooks/auth/use-session';
import { EmptyState } from '../shared/states/EmptyState';

function describeEmptyThread(thread: Thread): string {
  if (hasDeletedParticipant(thread)) return 'This conversation was deleted with the account.';
  if (thread.isBlocked) return 'Nothing was sent before this conversation closed.';
  if (thread.kind === 'support') return 'What you write here comes from the Hotpass team.';
  return 'Say hello, or ask what you need to know before the day.';
}

export function EmptyThread({ thread }: { thread: Thread }) {
  const { role } = useUser();
  if (thread.kind === 'support' && role !== 'recruiter') {
    return (
      <EmptyState
        icon={LifeBuoy}
        title="How can we help?"
        description="Ask about a shift, a payment or your account. A recruiter will reply here."
      />
    );
  }
  return <EmptyState icon={MessageCircle} title="No messages" description={describeEmptyThread(thread)} />;
}
