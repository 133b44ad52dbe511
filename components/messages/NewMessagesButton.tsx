import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { View } from 'react-native';

import { formatCount } from '../../domain/core/text/format-text';
import { useAnnouncement } from '../../hooks/ui/use-announcement';
import { Button } from '../shared/controls/Button';

/** Floats over the bottom of the list while the reader is scrolled up. */
export function NewMessagesButton({ count, onPress }: { count: number; onPress: () => void }) {
  const label = formatCount(count, 'new message');
  useAnnouncement(label);
  return (
    <View className="absolute bottom-3 self-center">
      <Button label={label} icon={ArrowDown} variant="secondary" isCompact onPress={onPress} />
    </View>
  );
}
