import { View } from 'react-native';

import { formatPence } from '../../domain/core/money';
import { useIsNarrowScreen } from '../../hooks/ui/use-is-narrow-screen';
import { AppText } from '../shared/AppText';
import { Badge, type BadgeProps } from '../shared/Badge';
import { RowLabel } from '../shared/controls/RowLabel';
import { Card } from '../shared/layout/Card';

interface AmountCardProps {
  title: string;
  description: string;
  amountPence: number;
  badge?: BadgeProps;
  onPress?: () => void;
}

/** A statement, an invoice or a pay run in a list. */
export function AmountCard({ title, description, amountPence, badge, onPress }: AmountCardProps) {
  const isNarrowScreen = useIsNarrowScreen();
  const amount = (
    <View
      className={isNarrowScreen ? 'flex-row flex-wrap items-center justify-between gap-2' : 'items-end gap-1'}
    >
      <AppText variant="heading">{formatPence(amountPence)}</AppText>
      {badge && <Badge {...badge} />}
    </View>
  );
  return (
    <Card onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <RowLabel title={title} description={description} titleVariant="subheading" />
        {!isNarrowScreen && amount}
      </View>
      {isNarrowScreen && amount}
    </Card>
  );
}
