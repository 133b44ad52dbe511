import { useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';

import { formatFullDateAt, formatWorkSummary } from '../../../domain/pay/format-pay';
import { isPayRunStep, type PayRun } from '../../../domain/pay/pay-run';
import { formatWeek } from '../../../domain/pay/pay-weeks';
import { usePayRun, usePayRunStatements } from '../../../hooks/pay/use-pay-runs';
import { AppText } from '../../shared/AppText';
import { Screen } from '../../shared/layout/Screen';
import { ScreenHeader } from '../../shared/layout/ScreenHeader';
import { SectionHeading } from '../../shared/layout/SectionHeading';
import { DocumentState } from '../../shared/states/DocumentState';
import { LiveList } from '../../shared/states/LiveList';
import { Notice } from '../../shared/states/Notice';
import { AmountCard } from '../AmountCard';
import { PayrollActions } from './PayrollActions';
import { PayRunProgress } from './PayRunProgress';
import { PayRunTotalsCards } from './PayRunTotalsCards';

function PayrollNotice({ exportedAt, paidAt }: PayRun) {
  if (paidAt !== null) {
    return (
      <Notice
        tone="success"
        icon={CircleCheck}
        title="The chefs have been paid"
        description={`Confirmed on ${formatFullDateAt(paidAt)}`}
      />
    );
  }
  if (exportedAt !== null) {
    return (
      <Notice
        tone="warning"
        icon={Clock}
        title="Confirm once chefs are paid"
        description={`Exported on ${formatFullDateAt(exportedAt)}`}
      />
    );
  }
  return (
    <Notice
      tone="info"
      icon={FileSpreadsheet}
      title="Statements and invoices are issued"
      description="Next, export the payroll file. It holds bank details, so each export is logged."
    />
  );
}

function PayRunSummary({ payRun, header }: { payRun: PayRun; header: ReactElement }) {
  const statements = usePayRunStatements(payRun.id);
  return (
    <Screen header={header} footer={payRun.status !== 'paid' && <PayrollActions payRun={payRun} />}>
      <LiveList
        list={statements}
        skeleton="rows"
        header={
          <>
            <PayrollNotice {...payRun} />
            <PayRunTotalsCards {...payRun} />
            <SectionHeading title="Statements" />
          </>
        }
        emptyState={<AppText color="textSecondary">This run has no statements.</AppText>}
        renderItem={({ chefFullName, lines, hours, totalPence }) => (
          <AmountCard
            title={chefFullName}
            description={formatWorkSummary(lines.length, hours)}
            amountPence={totalPence}
          />
        )}
      />
    </Screen>
  );
}

export function PayRunScreen() {
  const { payRunId } = useLocalSearchParams<{ payRunId: string }>();
  const live = usePayRun(payRunId);
  const payRun = live.data;
  if (!payRun) return <DocumentState title="Pay run" live={live} />;
  const header = (
    <ScreenHeader
      title={formatWeek(payRun.weekStart)}
      subtitle={`Pay run ${payRun.number} · ${formatFullDateAt(payRun.createdAt)}`}
    />
  );
  return isPayRunStep(payRun.status) ? (
    <PayRunProgress payRun={payRun} header={header} />
  ) : (
    <PayRunSummary payRun={payRun} header={header} />
  );
}
