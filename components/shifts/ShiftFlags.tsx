import Flag from 'lucide-react-native/icons/flag';
import { View } from 'react-native';

import { describeShiftFlags } from '../../domain/shifts/format-shift';
import type { Shift } from '../../domain/shifts/shift';
import { AppText } from '../shared/AppText';
import { Icon } from '../shared/Icon';

/** One line per flag. It renders nothing for a shift without flags. */
export function ShiftFlags({ shift }: { shift: Shift }) {
  const descriptions = describeShiftFlags(shift);
  if (descriptions.length === 0) return null;
  return (
    <View className="gap-1">
      {descriptions.map((description) => (
        <View key={description} className="flex-row gap-1.5">
          <View className="pt-0.5">
            <Icon icon={Flag} size={14} color="warningText" />
          </View>
          <AppText variant="caption" color="warningText" className="flex-1">
            {description}
          </AppText>
        </View>
      ))}
    </View>
  );
}
