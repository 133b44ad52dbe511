import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { MAX_BADGE_COUNT } from '../../domain/core/limits';
import {
  payInvoiceContract,
  recordBankTransferContract,
  reversePaymentContract,
  sumUnpaidInvoicesContract,
} from '../../domain/pay/contracts';
import type { Invoice } from '../../domain/pay/invoice';
import { invokeCallable } from '../../lib/callable-client';
import { useGateways } from '../../lib/gateways/context';
import {
  buildClientInvoicesQuery,
  buildClientUnpaidInvoicesQuery,
  buildPaidInvoicesQuery,
  buildUnpaidInvoicesQuery,
} from '../../lib/queries/pay';
import { useUser } from '../auth/use-session';
import { useCallable } from '../core/use-callable';
import { useLiveDocument } from '../core/use-live-document';
import { useLiveQuery, usePagedQuery } from '../core/use-live-query';

/** This limit covers nearly four years of weekly invoices. */
const MAX_UNPAID_INVOICE_COUNT = 200;

export type InvoiceFilter = 'unpaid' | 'paid';

export function useInvoice(invoiceId: string) {
  return useLiveDocument('invoices', invoiceId);
}

export function useClientInvoices() {
  const { db } = useGateways();
  const clientId = useUser().id;
  return usePagedQuery(['invoices', clientId], (limitCount) =>
    buildClientInvoicesQuery(db, clientId, limitCount),
  );
}

/** Returns the signed-in client's unpaid invoices, newest first. */
export function useUnpaidInvoices(limitCount = MAX_UNPAID_INVOICE_COUNT) {
  const { db } = useGateways();
  const clientId = useUser().id;
  return useLiveQuery(
    ['unpaidInvoices', clientId, limitCount],
    buildClientUnpaidInvoicesQuery(db, clientId, limitCount),
  );
}

export function useUnpaidInvoiceCount(): number {
  return useUnpaidInvoices(MAX_BADGE_COUNT + 1).data?.length ?? 0;
}

/** Returns every client's invoices, for staff. */
export function useAllInvoices(filter: InvoiceFilter, pageSize?: number) {
  const { db } = useGateways();
  return usePagedQuery(
    ['allInvoices', filter, pageSize],
    (limitCount) =>
      filter === 'paid' ? buildPaidInvoicesQuery(db, limitCount) : buildUnpaidInvoicesQuery(db, limitCount),
    { pageSize },
  );
}

export function useAllUnpaidInvoiceCount(): number {
  return useAllInvoices('unpaid', MAX_BADGE_COUNT + 1).data?.length ?? 0;
}

/** Returns the total of every unpaid invoice. A sum has no listener, so it is fetched when `listedInvoices` changes. */
export function useUnpaidInvoiceTotals(listedInvoices: Invoice[]) {
  const { functions } = useGateways();
  return useQuery({
    queryKey: ['unpaidInvoiceTotals', listedInvoices.map(({ id }) => id)],
    queryFn: () => invokeCallable(functions, sumUnpaidInvoicesContract, {}),
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 0,
  });
}

export function usePayInvoice() {
  return useCallable(payInvoiceContract, { errorDisplay: 'inline' });
}

export function useRecordBankTransfer() {
  return useCallable(recordBankTransferContract, {
    successMessage: 'Transfer recorded',
    errorDisplay: 'inline',
  });
}

export function useReversePayment() {
  return useCallable(reversePaymentContract, {
    successMessage: 'Payment marked as failed',
    errorDisplay: 'inline',
  });
}
