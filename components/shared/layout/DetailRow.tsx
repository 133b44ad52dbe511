import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../../lib/theme';
import { RowLabel } from '../controls/RowLabel';
import { IconTile } from '../IconTile';

export interface DetailRowProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  description?: string;
  trailing?: ReactNode;
}

export function DetailRow({ icon, tone, title, description, trailing }: DetailRowProps) {
  return (
    <View className="flex-row items-center gap-3">
      <View className="self-start">
        <IconTile icon={icon} tone={tone} />
      </View>
      <RowLabel title={title} description={description} />
      {trailing}
    </View>
  );
}
