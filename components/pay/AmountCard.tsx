import { View } from 'react-native';

import { formatPence } from '../../domain/core/money';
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
  return (
    <Card onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <RowLabel title={title} description={description} titleVariant="subheading" />
        <View className="items-end gap-1">
          <AppText variant="heading">{formatPence(amountPence)}</AppText>
          {badge && <Badge {...badge} />}
        </View>
      </View>
    </Card>
  );
}
