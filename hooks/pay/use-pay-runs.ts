import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import {
  confirmPayrollContract,
  exportPayrollContract,
  previewPayRunContract,
  recordDirectPaymentContract,
  recordPayrollSharedContract,
  runPayRunContract,
} from '../../domain/pay/contracts';
import type { Invoice } from '../../domain/pay/invoice';
import type { PayStatement } from '../../domain/pay/pay-statement';
import { invokeCallable } from '../../lib/callable-client';
import { useGateways } from '../../lib/gateways/context';
import {
  buildBankChangeStatementsQuery,
  buildPayRunInvoicesQuery,
  buildPayRunsQuery,
  buildPayRunStatementsQuery,
} from '../../lib/queries/pay';
import { useAction, useCallable } from '../core/use-callable';
import { useLiveDocument } from '../core/use-live-document';
import { useLiveQuery, usePagedQuery } from '../core/use-live-query';

const MAX_BANK_CHANGE_COUNT = 100;

export type PayDocumentKind = 'statements' | 'invoices';

export function usePayRuns() {
  const { db } = useGateways();
  return usePagedQuery(['payRuns'], (limitCount) => buildPayRunsQuery(db, limitCount));
}

export function usePayRun(payRunId: string | null) {
  return useLiveDocument('payRuns', payRunId);
}

export function usePayRunDocuments(payRunId: string, kind: PayDocumentKind) {
  const { db } = useGateways();
  return usePagedQuery<PayStatement | Invoice>(['payRunDocuments', payRunId, kind], (limitCount) =>
    kind === 'statements'
      ? buildPayRunStatementsQuery(db, payRunId, limitCount)
      : buildPayRunInvoicesQuery(db, payRunId, limitCount),
  );
}

export function useBankChangeStatements(payRunId: string) {
  const { db } = useGateways();
  return useLiveQuery(
    ['bankChangeStatements', payRunId],
    buildBankChangeStatementsQuery(db, payRunId, MAX_BANK_CHANGE_COUNT),
  );
}

/** The preview is fetched whenever the screen regains focus, because staff leave it to resolve waiting shifts. */
export function usePayRunPreview(weekStart: string) {
  const { functions } = useGateways();
  return useQuery({
    queryKey: ['payRunPreview', weekStart],
    queryFn: () => invokeCallable(functions, previewPayRunContract, { weekStart }),
    enabled: useIsFocused(),
    gcTime: 0,
  });
}

export function useRunPayRun() {
  return useCallable(runPayRunContract, { errorDisplay: 'inline' });
}

export function useExportPayroll() {
  const { functions, sharing } = useGateways();
  async function sharePayroll(payRunId: string): Promise<void> {
    const file = await invokeCallable(functions, exportPayrollContract, { payRunId });
    await sharing.shareFile({ ...file, mimeType: 'text/csv' });
    await invokeCallable(functions, recordPayrollSharedContract, { payRunId });
  }
  return useAction(sharePayroll, { successMessage: 'Payroll file exported' });
}

export function useRecordDirectPayment() {
  return useCallable(recordDirectPaymentContract, {
    successMessage: 'Marked as paid',
    errorDisplay: 'inline',
  });
}

export function useConfirmPayroll() {
  return useCallable(confirmPayrollContract, { successMessage: 'Payment confirmed', errorDisplay: 'inline' });
}
