import { View } from 'react-native';

import type { ColorName } from '../../../lib/theme';
import { AppText } from '../AppText';

interface ReceiptRowProps {
  label: string;
  value: string;
  color?: ColorName;
  isTotal?: boolean;
}

export function ReceiptRow({ label, value, color, isTotal = false }: ReceiptRowProps) {
  return (
    <View className="flex-row items-center justify-between gap-3">
      <AppText variant={isTotal ? 'button' : 'body'} color={color} className="flex-1">
        {label}
      </AppText>
      <AppText variant={isTotal ? 'heading' : 'button'} color={color} className="max-w-[60%] text-right">
        {value}
      </AppText>
    </View>
  );
}
