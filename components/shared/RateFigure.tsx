import { View } from 'react-native';

import { formatPence } from '../../domain/money';
import { AppText } from './AppText';

/** The hourly rate at the end of a card's main row. */
export function RateFigure({ ratePence }: { ratePence: number }) {
  return (
    <View className="items-end">
      <AppText variant="title">{formatPence(ratePence)}</AppText>
      <AppText variant="caption" color="textMuted" className="-mt-1">
        an hour
      </AppText>
    </View>
  );
}
