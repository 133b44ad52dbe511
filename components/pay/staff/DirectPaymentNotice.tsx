import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import { formatPence } from '../../../domain/core/money';
import { canPayDirectly } from '../../../domain/pay/pay-run';
import type { PayStatement } from '../../../domain/pay/pay-statement';
import { usePayRun, useRecordDirectPayment } from '../../../hooks/pay/use-pay-runs';
import { Button } from '../../shared/controls/Button';
import { ConfirmDialog } from '../../shared/overlays/ConfirmDialog';
import { Notice } from '../../shared/states/Notice';

function DirectPaymentDialog({ statement, onClose }: { statement: PayStatement; onClose: () => void }) {
  const paymentMutation = useRecordDirectPayment();
  return (
    <ConfirmDialog
      title="Has the money been sent?"
      message={`This records that you paid ${statement.chefFullName}’s statement of ${formatPence(statement.totalPence)} before tax. It can’t be undone.`}
      confirmLabel="Yes, mark as paid"
      offlineLabel="Can’t confirm offline"
      isLoading={paymentMutation.isPending}
      errorMessage={paymentMutation.errorMessage}
      onConfirm={() => paymentMutation.mutate({ statementId: statement.id }, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}

/** Renders nothing unless the payroll file left `statement` out and it is unpaid. */
export function DirectPaymentNotice({ statement }: { statement: PayStatement }) {
  const payRun = usePayRun(statement.payRunId).data;
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      {payRun && canPayDirectly(statement, payRun) && (
        <Notice
          tone="danger"
          icon={TriangleAlert}
          title="Not in the payroll file"
          description="We couldn’t read this chef’s bank details. Pay them directly, then record it here."
        >
          <Button label="Mark as paid" variant="secondary" isCompact onPress={() => setIsConfirming(true)} />
        </Notice>
      )}
      {isConfirming && <DirectPaymentDialog statement={statement} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
