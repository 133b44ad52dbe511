import { View } from 'react-native';

import type { LabelledValue } from '../../../domain/pay/format-pay';
import { AppText } from '../../shared/AppText';

/** The values are selectable, so that a client can copy them into a banking app. */
export function TransferDetails({ rows }: { rows: LabelledValue[] }) {
  return (
    <View className="gap-2">
      {rows.map(({ label, value }) => (
        <View key={label} className="flex-row justify-between gap-3">
          <AppText color="textSecondary">{label}</AppText>
          <AppText variant="button" selectable className="flex-1 text-right">
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}
