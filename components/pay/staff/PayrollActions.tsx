import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { formatCount } from '../../../domain/core/text/format-text';
import { isPayrollShared, type PayRun } from '../../../domain/pay/pay-run';
import { useConfirmPayroll, useExportPayroll } from '../../../hooks/pay/use-pay-runs';
import { Button } from '../../shared/controls/Button';
import { ConfirmDialog } from '../../shared/overlays/ConfirmDialog';

function ConfirmPayrollDialog({ payRun, onClose }: { payRun: PayRun; onClose: () => void }) {
  const confirmPayroll = useConfirmPayroll();
  const exportedCount = payRun.statementTotals.documentCount - (payRun.omittedStatementIds?.length ?? 0);
  return (
    <ConfirmDialog
      title="Has the money been sent?"
      message={`We’ll mark ${formatCount(exportedCount, 'statement')} as paid and tell the chefs. The payroll file can’t be exported after this.`}
      confirmLabel="Yes, mark as paid"
      offlineLabel="Can’t confirm offline"
      isLoading={confirmPayroll.isPending}
      errorMessage={confirmPayroll.errorMessage}
      onConfirm={() => confirmPayroll.mutate({ payRunId: payRun.id }, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}

/** The footer of a run that is `issued` or `exported`. */
export function PayrollActions({ payRun }: { payRun: PayRun }) {
  const exportPayroll = useExportPayroll();
  const [isConfirming, setIsConfirming] = useState(false);
  const isExported = isPayrollShared(payRun);
  return (
    <>
      {isExported && (
        <Button
          label="Confirm payment"
          offlineLabel="Can’t confirm offline"
          onPress={() => setIsConfirming(true)}
        />
      )}
      <Button
        label={isExported ? 'Export again' : 'Export payroll file'}
        variant={isExported ? 'secondary' : 'primary'}
        icon={Share}
        offlineLabel="Can’t export offline"
        isLoading={exportPayroll.isPending}
        onPress={() => exportPayroll.mutate(payRun.id)}
      />
      {isConfirming && <ConfirmPayrollDialog payRun={payRun} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
