import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ComponentProps } from 'react';

import { formatPence } from '../../../domain/core/money';
import { getSupportThreadId } from '../../../domain/messages/thread';
import { listTransferRows } from '../../../domain/pay/format-pay';
import { formatInvoiceNumber, type Invoice } from '../../../domain/pay/invoice';
import { usePayInvoice } from '../../../hooks/pay/use-invoices';
import { useAnnouncement } from '../../../hooks/ui/use-announcement';
import { useGateways } from '../../../lib/gateways/context';
import { AppText } from '../../shared/AppText';
import { Button } from '../../shared/controls/Button';
import { callNumber } from '../../shared/controls/call-number';
import { Sheet } from '../../shared/overlays/Sheet';
import { EmptyState } from '../../shared/states/EmptyState';
import { ErrorNotice } from '../../shared/states/Notice';
import { TransferDetails } from './TransferDetails';

const FAILURES = {
  declined: {
    icon: CreditCard,
    title: 'Your card was declined',
    description: 'You haven’t been charged. Try again, or use another card.',
  },
  error: {
    icon: CircleAlert,
    title: 'The payment failed',
    description: 'The card provider had a problem, so this invoice is still unpaid.',
  },
};

interface PaymentSheetProps {
  invoice: Invoice;
  onClose: () => void;
}

function PaymentResult(resultProps: ComponentProps<typeof EmptyState>) {
  useAnnouncement(resultProps.title);
  return <EmptyState {...resultProps} />;
}

/** For an invoice in stored format 1, which has no `transferAccount`. */
function ContactTeamStep({ invoice, onClose }: PaymentSheetProps) {
  const { supportPhone } = useGateways();
  function callSupport() {
    onClose();
    callNumber(supportPhone);
  }
  function openSupportThread() {
    onClose();
    router.navigate(`/thread/${getSupportThreadId(invoice.clientId)}`);
  }
  return (
    <PaymentResult
      icon={Landmark}
      tone="info"
      title="We can’t take cards yet"
      description={`Our team will help you pay by bank transfer. Quote ${formatInvoiceNumber(invoice)}.`}
    >
      <Button label="Message the team" icon={MessageCircle} onPress={openSupportThread} />
      <Button label={`Call ${supportPhone}`} icon={Phone} variant="secondary" onPress={callSupport} />
    </PaymentResult>
  );
}

function BankTransferStep({ invoice, onClose }: PaymentSheetProps) {
  const amountRow = { label: 'Amount', value: formatPence(invoice.totalPence) };
  return (
    <>
      <AppText color="textSecondary">
        Send a bank transfer with this reference. We’ll mark the invoice as paid when it arrives.
      </AppText>
      <TransferDetails rows={[...listTransferRows(invoice), amountRow]} />
      <Button label="Done" onPress={onClose} />
    </>
  );
}

function PaymentStep({ invoice, onClose }: PaymentSheetProps) {
  const { CardForm } = useGateways();
  const paymentMutation = usePayInvoice();
  const outcome = invoice.status === 'paid' ? 'paid' : paymentMutation.data?.outcome;
  if (outcome === 'paid') {
    return (
      <PaymentResult
        icon={CircleCheck}
        tone="success"
        title={`${formatPence(invoice.totalPence)} paid`}
        description="Thank you. There’s nothing more to pay on this invoice."
      >
        <Button label="Done" onPress={onClose} />
      </PaymentResult>
    );
  }
  if (!CardForm || outcome === 'not_configured') {
    const Step = invoice.transferAccount ? BankTransferStep : ContactTeamStep;
    return <Step invoice={invoice} onClose={onClose} />;
  }
  if (outcome) {
    return (
      <PaymentResult {...FAILURES[outcome]} tone="danger">
        <Button label="Try again" offlineLabel="Can’t pay offline" onPress={paymentMutation.reset} />
      </PaymentResult>
    );
  }
  return (
    <>
      <ErrorNotice message={paymentMutation.errorMessage} />
      <CardForm
        invoiceId={invoice.id}
        totalPence={invoice.totalPence}
        isPaying={paymentMutation.isPending}
        onSubmit={() => paymentMutation.mutate({ invoiceId: invoice.id })}
      />
    </>
  );
}

export function PaymentSheet({ invoice, onClose }: PaymentSheetProps) {
  return (
    <Sheet title={`Pay ${formatInvoiceNumber(invoice)}`} onClose={onClose}>
      <PaymentStep invoice={invoice} onClose={onClose} />
    </Sheet>
  );
}
