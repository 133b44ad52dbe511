import { View } from 'react-native';

import { formatPence } from '../../../domain/core/money';
import { formatWorkSummary } from '../../../domain/pay/format-pay';
import type { PayStatement } from '../../../domain/pay/pay-statement';
import { formatWeek } from '../../../domain/pay/pay-weeks';
import { Badge } from '../../shared/Badge';
import { RowLabel } from '../../shared/controls/RowLabel';
import { Card } from '../../shared/layout/Card';
import { Divider } from '../../shared/layout/Divider';
import { AmountCard } from '../AmountCard';
import { StatementBreakdown } from '../Breakdown';
import { STATEMENT_BADGES } from '../pay-badges';

interface StatementCardProps {
  statement: PayStatement;
  onPress?: () => void;
}

export function CompactStatementCard({ statement, onPress }: StatementCardProps) {
  const { weekStart, lines, hours, isSupplementary, grossPence, holidayPayPence } = statement;
  const pay = `${formatPence(grossPence)} + ${formatPence(holidayPayPence)} holiday`;
  return (
    <AmountCard
      title={formatWeek(weekStart)}
      description={`${formatWorkSummary(lines.length, hours, isSupplementary)}\n${pay}`}
      amountPence={statement.totalPence}
      badge={STATEMENT_BADGES[statement.status]}
      onPress={onPress}
    />
  );
}

export function StatementCard({ statement, onPress }: StatementCardProps) {
  const { weekStart, lines, hours, isSupplementary, status } = statement;
  return (
    <Card onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <RowLabel
          title={formatWeek(weekStart)}
          description={formatWorkSummary(lines.length, hours, isSupplementary)}
          titleVariant="subheading"
        />
        <Badge {...STATEMENT_BADGES[status]} />
      </View>
      <Divider />
      <StatementBreakdown amounts={statement} />
    </Card>
  );
}
