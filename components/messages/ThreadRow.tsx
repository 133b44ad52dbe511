import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { View } from 'react-native';

import { countDaysBetween } from '../../domain/core/calendar';
import { getLondonDate, getLondonTime } from '../../domain/core/london-time';
import { formatDate } from '../../domain/core/text/format-dates';
import type { Thread } from '../../domain/messages/thread';
import {
  getCounterpartName,
  hasDeletedParticipant,
  isThreadClosed,
} from '../../domain/messages/thread-rules';
import { useUser } from '../../hooks/auth/use-session';
import { useToday } from '../../hooks/core/use-now';
import { useIsBookingCancelled } from '../../hooks/messages/use-threads';
import { findDraftKey, useMessageStore } from '../../stores/message-store';
import { AppText } from '../shared/AppText';
import { Avatar } from '../shared/Avatar';
import { SpringPressable } from '../shared/controls/SpringPressable';
import { CountBadge } from '../shared/CountBadge';
import { IconTile } from '../shared/IconTile';
import { VenueTile } from '../shared/VenueTile';
import { getThreadSubtitle } from './thread-text';

function formatActivityTime(instant: number, today: string): string {
  const date = getLondonDate(instant);
  if (date === today) return getLondonTime(instant);
  return formatDate(date, countDaysBetween(date, today) < 7 ? 'EEE' : 'd MMM');
}

function formatLastMessage(thread: Thread, userId: string): string {
  if (hasDeletedParticipant(thread)) return 'This account has been deleted';
  if (thread.isBlocked) return 'This conversation is closed';
  if (!thread.lastMessage) return 'Ask us anything';
  const { senderId, text } = thread.lastMessage;
  return `${senderId === userId ? 'You: ' : ''}${text}`;
}

/** Returns what the user has left unsent in the thread, or null. A closed thread has no composer to clear it. */
function useUnsentPreview(thread: Thread): string | null {
  return useMessageStore(({ drafts, outbox }) => {
    if (isThreadClosed(thread)) return null;
    const failedEntry = outbox.find((entry) => entry.threadId === thread.id && entry.status === 'failed');
    if (failedEntry) return `Not sent: ${failedEntry.text}`;
    const draft = drafts[findDraftKey(drafts, thread.id, null)];
    return draft ? `Draft: ${draft.text}` : null;
  });
}

function CounterpartPicture({ thread }: { thread: Thread }) {
  const { id, role } = useUser();
  if (thread.kind === 'support' && role !== 'recruiter')
    return <IconTile icon={LifeBuoy} tone="brand" isLarge />;
  if (thread.venueType && role === 'chef') return <VenueTile type={thread.venueType} />;
  return <Avatar name={getCounterpartName(thread, id)} />;
}

/** The content of a flush `Card`. */
export function ThreadRow({ thread, unreadCount = 0 }: { thread: Thread; unreadCount?: number }) {
  const user = useUser();
  const today = useToday();
  const unsentPreview = useUnsentPreview(thread);
  const isCancelled = useIsBookingCancelled(thread);
  const isUnread = unreadCount > 0;
  const preview = unsentPreview ?? formatLastMessage(thread, user.id);
  const storedPreviewColor = isUnread ? 'textPrimary' : 'textSecondary';
  return (
    <SpringPressable
      onPress={() => router.navigate(`/thread/${thread.id}`)}
      pressedScale={0.98}
      className="flex-row items-center gap-3 p-4"
    >
      <CounterpartPicture thread={thread} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <AppText variant="subheading" numberOfLines={1} className="flex-1">
            {getCounterpartName(thread, user.id)}
          </AppText>
          {thread.lastMessage && (
            <AppText
              variant={isUnread ? 'captionStrong' : 'caption'}
              color={isUnread ? 'brandText' : 'textMuted'}
            >
              {formatActivityTime(thread.updatedAt, today)}
            </AppText>
          )}
        </View>
        <AppText variant="caption" color="textMuted">
          {getThreadSubtitle(thread, user)}
          {isCancelled && (
            <AppText variant="captionStrong" color="dangerText">
              {' · Cancelled'}
            </AppText>
          )}
        </AppText>
        <View className="flex-row items-center gap-2">
          <AppText
            variant={isUnread ? 'button' : 'body'}
            color={unsentPreview === null ? storedPreviewColor : 'brandText'}
            numberOfLines={1}
            className="flex-1"
          >
            {preview}
          </AppText>
          {isUnread && (
            <View accessible role="img" aria-label={`${unreadCount} unread`}>
              <CountBadge count={unreadCount} />
            </View>
          )}
        </View>
      </View>
    </SpringPressable>
  );
}
