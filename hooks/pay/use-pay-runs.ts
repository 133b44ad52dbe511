import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import {
  confirmPayrollContract,
  exportPayrollContract,
  previewPayRunContract,
  runPayRunContract,
} from '../../domain/pay/contracts';
import { invokeCallable } from '../../lib/callable-client';
import { useGateways } from '../../lib/gateways/context';
import { buildPayRunsQuery, buildPayRunStatementsQuery } from '../../lib/queries/pay';
import { useAction, useCallable } from '../core/use-callable';
import { useLiveDocument } from '../core/use-live-document';
import { usePagedQuery } from '../core/use-live-query';

export function usePayRuns() {
  const { db } = useGateways();
  return usePagedQuery(['payRuns'], (limitCount) => buildPayRunsQuery(db, limitCount));
}

export function usePayRun(payRunId: string | null) {
  return useLiveDocument('payRuns', payRunId);
}

export function usePayRunStatements(payRunId: string) {
  const { db } = useGateways();
  return usePagedQuery(['payRunStatements', payRunId], (limitCount) =>
    buildPayRunStatementsQuery(db, payRunId, limitCount),
  );
}

/** Fetches again whenever the screen regains focus, since staff leave it to resolve waiting shifts. */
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
  }
  return useAction(sharePayroll, { successMessage: 'Payroll file exported' });
}

export function useConfirmPayroll() {
  return useCallable(confirmPayrollContract, { successMessage: 'Payment confirmed', errorDisplay: 'inline' });
}
