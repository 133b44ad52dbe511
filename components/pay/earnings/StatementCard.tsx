import { View } from 'react-native';

import { formatWorkSummary } from '../../../domain/format-pay';
import type { PayStatement } from '../../../domain/models/pay-statement';
import { formatWeek } from '../../../domain/pay-weeks';
import { Badge } from '../../shared/Badge';
import { Card } from '../../shared/Card';
import { Divider } from '../../shared/Divider';
import { RowLabel } from '../../shared/RowLabel';
import { StatementBreakdown } from '../Breakdown';
import { STATEMENT_BADGES } from '../pay-badges';

export function StatementCard({ statement, onPress }: { statement: PayStatement; onPress?: () => void }) {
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
