import { clsx } from 'clsx';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { MAX_TEXT_LENGTH } from '../../domain/core/limits';
import { cleanText } from '../../domain/core/text/clean-text';
import { messageTextField } from '../../domain/messages/thread-rules';
import { useIsOnline } from '../../hooks/core/use-connectivity';
import { useLiveDocument } from '../../hooks/core/use-live-document';
import { getMaxFontScale, TEXT_STYLES, useColors } from '../../lib/theme';
import { findDraftKey, saveDraft, useMessageStore, type MessageDraft } from '../../stores/message-store';
import { AppText } from '../shared/AppText';
import { IconButton } from '../shared/controls/IconButton';
import { SpringPressable } from '../shared/controls/SpringPressable';
import { FieldError } from '../shared/forms/Field';
import { Icon } from '../shared/Icon';
import { ShiftSummary } from './ShiftAttachment';

const COUNTER_THRESHOLD = MAX_TEXT_LENGTH - 200;
const MAX_INPUT_HEIGHT = 132;

function SendButton({ isDisabled, onPress }: { isDisabled: boolean; onPress: () => void }) {
  return (
    <SpringPressable
      aria-label="Send"
      disabled={isDisabled}
      onPress={onPress}
      containerClassName="h-12 w-12"
      className={clsx(
        'items-center justify-center rounded-full',
        isDisabled ? 'bg-disabledFill' : 'bg-brandFill',
      )}
    >
      <Icon icon={SendHorizontal} color={isDisabled ? 'disabledText' : 'onFill'} />
    </SpringPressable>
  );
}

interface ComposerProps {
  threadId: string;
  /** A shift to attach to the next message. */
  initialShiftId: string | null;
  onSend: (draft: MessageDraft) => void;
}

/** The input has no `maxLength`, which would silently truncate pasted text. */
export function Composer({ threadId, initialShiftId, onSend }: ComposerProps) {
  const colors = useColors();
  const isOnline = useIsOnline();
  const [draftKey] = useState(() =>
    findDraftKey(useMessageStore.getState().drafts, threadId, initialShiftId),
  );
  const draft = useMessageStore((state) => state.drafts[draftKey]);
  const [requestedShiftId, setRequestedShiftId] = useState(initialShiftId ?? draft?.shiftId ?? null);
  const { data: shift } = useLiveDocument('shifts', requestedShiftId);
  const shiftId = shift === null ? null : requestedShiftId;
  const text = draft?.text ?? '';
  const parsedText = messageTextField.safeParse(text);
  const characterCount = cleanText(text).length;
  const errorMessage = characterCount > 0 ? parsedText.error?.issues[0]?.message : undefined;
  const { fontFamily, fontSize } = TEXT_STYLES.input;

  function detachShift(remainingText: string) {
    setRequestedShiftId(null);
    saveDraft(draftKey, { text: remainingText, shiftId: null });
  }

  function sendDraft() {
    if (!parsedText.success) return;
    onSend({ text: parsedText.data, shiftId });
    detachShift('');
  }

  return (
    <View className="gap-2">
      {shiftId !== null && (
        <ShiftSummary
          shift={shift}
          trailing={
            <IconButton icon={X} label="Remove the attached shift" onPress={() => detachShift(text)} />
          }
        />
      )}
      <FieldError message={errorMessage} />
      <View className="flex-row items-end gap-2">
        <View
          className={clsx(
            'min-h-12 flex-1 justify-center rounded-hero border bg-surface px-4 py-2',
            errorMessage ? 'border-dangerText' : 'border-borderControl',
          )}
        >
          <TextInput
            aria-label="Message"
            multiline
            placeholder={shiftId === null ? 'Write a message' : 'What went wrong?'}
            placeholderTextColor={colors.textMuted}
            maxFontSizeMultiplier={getMaxFontScale('input')}
            value={text}
            onChangeText={(nextText) => saveDraft(draftKey, { text: nextText, shiftId })}
            className="px-0 py-1"
            style={{
              fontFamily,
              fontSize,
              color: colors.textPrimary,
              maxHeight: MAX_INPUT_HEIGHT,
            }}
          />
        </View>
        <SendButton isDisabled={!isOnline || !parsedText.success} onPress={sendDraft} />
      </View>
      {characterCount > COUNTER_THRESHOLD && (
        <AppText variant="caption" color={errorMessage ? 'dangerText' : 'textMuted'} className="px-4">
          {characterCount.toLocaleString('en-GB')} of {MAX_TEXT_LENGTH.toLocaleString('en-GB')}
        </AppText>
      )}
    </View>
  );
}
