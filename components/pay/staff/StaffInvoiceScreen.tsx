import { router, useLocalSearchParams } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';

import { reversePaymentSchema } from '../../../domain/pay/contracts';
import { useInvoice, useReversePayment } from '../../../hooks/pay/use-invoices';
import { Button } from '../../shared/controls/Button';
import { ReasonSheet } from '../../shared/overlays/ReasonSheet';
import { DocumentState } from '../../shared/states/DocumentState';
import { InvoiceDocument } from '../invoices/InvoiceDocument';
import { BankTransferSheet } from './BankTransferSheet';

interface ReversalSheetProps {
  invoiceId: string;
  paidAt: number;
  onClose: () => void;
}

function ReversalSheet({ invoiceId, paidAt, onClose }: ReversalSheetProps) {
  const reversePayment = useReversePayment();
  return (
    <ReasonSheet
      title="Payment reversed?"
      description="Use this when the bank has taken the money back. The invoice becomes payable again, and the client sees your reason."
      reasonField={reversePaymentSchema.shape.reason}
      placeholder="For example, the bank recalled the payment"
      submitLabel="Mark as failed"
      offlineLabel="Can’t save offline"
      isSubmitting={reversePayment.isPending}
      errorMessage={reversePayment.errorMessage}
      onSubmit={(reason) => reversePayment.mutate({ invoiceId, paidAt, reason }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

export function StaffInvoiceScreen() {
  const { invoiceId } = useLocalSearchParams<{ invoiceId: string }>();
  const invoiceQuery = useInvoice(invoiceId);
  const [isRecordingTransfer, setIsRecordingTransfer] = useState(false);
  const [paidAtToReverse, setPaidAtToReverse] = useState<number | null>(null);
  const invoice = invoiceQuery.data;
  if (!invoice) return <DocumentState title="Invoice" documentQuery={invoiceQuery} />;
  const footer =
    invoice.status === 'paid' ? (
      invoice.paidAt !== null && (
        <Button
          label="Record a reversal"
          variant="secondary"
          icon={Undo2}
          offlineLabel="Can’t record offline"
          onPress={() => setPaidAtToReverse(invoice.paidAt)}
        />
      )
    ) : (
      <Button
        label="Record a bank transfer"
        icon={Landmark}
        offlineLabel="Can’t record offline"
        onPress={() => setIsRecordingTransfer(true)}
      />
    );
  return (
    <>
      <InvoiceDocument
        invoice={invoice}
        footer={footer}
        onOpenShift={(shiftId) => router.navigate(`/staff/dispute/${shiftId}`)}
      />
      {isRecordingTransfer && (
        <BankTransferSheet invoice={invoice} onClose={() => setIsRecordingTransfer(false)} />
      )}
      {paidAtToReverse !== null && (
        <ReversalSheet
          invoiceId={invoiceId}
          paidAt={paidAtToReverse}
          onClose={() => setPaidAtToReverse(null)}
        />
      )}
    </>
  );
}
