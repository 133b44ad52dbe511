import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Phone from 'lucide-react-native/icons/phone';

import type { Thread } from '../../domain/messages/thread';
import { getCounterpartName } from '../../domain/messages/thread-rules';
import { useUser } from '../../hooks/auth/use-session';
import { useLiveDocument } from '../../hooks/core/use-live-document';
import { useGateways } from '../../lib/gateways/context';
import { getNotificationPath } from '../../lib/routes';
import { callNumber } from '../shared/controls/call-number';
import { IconButton } from '../shared/controls/IconButton';
import { ScreenHeader } from '../shared/layout/ScreenHeader';
import { getThreadSubtitle } from './thread-text';

function CallParticipantButton({ thread }: { thread: Thread }) {
  const name = getCounterpartName(thread, useUser().id);
  const phone = useLiveDocument('users', thread.participantIds[0] ?? null).data?.phone;
  if (!phone) return null;
  return <IconButton icon={Phone} label={`Call ${name}`} onPress={() => callNumber(phone)} />;
}

function ThreadAction({ thread }: { thread: Thread }) {
  const { role } = useUser();
  const { supportPhone } = useGateways();
  const { bookingId } = thread;
  if (bookingId !== null) {
    const path = getNotificationPath({ screen: role === 'chef' ? 'job' : 'booking', bookingId });
    return <IconButton icon={CalendarDays} label="View booking" onPress={() => router.navigate(path)} />;
  }
  if (role === 'recruiter') return <CallParticipantButton thread={thread} />;
  return <IconButton icon={Phone} label="Call us" onPress={() => callNumber(supportPhone)} />;
}

export function ThreadHeader({ thread }: { thread: Thread }) {
  const { id, role } = useUser();
  return (
    <ScreenHeader
      title={getCounterpartName(thread, id)}
      subtitle={getThreadSubtitle(thread, role)}
      action={<ThreadAction thread={thread} />}
    />
  );
}
