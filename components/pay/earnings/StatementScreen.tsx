import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';

import { formatFullDateAt, NOT_A_PAYSLIP_NOTE } from '../../../domain/pay/format-pay';
import type { PayStatement } from '../../../domain/pay/pay-statement';
import { useStatement } from '../../../hooks/pay/use-earnings';
import { useShareStatement } from '../../../hooks/pay/use-share-pdf';
import { AppText } from '../../shared/AppText';
import { Card } from '../../shared/layout/Card';
import { Screen } from '../../shared/layout/Screen';
import { ScreenHeader } from '../../shared/layout/ScreenHeader';
import { ScrollContent } from '../../shared/layout/ScrollContent';
import { DocumentState } from '../../shared/states/DocumentState';
import { Notice } from '../../shared/states/Notice';
import { PayLines } from '../PayLines';
import { SharePdfButton } from '../SharePdfButton';
import { DirectPaymentNotice } from '../staff/DirectPaymentNotice';
import { StatementCard } from './StatementCard';

function PaymentNotice({ paidAt }: { paidAt: number | null }) {
  return paidAt === null ? (
    <Notice
      tone="warning"
      icon={Clock}
      title="Your pay is on its way"
      description="We’ll tell you as soon as it’s sent to your bank."
    />
  ) : (
    <Notice
      tone="success"
      icon={CircleCheck}
      title="Sent to your bank"
      description={formatFullDateAt(paidAt)}
    />
  );
}

type Audience = 'chef' | 'staff';

function StatementDocument({ statement, audience }: { statement: PayStatement; audience: Audience }) {
  const shareMutation = useShareStatement(statement);
  const isChef = audience === 'chef';
  function openShift(shiftId: string) {
    router.navigate(isChef ? `/chef/shift/${shiftId}` : `/staff/dispute/${shiftId}`);
  }
  return (
    <Screen
      header={
        <ScreenHeader
          title={isChef ? 'Pay statement' : statement.chefFullName}
          subtitle={`${isChef ? 'Issued' : 'Statement issued'} ${formatFullDateAt(statement.createdAt)}`}
        />
      }
    >
      <ScrollContent>
        <StatementCard statement={statement} />
        {isChef && statement.totalPence > 0 && <PaymentNotice paidAt={statement.paidAt} />}
        {!isChef && <DirectPaymentNotice statement={statement} />}
        <SharePdfButton share={shareMutation} />
        <Card label="Shifts">
          <PayLines lines={statement.lines} onOpenShift={openShift} />
        </Card>
        {isChef && (
          <AppText variant="caption" color="textMuted" className="px-4 text-center">
            {NOT_A_PAYSLIP_NOTE}
          </AppText>
        )}
      </ScrollContent>
    </Screen>
  );
}

function RoutedStatement({ audience }: { audience: Audience }) {
  const { statementId } = useLocalSearchParams<{ statementId: string }>();
  const statementQuery = useStatement(statementId);
  if (!statementQuery.data) return <DocumentState title="Pay statement" documentQuery={statementQuery} />;
  return <StatementDocument statement={statementQuery.data} audience={audience} />;
}

export function StatementScreen() {
  return <RoutedStatement audience="chef" />;
}

export function StaffStatementScreen() {
  return <RoutedStatement audience="staff" />;
}
