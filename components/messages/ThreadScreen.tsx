import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { ScrollView, View, type FlatList } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { idField } from '../../domain/core/fields';
import { isSupportThreadId, type Thread } from '../../domain/messages/thread';
import { canReportMessage } from '../../domain/moderation/report';
import { useUser } from '../../hooks/auth/use-session';
import { useIsOnline } from '../../hooks/core/use-connectivity';
import { useLiveDocument } from '../../hooks/core/use-live-document';
import { useMessages, useSendMessage, type ThreadMessage } from '../../hooks/messages/use-messages';
import { useReadPosition } from '../../hooks/messages/use-read-position';
import { ReportSheet } from '../moderation/ReportSheet';
import { Button } from '../shared/controls/Button';
import { RowLabel } from '../shared/controls/RowLabel';
import { Screen } from '../shared/layout/Screen';
import { DeletedAccountScreen } from '../shared/states/DeletedAccountScreen';
import { DocumentState } from '../shared/states/DocumentState';
import { StaleDataNotice } from '../shared/states/LiveList';
import { PendingState } from '../shared/states/PendingState';
import { EmptyThread } from './EmptyThread';
import { MessageList } from './MessageList';
import { NewMessagesButton } from './NewMessagesButton';
import { ThreadFooter } from './ThreadFooter';
import { ThreadHeader } from './ThreadHeader';
import { ThreadStatusBar } from './ThreadStatusBar';

const COMPOSER_PADDING = 12;

function Conversation({ thread, shiftId }: { thread: Thread; shiftId: string | null }) {
  const userId = useUser().id;
  const isOnline = useIsOnline();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, COMPOSER_PADDING);
  const messages = useMessages(thread.id);
  const { sendDraft } = useSendMessage(thread.id);
  const { unseenCount, setIsAtNewest } = useReadPosition(thread.id, messages);
  const listRef = useRef<FlatList<ThreadMessage>>(null);
  const [isSelectingMessage, setIsSelectingMessage] = useState(false);
  const [reportedMessageId, setReportedMessageId] = useState<string | null>(null);
  const hasReportableMessage = messages.data?.some((message) => canReportMessage(thread, message, userId));

  function scrollToNewest() {
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  function openReport(messageId: string) {
    setIsSelectingMessage(false);
    setReportedMessageId(messageId);
  }

  // The composer is not the screen's footer, which slides over the content: here the list must shrink.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={COMPOSER_PADDING - paddingBottom}
      style={{ flex: 1 }}
    >
      <Screen
        header={
          <ThreadHeader
            thread={thread}
            onReportMessage={hasReportableMessage ? () => setIsSelectingMessage(true) : null}
          />
        }
        offlineMessage="Offline. Your draft is kept for later."
      >
        <ThreadStatusBar thread={thread} />
        {isOnline && messages.isError && messages.data && (
          <View className="px-4 py-3">
            <StaleDataNotice retry={messages.retry} />
          </View>
        )}
        {messages.data?.length ? (
          <View className="flex-1">
            <MessageList
              ref={listRef}
              thread={thread}
              messages={messages}
              onAtNewestChange={setIsAtNewest}
              onReport={isSelectingMessage ? openReport : null}
            />
            {unseenCount > 0 && <NewMessagesButton count={unseenCount} onPress={scrollToNewest} />}
          </View>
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
          {isSelectingMessage ? (
            <View className="min-h-12 flex-row items-center gap-3">
              <RowLabel title="Report a message" description="Tap the flag beside it" />
              <Button
                label="Cancel"
                variant="secondary"
                isCompact
                onPress={() => setIsSelectingMessage(false)}
              />
            </View>
          ) : (
            <ThreadFooter
              key={shiftId}
              thread={thread}
              initialShiftId={shiftId}
              onSend={(draft) => {
                sendDraft(draft);
                scrollToNewest();
              }}
            />
          )}
        </View>
        {reportedMessageId !== null && (
          <ReportSheet
            title="Report this message"
            target={{ kind: 'message', threadId: thread.id, messageId: reportedMessageId }}
            onClose={() => setReportedMessageId(null)}
          />
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

export function ThreadScreen() {
  const { threadId, shiftId } = useLocalSearchParams<{ threadId: string; shiftId?: string }>();
  const { role } = useUser();
  const threadQuery = useLiveDocument('threads', threadId);
  const thread = threadQuery.data;
  if (thread === null && role === 'recruiter' && isSupportThreadId(threadId)) {
    return <DeletedAccountScreen title="Support" description="Its messages were deleted with it." />;
  }
  if (!thread) return <DocumentState title="Messages" documentQuery={threadQuery} skeleton="thread" />;
  return <Conversation key={threadId} thread={thread} shiftId={idField.safeParse(shiftId).data ?? null} />;
}
