import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';

import { LEVEL_LABELS } from '../../../domain/core/levels';
import { formatFullDateAt } from '../../../domain/pay/format-pay';
import { useStatement } from '../../../hooks/pay/use-earnings';
import { AppText } from '../../shared/AppText';
import { Screen } from '../../shared/layout/Screen';
import { ScreenHeader } from '../../shared/layout/ScreenHeader';
import { ScrollContent } from '../../shared/layout/ScrollContent';
import { DocumentState } from '../../shared/states/DocumentState';
import { Notice } from '../../shared/states/Notice';
import { PayLinesCard } from '../PayLinesCard';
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

export function StatementScreen() {
  const { statementId } = useLocalSearchParams<{ statementId: string }>();
  const live = useStatement(statementId);
  const statement = live.data;
  if (!statement) return <DocumentState title="Pay statement" live={live} />;
  return (
    <Screen
      header={
        <ScreenHeader title="Pay statement" subtitle={`Issued ${formatFullDateAt(statement.createdAt)}`} />
      }
    >
      <ScrollContent>
        <StatementCard statement={statement} />
        <PaymentNotice paidAt={statement.paidAt} />
        <PayLinesCard
          lines={statement.lines}
          describeLine={({ venueName, level }) => ({ title: venueName, description: LEVEL_LABELS[level] })}
          onOpenShift={(shiftId) => router.navigate(`/chef/shift/${shiftId}`)}
        />
        <AppText variant="caption" color="textMuted" className="px-4 text-center">
          This isn’t a payslip. Tax and National Insurance come off before the money reaches your bank.
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
