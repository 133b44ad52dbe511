import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';

import { formatFullDateAt } from '../../../domain/format-pay';
import { LEVEL_LABELS } from '../../../domain/levels';
import { useStatement } from '../../../hooks/use-earnings';
import { AppText } from '../../shared/AppText';
import { DocumentState } from '../../shared/DocumentState';
import { Notice } from '../../shared/Notice';
import { Screen } from '../../shared/Screen';
import { ScreenHeader } from '../../shared/ScreenHeader';
import { ScrollContent } from '../../shared/ScrollContent';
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
