import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scale from 'lucide-react-native/icons/scale';

import { formatWorkSummary } from '../../../domain/pay/format-pay';
import { isPayRunStep, type PayRun } from '../../../domain/pay/pay-run';
import { formatShortWeek, formatWeek, getLastWeekStart } from '../../../domain/pay/pay-weeks';
import { useToday } from '../../../hooks/core/use-now';
import { useAllUnpaidInvoiceCount } from '../../../hooks/pay/use-invoices';
import { usePayRuns } from '../../../hooks/pay/use-pay-runs';
import { useDisputeCount } from '../../../hooks/shifts/use-disputes';
import { Badge } from '../../shared/Badge';
import { Button } from '../../shared/controls/Button';
import { MenuGroup, MenuRow } from '../../shared/controls/MenuGroup';
import { formatBadgeCount } from '../../shared/CountBadge';
import { Screen } from '../../shared/layout/Screen';
import { SectionHeading } from '../../shared/layout/SectionHeading';
import { TabHeader } from '../../shared/layout/TabHeader';
import { EmptyState } from '../../shared/states/EmptyState';
import { LiveList } from '../../shared/states/LiveList';
import { AmountCard } from '../AmountCard';
import { AmountHero } from '../AmountHero';
import { getPayRunBadge } from '../pay-badges';

function openPayRun({ id }: PayRun): void {
  router.navigate(`/staff/pay-run/${id}`);
}

function NextRunHero({ payRuns }: { payRuns: PayRun[] }) {
  const weekStart = getLastWeekStart(useToday());
  const unfinishedRun = payRuns.find(({ status }) => isPayRunStep(status));
  if (unfinishedRun) {
    return (
      <AmountHero
        gradient="accent"
        label="Pay run under way"
        figure={formatShortWeek(unfinishedRun.weekStart)}
        caption="It has to finish before another can start"
      >
        <Button
          label="See progress"
          variant="onBrandHero"
          className="pt-3"
          onPress={() => openPayRun(unfinishedRun)}
        />
      </AmountHero>
    );
  }
  // A run also collects the shifts of every earlier week.
  const hasRun = payRuns.some((payRun) => payRun.weekStart >= weekStart);
  return (
    <AmountHero
      label="Last week"
      figure={formatShortWeek(weekStart)}
      caption={hasRun ? 'Run it again for shifts approved since' : 'Pay hasn’t been run for it yet'}
    >
      <Button
        label="Preview pay run"
        variant="onBrandHero"
        className="pt-3"
        onPress={() => router.navigate('/staff/pay-run/new')}
      />
    </AmountHero>
  );
}

function QueueMenu() {
  const disputeCount = useDisputeCount();
  const unpaidCount = useAllUnpaidInvoiceCount();
  return (
    <MenuGroup>
      <MenuRow
        icon={Scale}
        tone="warning"
        title="Disputes"
        description="Unpaid until resolved"
        trailing={
          disputeCount > 0 && <Badge label={`${formatBadgeCount(disputeCount)} waiting`} tone="danger" />
        }
        onPress={() => router.navigate('/staff/disputes')}
      />
      <MenuRow
        icon={ReceiptText}
        tone="info"
        title="Invoices"
        description="Transfers and reversals"
        trailing={unpaidCount > 0 && <Badge label={`${formatBadgeCount(unpaidCount)} unpaid`} tone="info" />}
        onPress={() => router.navigate('/staff/invoices')}
      />
    </MenuGroup>
  );
}

export function StaffPayScreen() {
  const payRuns = usePayRuns();
  return (
    <Screen header={<TabHeader title="Pay" />}>
      <LiveList
        list={payRuns}
        skeleton="rows"
        header={
          <>
            {payRuns.data && <NextRunHero payRuns={payRuns.data} />}
            <QueueMenu />
            <SectionHeading title="Pay runs" />
          </>
        }
        emptyState={
          <EmptyState
            icon={Banknote}
            title="No pay runs yet"
            description="Preview last week to issue the first statements and invoices."
          />
        }
        renderItem={(payRun) => (
          <AmountCard
            title={formatWeek(payRun.weekStart)}
            description={`Run ${payRun.number}\n${formatWorkSummary({ ...payRun, hours: payRun.statementTotals.hours })}`}
            amountPence={payRun.statementTotals.totalPence}
            badge={getPayRunBadge(payRun)}
            onPress={() => openPayRun(payRun)}
          />
        )}
      />
    </Screen>
  );
}
