import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { View } from 'react-native';

import { getLondonTime } from '../../domain/core/london-time';
import type { ThreadMessage } from '../../hooks/messages/use-messages';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/controls/Button';
import { IconButton } from '../shared/controls/IconButton';
import { FieldError } from '../shared/forms/Field';
import { Icon } from '../shared/Icon';
import { ShiftAttachment } from './ShiftAttachment';

const APPEARANCES = {
  own: { className: 'border-brandFill bg-brandFill', color: 'onFill' },
  other: { className: 'border-border bg-surface', color: 'textPrimary' },
  failed: { className: 'border-dangerBorder bg-dangerTint', color: 'textPrimary' },
  removed: { className: 'border-border bg-surfaceSunken', color: 'textMuted' },
} as const;

function getAppearance({ status, isRemoved }: ThreadMessage, isOwnSide: boolean) {
  if (isRemoved) return APPEARANCES.removed;
  if (status === 'failed') return APPEARANCES.failed;
  return isOwnSide ? APPEARANCES.own : APPEARANCES.other;
}

interface MessageBubbleProps {
  message: ThreadMessage;
  isOwnSide: boolean;
  /** Read out by screen readers, for which the bubble's side and colour do not identify the sender. */
  senderName: string;
  onReport: (() => void) | null;
}

export function MessageBubble({ message, isOwnSide, senderName, onReport }: MessageBubbleProps) {
  const { className, color } = getAppearance(message, isOwnSide);
  return (
    <View className={clsx('gap-1', isOwnSide ? 'items-end' : 'items-start')}>
      {message.shiftId !== null && <ShiftAttachment shiftId={message.shiftId} />}
      <View className={clsx('w-full flex-row items-center gap-2', isOwnSide && 'justify-end')}>
        <View
          className={clsx(
            'max-w-[85%] shrink rounded-card border px-3.5 py-2.5',
            isOwnSide ? 'rounded-br-md' : 'rounded-bl-md',
            className,
          )}
        >
          <AppText selectable color={color} accessibilityHint={`From ${senderName}`}>
            {message.text}
          </AppText>
        </View>
        {onReport && (
          <IconButton icon={Flag} tone="danger" label={`Report “${message.text}”`} onPress={onReport} />
        )}
      </View>
    </View>
  );
}

export function MessageCaption({
  message: { status, sentAt },
  isOwnSide,
  isFromColleague,
}: Pick<MessageBubbleProps, 'message' | 'isOwnSide'> & { isFromColleague: boolean }) {
  const isSending = status === 'sending';
  return (
    <View className={clsx('flex-row items-center gap-1 px-1 pb-2', isOwnSide && 'justify-end')}>
      <AppText variant="caption" color="textMuted">
        {isFromColleague && 'A colleague · '}
        {isSending ? 'Sending…' : getLondonTime(sentAt)}
      </AppText>
      {isOwnSide && <Icon icon={isSending ? Clock : Check} size={14} color="textMuted" />}
    </View>
  );
}

interface FailedMessageActionsProps {
  canRetry: boolean;
  onRetry: () => void;
  onDiscard: () => void;
}

export function FailedMessageActions({ canRetry, onRetry, onDiscard }: FailedMessageActionsProps) {
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-1 pb-2 pt-1">
      <View className="min-w-[80px] flex-1">
        <FieldError message="Not sent" />
      </View>
      <View className="flex-row items-center gap-1">
        <Button label="Discard" variant="text" isCompact onPress={onDiscard} />
        <Button
          label="Retry"
          icon={RotateCw}
          variant="secondary"
          isCompact
          isDisabled={!canRetry}
          onPress={onRetry}
        />
      </View>
    </View>
  );
}
