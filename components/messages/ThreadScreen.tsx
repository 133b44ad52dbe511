import { useLocalSearchParams } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useRef } from 'react';
import { ScrollView, View, type FlatList } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { idField } from '../../domain/core/fields';
import type { Thread } from '../../domain/messages/thread';
import { isThreadClosed } from '../../domain/messages/thread-rules';
import { useUser } from '../../hooks/auth/use-session';
import { useIsOnline } from '../../hooks/core/use-connectivity';
import { useLiveDocument } from '../../hooks/core/use-live-document';
import { useMessages, useSendMessage, type ThreadMessage } from '../../hooks/messages/use-messages';
import { useMarkThreadRead } from '../../hooks/messages/use-threads';
import { Screen } from '../shared/layout/Screen';
import { DocumentState } from '../shared/states/DocumentState';
import { EmptyState } from '../shared/states/EmptyState';
import { StaleDataNotice } from '../shared/states/LiveList';
import { Notice } from '../shared/states/Notice';
import { PendingState } from '../shared/states/PendingState';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { ThreadHeader } from './ThreadHeader';

const COMPOSER_PADDING = 12;

function EmptyThread({ thread }: { thread: Thread }) {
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
  return (
    <EmptyState
      icon={MessageCircle}
      title="No messages"
      description={
        isThreadClosed(thread)
          ? 'This conversation was deleted with the account.'
          : 'Say hello, or ask what you need to know before the day.'
      }
    />
  );
}

function Conversation({ thread, shiftId }: { thread: Thread; shiftId: string | null }) {
  const userId = useUser().id;
  const isOnline = useIsOnline();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, COMPOSER_PADDING);
  const messages = useMessages(thread.id);
  const sendMessage = useSendMessage(thread.id);
  const listRef = useRef<FlatList<ThreadMessage>>(null);
  const newestReceived = messages.data?.find(({ senderId }) => senderId !== userId);
  useMarkThreadRead(thread.id, messages.isSynced ? (newestReceived?.sentAt ?? thread.updatedAt) : null);

  // The composer is not the screen's footer, which slides over the content: here the list must shrink.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={COMPOSER_PADDING - paddingBottom}
      style={{ flex: 1 }}
    >
      <Screen
        header={<ThreadHeader thread={thread} />}
        offlineMessage="Offline. Your draft is kept for later."
      >
        {isOnline && messages.isError && messages.data && (
          <View className="px-4 py-3">
            <StaleDataNotice retry={messages.retry} />
          </View>
        )}
        {messages.data?.length ? (
          <MessageList ref={listRef} thread={thread} messages={messages} />
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow justify-center p-4">
            {messages.data ? (
              <EmptyThread thread={thread} />
            ) : (
              <PendingState {...messages} skeleton="thread" />
            )}
          </ScrollView>
        )}
        <View className="border-t border-border bg-surface px-4 pt-3" style={{ paddingBottom }}>
          {isThreadClosed(thread) ? (
            <Notice
              tone="neutral"
              icon={Lock}
              title="This account has been closed"
              description="You can’t send any more messages here."
            />
          ) : (
            <Composer
              key={shiftId}
              threadId={thread.id}
              initialShiftId={shiftId}
              onSend={(draft) => {
                sendMessage(draft);
                listRef.current?.scrollToOffset({ offset: 0 });
              }}
            />
          )}
        </View>
      </Screen>
    </KeyboardAvoidingView>
  );
}

export function ThreadScreen() {
  const { threadId, shiftId } = useLocalSearchParams<{ threadId: string; shiftId?: string }>();
  const thread = useLiveDocument('threads', threadId);
  if (!thread.data) return <DocumentState title="Messages" live={thread} skeleton="thread" />;
  return (
    <Conversation key={threadId} thread={thread.data} shiftId={idField.safeParse(shiftId).data ?? null} />
  );
}
