import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { formatPence } from '../../../domain/core/money';
import { formatCount, preventLineBreaks } from '../../../domain/core/text/format-text';
import type { PayRunPreview } from '../../../domain/pay/contracts';
import { formatWeek } from '../../../domain/pay/pay-weeks';
import { usePayRun, useRunPayRun } from '../../../hooks/pay/use-pay-runs';
import { getRefusalReason } from '../../../lib/callable-client';
import { ConfirmDialog } from '../../shared/overlays/ConfirmDialog';

const CURRENT_WEEK_WARNING = 'Shifts approved from now on will need another run. ';

interface StartPayRunDialogProps {
  weekStart: string;
  isCurrentWeek: boolean;
  preview: PayRunPreview;
  /** Called when the server refuses, because `preview` is no longer what is payable. */
  onPreviewStale: () => void;
  onCancel: () => void;
}

/** Opens the run's screen as soon as its document exists, while the request is still working. */
export function StartPayRunDialog({
  weekStart,
  isCurrentWeek,
  preview,
  onPreviewStale,
  onCancel,
}: StartPayRunDialogProps) {
  const [payRunId] = useState(randomUUID);
  const runPayRun = useRunPayRun();
  const hasStarted = Boolean(usePayRun(payRunId).data);
  useEffect(() => {
    if (hasStarted) router.replace(`/staff/pay-run/${payRunId}`);
  }, [hasStarted, payRunId]);

  const { statementTotals, invoiceTotals, previewHash } = preview;
  function startPayRun() {
    runPayRun.mutate(
      { payRunId, weekStart, previewHash },
      {
        onError(error) {
          if (getRefusalReason(error) === 'pay_run_changed') onPreviewStale();
        },
      },
    );
  }

  const statements = `${preventLineBreaks(formatCount(statementTotals.documentCount, 'statement'))} for ${formatPence(statementTotals.totalPence)}`;
  const invoices = `${preventLineBreaks(formatCount(invoiceTotals.documentCount, 'invoice'))} for ${formatPence(invoiceTotals.totalPence)}`;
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
      onConfirm={startPayRun}
      onCancel={onCancel}
    />
  );
}
