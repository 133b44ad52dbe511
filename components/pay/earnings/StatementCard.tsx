import { View } from 'react-native';

import { formatPence } from '../../../domain/core/money';
import { formatDocumentSummary } from '../../../domain/pay/format-pay';
import type { PayStatement } from '../../../domain/pay/pay-statement';
import { formatWeek } from '../../../domain/pay/pay-weeks';
import { Badge } from '../../shared/Badge';
import { RowLabel } from '../../shared/controls/RowLabel';
import { Card } from '../../shared/layout/Card';
import { Divider } from '../../shared/layout/Divider';
import { AmountCard } from '../AmountCard';
import { StatementBreakdown } from '../Breakdown';
import { getStatementBadge } from '../pay-badges';

interface StatementCardProps {
  statement: PayStatement;
  onPress?: () => void;
}

export function CompactStatementCard({ statement, onPress }: StatementCardProps) {
  const { weekStart, grossPence, holidayPayPence } = statement;
  const pay = `${formatPence(grossPence)} + ${formatPence(holidayPayPence)} holiday`;
  return (
    <AmountCard
      title={formatWeek(weekStart)}
      description={`${formatDocumentSummary(statement)}\n${pay}`}
      amountPence={statement.totalPence}
      badge={getStatementBadge(statement)}
      onPress={onPress}
    />
  );
}

export function StatementCard({ statement, onPress }: StatementCardProps) {
  return (
    <Card onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <RowLabel
          title={formatWeek(statement.weekStart)}
          description={formatDocumentSummary(statement)}
          titleVariant="subheading"
        />
        <Badge {...getStatementBadge(statement)} />
      </View>
      <Divider />
      <StatementBreakdown amounts={statement} />
    </Card>
  );
}
