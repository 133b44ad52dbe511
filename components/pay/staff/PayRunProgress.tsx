import Check from 'lucide-react-native/icons/check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { SECOND_MS } from '../../../domain/core/durations';
import { formatCount } from '../../../domain/core/text/format-text';
import { PAY_RUN_STEPS, type PayRun } from '../../../domain/pay/pay-run';
import { useNow } from '../../../hooks/core/use-now';
import { useRunPayRun } from '../../../hooks/pay/use-pay-runs';
import { useColors } from '../../../lib/theme';
import { AppText } from '../../shared/AppText';
import { Button } from '../../shared/controls/Button';
import { Card } from '../../shared/layout/Card';
import { DetailRow } from '../../shared/layout/DetailRow';
import { Screen } from '../../shared/layout/Screen';
import { ScrollContent } from '../../shared/layout/ScrollContent';
import { ErrorNotice, Notice } from '../../shared/states/Notice';
import { ProgressSteps } from '../../shared/states/ProgressSteps';

const LEASE_CHECK_INTERVAL_MS = 5 * SECOND_MS;

/** Returns one row for each of `PAY_RUN_STEPS`. */
function listStepRows({ shiftCount, statementTotals, invoiceTotals }: PayRun) {
  const shifts = formatCount(shiftCount, 'shift');
  return [
    { icon: ClipboardCheck, title: 'Collect approved shifts', description: shifts },
    { icon: Wallet, title: 'Issue statements', description: `${statementTotals.shiftCount} of ${shifts}` },
    { icon: ReceiptText, title: 'Issue invoices', description: `${invoiceTotals.shiftCount} of ${shifts}` },
  ];
}

function StepsCard({ payRun, isRunning }: { payRun: PayRun; isRunning: boolean }) {
  const colors = useColors();
  const currentIndex = PAY_RUN_STEPS.findIndex((step) => step === payRun.status);
  return (
    <Card>
      <AppText variant="heading" aria-live="polite">
        Step {currentIndex + 1} of {PAY_RUN_STEPS.length}
      </AppText>
      <ProgressSteps
        label="Pay run progress"
        completedCount={currentIndex}
        totalCount={PAY_RUN_STEPS.length}
      />
      {listStepRows(payRun).map((row, index) =>
        index < currentIndex ? (
          <DetailRow key={row.title} {...row} icon={Check} tone="success" />
        ) : (
          <DetailRow
            key={row.title}
            {...row}
            tone={index === currentIndex ? 'brand' : 'neutral'}
            trailing={
              index === currentIndex &&
              isRunning && <ActivityIndicator aria-label="Working" color={colors.brandText} />
            }
          />
        ),
      )}
    </Card>
  );
}

/** The screen of an unfinished run. */
export function PayRunProgress({ payRun, header }: { payRun: PayRun; header: ReactElement }) {
  const resumeMutation = useRunPayRun();
  const isInterrupted = payRun.leaseExpiresAt <= useNow(LEASE_CHECK_INTERVAL_MS);
  return (
    <Screen
      header={header}
      footer={
        isInterrupted && (
          <Button
            label="Resume pay run"
            offlineLabel="Can’t resume offline"
            isLoading={resumeMutation.isPending}
            onPress={() => resumeMutation.mutate({ payRunId: payRun.id, weekStart: payRun.weekStart })}
          />
        )
      }
    >
      <ScrollContent>
        {isInterrupted && (
          <Notice
            tone="warning"
            icon={CirclePause}
            title="This run was interrupted"
            description="Resume it to carry on where it stopped. No shift is paid twice."
          />
        )}
        <ErrorNotice message={resumeMutation.errorMessage} />
        <StepsCard payRun={payRun} isRunning={!isInterrupted} />
        {!isInterrupted && (
          <AppText variant="caption" color="textMuted" className="text-center">
            The run carries on if you leave this screen.
          </AppText>
        )}
      </ScrollContent>
    </Screen>
  );
}
