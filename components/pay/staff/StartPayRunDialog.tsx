import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { formatCount, preventLineBreaks } from '../../../domain/core/format-text';
import type { PayRunTotals } from '../../../domain/pay/pay-run';
import { formatWeek } from '../../../domain/pay/pay-weeks';
import { usePayRun, useRunPayRun } from '../../../hooks/pay/use-pay-runs';
import { ConfirmDialog } from '../../shared/overlays/ConfirmDialog';

const CURRENT_WEEK_WARNING = 'Shifts approved from now on will need another run. ';

interface StartPayRunDialogProps {
  weekStart: string;
  isCurrentWeek: boolean;
  totals: PayRunTotals;
  onCancel: () => void;
}

/** Opens the run's screen as soon as its document exists, while the request is still working. */
export function StartPayRunDialog({ weekStart, isCurrentWeek, totals, onCancel }: StartPayRunDialogProps) {
  const [payRunId] = useState(randomUUID);
  const runPayRun = useRunPayRun();
  const hasStarted = Boolean(usePayRun(payRunId).data);
  useEffect(() => {
    if (hasStarted) router.replace(`/staff/pay-run/${payRunId}`);
  }, [hasStarted, payRunId]);

  const statements = preventLineBreaks(formatCount(totals.statementTotals.documentCount, 'statement'));
  const invoices = preventLineBreaks(formatCount(totals.invoiceTotals.documentCount, 'invoice'));
  return (
    <ConfirmDialog
      title={
        isCurrentWeek
          ? 'Run pay before the week is over?'
          : `Run pay for ${preventLineBreaks(formatWeek(weekStart))}?`
      }
      message={`${isCurrentWeek ? CURRENT_WEEK_WARNING : ''}This issues ${statements} and ${invoices}. Their amounts can’t be changed afterwards.`}
      confirmLabel="Start pay run"
      offlineLabel="Can’t run pay offline"
      isLoading={runPayRun.isPending || runPayRun.isSuccess}
      errorMessage={runPayRun.errorMessage}
      onConfirm={() => runPayRun.mutate({ payRunId, weekStart })}
      onCancel={onCancel}
    />
  );
}
