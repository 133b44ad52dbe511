import { clsx } from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../../hooks/ui/use-announcement';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export interface FieldProps {
  label: string;
  /** Keeps `label` for screen readers only, where the card's heading already names the field. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string | null;
  /** Marks the control as invalid where the parent shows the message. */
  isInvalid?: boolean;
  /** Positions the field in its parent. */
  className?: string;
}

export function FieldError({ message }: { message?: string | null }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" className="flex-row gap-1.5">
      <View className="pt-px">
        <Icon icon={CircleAlert} size={16} color="dangerText" />
      </View>
      <AppText variant="caption" color="dangerText" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}

/** The label above a control, and its hint or error below. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  className,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View className={clsx('gap-1.5', className)}>
      {!isLabelHidden && (
        <AppText variant="label" color="textMuted">
          {label}
        </AppText>
      )}
      {children}
      <FieldError message={error} />
      {!error && hint !== undefined && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

/** Returns the classes of the box that text and picker fields share. */
export function getInputBoxClass({
  hasError,
  isFocused = false,
}: {
  hasError: boolean;
  isFocused?: boolean;
}): string {
  const restingBorderClass = isFocused ? 'border-textPrimary' : 'border-borderControl';
  return clsx(
    'min-h-control flex-row items-center gap-2 rounded-input border bg-surface px-3.5',
    hasError ? 'border-dangerText' : restingBorderClass,
  );
}
