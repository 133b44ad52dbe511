import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../../hooks/ui/use-announcement';
import { TONES, type Tone } from '../../../lib/theme';
import { RowLabel } from '../controls/RowLabel';
import { Icon } from '../Icon';

interface NoticeProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  description?: string;
  /** Actions, shown below the text. */
  children?: ReactNode;
}

/** A tinted message inside a screen. */
export function Notice({ tone, icon, title, description, children }: NoticeProps) {
  const { color, tintClass, borderClass } = TONES[tone];
  return (
    <View className={clsx('gap-3 rounded-input border p-3', tintClass, borderClass)}>
      <View className="flex-row items-center gap-3">
        <Icon icon={icon} size={22} color={color} />
        <RowLabel title={title} description={description} titleColor={color} />
      </View>
      {children}
    </View>
  );
}

/** Shows and announces a failed action. It renders nothing without a `message`. */
export function ErrorNotice({ message }: { message?: string | null }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert">
      <Notice tone="danger" icon={CircleAlert} title={message} />
    </View>
  );
}
