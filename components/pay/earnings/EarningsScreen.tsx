import { router } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';

import { formatHours, preventLineBreaks } from '../../../domain/core/format-text';
import { formatPence } from '../../../domain/core/money';
import { calculateStatementAmounts } from '../../../domain/pay/pay-documents';
import type { PayLine } from '../../../domain/pay/pay-statement';
import { listWeeklyEarnings } from '../../../domain/pay/pay-weeks';
import { useIsOnline } from '../../../hooks/core/use-connectivity';
import { useToday } from '../../../hooks/core/use-now';
import { useNextPayLines, useStatements } from '../../../hooks/pay/use-earnings';
import { Button } from '../../shared/controls/Button';
import { Screen } from '../../shared/layout/Screen';
import { TabHeader } from '../../shared/layout/TabHeader';
import { EmptyState } from '../../shared/states/EmptyState';
import { LiveList } from '../../shared/states/LiveList';
import { Skeleton } from '../../shared/states/Skeleton';
import { AmountHero } from '../AmountHero';
import { EarningsChart } from './EarningsChart';
import { CompactStatementCard, StatementCard } from './StatementCard';

function NextPayHero({ lines }: { lines: PayLine[] }) {
  const { hours, totalPence } = calculateStatementAmounts(lines);
  return (
    <AmountHero
      label="Approved for the next pay run"
      figure={formatPence(totalPence)}
      caption={
        lines.length > 0
          ? `${formatHours(hours)} · includes holiday pay · ${preventLineBreaks('before tax')}`
          : 'Shifts count here once the venue approves them'
      }
    />
  );
}

export function EarningsScreen() {
  const nextPayLines = useNextPayLines();
  const statements = useStatements();
  const today = useToday();
  const isNextPayLoading = useIsOnline() && !nextPayLines.data && !nextPayLines.isError;
  return (
    <Screen header={<TabHeader title="Earnings" />}>
      <LiveList
        list={statements}
        skeleton="section"
        header={
          <>
            {nextPayLines.data && <NextPayHero lines={nextPayLines.data} />}
            {isNextPayLoading && <Skeleton shape="hero" />}
            {statements.data && statements.data.length > 0 && (
              <EarningsChart weeks={listWeeklyEarnings(statements.data, today)} />
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon={Wallet}
            title="No statements yet"
            description="You’re paid weekly, with holiday pay on top of your rate."
          >
            <Button label="Find a job" onPress={() => router.navigate('/chef/jobs')} />
          </EmptyState>
        }
        renderItem={(statement, index) => {
          const Row = index === 0 ? StatementCard : CompactStatementCard;
          return (
            <Row statement={statement} onPress={() => router.navigate(`/chef/statement/${statement.id}`)} />
          );
        }}
      />
    </Screen>
  );
}
