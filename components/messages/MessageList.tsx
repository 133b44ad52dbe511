import { useState, type Ref } from 'react';
import { ActivityIndicator, FlatList, View } from 'react-native';

import { MINUTE_MS } from '../../domain/core/durations';
import { getLondonDate } from '../../domain/core/london-time';
import { formatRelativeDate } from '../../domain/core/text/format-dates';
import type { Thread } from '../../domain/messages/thread';
import { getCounterpartName, isFromOwnSide, isThreadClosed } from '../../domain/messages/thread-rules';
import { canReportMessage } from '../../domain/moderation/report';
import { useUser } from '../../hooks/auth/use-session';
import { useIsOnline } from '../../hooks/core/use-connectivity';
import type { PagedData } from '../../hooks/core/use-live-query';
import { useToday } from '../../hooks/core/use-now';
import { useSendMessage, type ThreadMessage } from '../../hooks/messages/use-messages';
import { useColors } from '../../lib/theme';
import { removeOutboxEntry } from '../../stores/message-store';
import { Badge } from '../shared/Badge';
import { ConfirmDialog } from '../shared/overlays/ConfirmDialog';
import { FailedMessageActions, MessageBubble, MessageCaption } from './MessageBubble';

const GROUP_INTERVAL_MS = 5 * MINUTE_MS;
/** Within this many points of the list's newest end, a new message scrolls into view and counts as read. */
const NEWEST_END_THRESHOLD = 80;
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: NEWEST_END_THRESHOLD };

function isSameDay(first: ThreadMessage, second: ThreadMessage): boolean {
  return getLondonDate(first.sentAt) === getLondonDate(second.sentAt);
}

/** Consecutive messages from one sender share the caption of the newest. */
function isSameGroup(message: ThreadMessage, newer: ThreadMessage): boolean {
  return (
    message.senderId === newer.senderId &&
    message.status === newer.status &&
    newer.sentAt - message.sentAt < GROUP_INTERVAL_MS &&
    isSameDay(message, newer)
  );
}

interface MessageListProps {
  thread: Thread;
  messages: PagedData<ThreadMessage>;
  onAtNewestChange: (isAtNewest: boolean) => void;
  /** When set, each message that the user can report has a button that calls it. */
  onReport: ((messageId: string) => void) | null;
  ref: Ref<FlatList<ThreadMessage>>;
}

/** An inverted list, so that the newest message stays above the composer and older pages add no jump. */
export function MessageList({ thread, messages, onAtNewestChange, onReport, ref }: MessageListProps) {
  const { data = [], hasMore, loadMore } = messages;
  const userId = useUser().id;
  const today = useToday();
  const colors = useColors();
  const isOnline = useIsOnline();
  const { retryMessage } = useSendMessage(thread.id);
  const [discardedId, setDiscardedId] = useState<string | null>(null);

  function renderMessage({ item: message, index }: { item: ThreadMessage; index: number }) {
    const newer = data[index - 1];
    const older = data[index + 1];
    const isOwnSide = isFromOwnSide(thread, message.senderId, userId);
    const isFromColleague = isOwnSide && message.senderId !== userId;
    const ownSideName = isFromColleague ? 'a colleague' : 'you';
    const hasFailed = message.status === 'failed';
    return (
      <View className="gap-1 px-4 pb-1">
        {!(older && isSameDay(message, older)) && (
          <View accessible role="heading" className="items-center py-2">
            <Badge label={formatRelativeDate(getLondonDate(message.sentAt), today)} />
          </View>
        )}
        <MessageBubble
          message={message}
          isOwnSide={isOwnSide}
          senderName={isOwnSide ? ownSideName : getCounterpartName(thread, userId)}
          onReport={onReport && canReportMessage(thread, message, userId) ? () => onReport(message.id) : null}
        />
        {hasFailed && (
          <FailedMessageActions
            canRetry={isOnline && !isThreadClosed(thread)}
            onRetry={() => retryMessage(message.outboxId)}
            onDiscard={() => setDiscardedId(message.outboxId)}
          />
        )}
        {!hasFailed && !(newer && isSameGroup(message, newer)) && (
          <MessageCaption message={message} isOwnSide={isOwnSide} isFromColleague={isFromColleague} />
        )}
      </View>
    );
  }

  return (
    <>
      <FlatList
        ref={ref}
        inverted
        aria-label="Conversation"
        data={data}
        renderItem={renderMessage}
        initialNumToRender={15}
        onScroll={({ nativeEvent }) => onAtNewestChange(nativeEvent.contentOffset.y <= NEWEST_END_THRESHOLD)}
        onEndReached={loadMore}
        onEndReachedThreshold={0.5}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingVertical: 8 }}
        ListFooterComponent={
          hasMore && isOnline ? (
            <ActivityIndicator aria-label="Loading older messages" color={colors.brandText} />
          ) : null
        }
      />
      {discardedId !== null && (
        <ConfirmDialog
          title="Discard this message?"
          message="It hasn’t been sent."
          confirmLabel="Discard message"
          cancelLabel="Keep it"
          isDestructive
          onCancel={() => setDiscardedId(null)}
          onConfirm={() => {
            removeOutboxEntry(discardedId);
            setDiscardedId(null);
          }}
        />
      )}
    </>
  );
}
