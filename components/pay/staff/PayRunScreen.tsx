import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactElement } from 'react';

import { formatDocumentSummary, formatFullDateAt } from '../../../domain/pay/format-pay';
import { isPayrollShared, isPayRunStep, type PayRun } from '../../../domain/pay/pay-run';
import { formatWeek } from '../../../domain/pay/pay-weeks';
import { useToday } from '../../../hooks/core/use-now';
import { usePayRun, usePayRunDocuments, type PayDocumentKind } from '../../../hooks/pay/use-pay-runs';
import { AppText } from '../../shared/AppText';
import { SegmentedControl } from '../../shared/controls/SegmentedControl';
import { Screen } from '../../shared/layout/Screen';
import { ScreenHeader } from '../../shared/layout/ScreenHeader';
import { DocumentState } from '../../shared/states/DocumentState';
import { LiveList } from '../../shared/states/LiveList';
import { Notice } from '../../shared/states/Notice';
import { AmountCard } from '../AmountCard';
import { PayrollActions } from './PayrollActions';
import { BankChanges, OmittedStatements } from './PayrollWarnings';
import { PayRunProgress } from './PayRunProgress';
import { PayRunTotalsCards } from './PayRunTotalsCards';
import { SetAsideShifts } from './SetAsideShifts';
import { StaffInvoiceCard } from './StaffInvoiceCard';

const SEGMENTS = [
  { value: 'statements', label: 'Statements' },
  { value: 'invoices', label: 'Invoices' },
] as const;

function PayrollNotice({ payRun }: { payRun: PayRun }) {
  const { exportedAt, paidAt } = payRun;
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
  if (exportedAt !== null && isPayrollShared(payRun)) {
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
  const [kind, setKind] = useState<PayDocumentKind>('statements');
  const documents = usePayRunDocuments(payRun.id, kind);
  const today = useToday();
  const isPaid = payRun.status === 'paid';
  return (
    <Screen header={header} footer={!isPaid && <PayrollActions payRun={payRun} />}>
      <LiveList
        list={documents}
        skeleton="rows"
        header={
          <>
            <PayrollNotice payRun={payRun} />
            {!isPaid && <BankChanges payRunId={payRun.id} />}
            <OmittedStatements {...payRun} />
            <SetAsideShifts {...payRun} />
            <PayRunTotalsCards {...payRun} />
            <SegmentedControl segments={SEGMENTS} value={kind} onChange={setKind} />
          </>
        }
        emptyState={<AppText color="textSecondary">This run has no {kind}.</AppText>}
        renderItem={(document) =>
          'chefId' in document ? (
            <AmountCard
              title={document.chefFullName}
              description={formatDocumentSummary(document)}
              amountPence={document.totalPence}
              onPress={() => router.navigate(`/staff/statement/${document.id}`)}
            />
          ) : (
            <StaffInvoiceCard invoice={document} today={today} />
          )
        }
      />
    </Screen>
  );
}

export function PayRunScreen() {
  const { payRunId } = useLocalSearchParams<{ payRunId: string }>();
  const payRunQuery = usePayRun(payRunId);
  const payRun = payRunQuery.data;
  if (!payRun) return <DocumentState title="Pay run" documentQuery={payRunQuery} />;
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
