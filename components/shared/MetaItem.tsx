import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** One fact on a card, such as its date, times or distance. */
export function MetaItem({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon icon={icon} size={15} color="textSecondary" />
      <AppText variant="caption" color="textSecondary" className="shrink">
        {text}
      </AppText>
    </View>
  );
}
