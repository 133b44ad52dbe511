import { router, useLocalSearchParams } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';

import { formatPence } from '../../../domain/core/money';
import { useInvoice } from '../../../hooks/pay/use-invoices';
import { useGateways } from '../../../lib/gateways/context';
import { Button } from '../../shared/controls/Button';
import { FooterTotal } from '../../shared/layout/FooterTotal';
import { DocumentState } from '../../shared/states/DocumentState';
import { InvoiceDocument } from './InvoiceDocument';
import { PaymentSheet } from './PaymentSheet';

export function InvoiceScreen() {
  const { invoiceId } = useLocalSearchParams<{ invoiceId: string }>();
  const invoiceQuery = useInvoice(invoiceId);
  const { CardForm } = useGateways();
  const [isPaymentOpen, setIsPaymentOpen] = useState(false);
  const invoice = invoiceQuery.data;
  if (!invoice) return <DocumentState title="Invoice" documentQuery={invoiceQuery} />;
  return (
    <>
      <InvoiceDocument
        invoice={invoice}
        onOpenShift={(shiftId) => router.navigate(`/client/timesheet/${shiftId}`)}
        footer={
          invoice.status !== 'paid' && (
            <FooterTotal label="Amount due" value={formatPence(invoice.totalPence)}>
              <Button
                label="Pay"
                icon={CardForm ? CreditCard : Landmark}
                offlineLabel={CardForm ? 'You’re offline' : undefined}
                onPress={() => setIsPaymentOpen(true)}
              />
            </FooterTotal>
          )
        }
      />
      {isPaymentOpen && <PaymentSheet invoice={invoice} onClose={() => setIsPaymentOpen(false)} />}
    </>
  );
}
