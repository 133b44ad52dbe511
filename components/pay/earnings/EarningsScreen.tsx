import { router } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';

import { listWeeklyEarnings } from '../../../domain/pay/pay-weeks';
import { useIsOnline } from '../../../hooks/core/use-connectivity';
import { useToday } from '../../../hooks/core/use-now';
import { usePayForecast, useStatements } from '../../../hooks/pay/use-earnings';
import { Button } from '../../shared/controls/Button';
import { Screen } from '../../shared/layout/Screen';
import { TabHeader } from '../../shared/layout/TabHeader';
import { EmptyState } from '../../shared/states/EmptyState';
import { LiveList } from '../../shared/states/LiveList';
import { PendingState } from '../../shared/states/PendingState';
import { EarningsChart } from './EarningsChart';
import { PayForecastCards } from './PayForecastCards';
import { CompactStatementCard, StatementCard } from './StatementCard';

export function EarningsScreen() {
  const statements = useStatements();
  const { forecast, isError, retry } = usePayForecast(statements.data);
  const today = useToday();
  const isForecastPending = useIsOnline() && !forecast && !statements.isError;
  return (
    <Screen header={<TabHeader title="Earnings" />}>
      <LiveList
        list={statements}
        skeleton="section"
        header={
          <>
            {forecast && <PayForecastCards forecast={forecast} />}
            {isForecastPending && <PendingState isError={isError} retry={retry} skeleton="hero" />}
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
