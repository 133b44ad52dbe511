import { View } from 'react-native';

import { formatWorkSummary } from '../../../domain/format-pay';
import type { PayStatement } from '../../../domain/models/pay-statement';
import { formatPence } from '../../../domain/money';
import { formatWeek } from '../../../domain/pay-weeks';
import { Badge } from '../../shared/Badge';
import { Card } from '../../shared/Card';
import { Divider } from '../../shared/Divider';
import { RowLabel } from '../../shared/RowLabel';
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
