import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flag from 'lucide-react-native/icons/flag';
import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';

import type { Thread } from '../../domain/messages/thread';
import { getCounterpartName, hasDeletedParticipant } from '../../domain/messages/thread-rules';
import { useUser } from '../../hooks/auth/use-session';
import { useLiveDocument } from '../../hooks/core/use-live-document';
import { useGateways } from '../../lib/gateways/context';
import { getNotificationPath } from '../../lib/routes';
import { ModerationMenu } from '../moderation/ModerationMenu';
import { callNumber } from '../shared/controls/call-number';
import { IconButton } from '../shared/controls/IconButton';
import { ScreenHeader } from '../shared/layout/ScreenHeader';
import { getCounterpart, getThreadSubtitle } from './thread-text';

interface ThreadHeaderProps {
  thread: Thread;
  /** Null while the thread has no message that the user can report. */
  onReportMessage: (() => void) | null;
}

function StaffActions({ thread }: { thread: Thread }) {
  const name = getCounterpartName(thread, useUser().id);
  const participant = useLiveDocument('users', thread.participantIds[0] ?? null).data;
  if (!participant) return null;
  const { id, phone } = participant;
  return (
    <>
      <IconButton icon={User} label={`View ${name}`} onPress={() => router.navigate(`/staff/person/${id}`)} />
      {phone && <IconButton icon={Phone} label={`Call ${name}`} onPress={() => callNumber(phone)} />}
    </>
  );
}

function BookingActions({ thread, bookingId, onReportMessage }: ThreadHeaderProps & { bookingId: string }) {
  const { id, role } = useUser();
  const openBooking = () =>
    router.navigate(getNotificationPath({ screen: role === 'chef' ? 'job' : 'booking', bookingId }));
  if (hasDeletedParticipant(thread)) {
    return <IconButton icon={CalendarDays} label="View booking" onPress={openBooking} />;
  }
  const bookingRow = {
    icon: CalendarDays,
    tone: 'info',
    title: 'View booking',
    description: thread.subject,
    onPress: openBooking,
  } as const;
  const reportRow =
    onReportMessage &&
    ({
      icon: Flag,
      tone: 'warning',
      title: 'Report a message',
      description: 'Choose one to show our team',
      onPress: onReportMessage,
    } as const);
  return (
    <ModerationMenu
      counterpart={getCounterpart(thread, id)}
      extraRows={reportRow ? [bookingRow, reportRow] : [bookingRow]}
    />
  );
}

function ThreadActions(props: ThreadHeaderProps) {
  const { role } = useUser();
  const { supportPhone } = useGateways();
  const { bookingId } = props.thread;
  if (bookingId !== null) return <BookingActions {...props} bookingId={bookingId} />;
  if (role === 'recruiter') return <StaffActions thread={props.thread} />;
  return <IconButton icon={Phone} label="Call us" onPress={() => callNumber(supportPhone)} />;
}

export function ThreadHeader(props: ThreadHeaderProps) {
  const user = useUser();
  return (
    <ScreenHeader
      title={getCounterpartName(props.thread, user.id)}
      subtitle={getThreadSubtitle(props.thread, user)}
      action={<ThreadActions {...props} />}
    />
  );
}
