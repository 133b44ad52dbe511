import {
  completeDeletionContract,
  requestDeletionContract,
  withdrawDeletionContract,
} from '../../domain/accounts/contracts';
import type { User } from '../../domain/accounts/user';
import { MAX_BADGE_COUNT } from '../../domain/core/limits';
import type { Application } from '../../domain/hiring/application';
import type { PayAdjustment } from '../../domain/pay/adjustment';
import type { Invoice } from '../../domain/pay/invoice';
import type { PayStatement } from '../../domain/pay/pay-statement';
import type { Shift } from '../../domain/shifts/shift';
import { useGateways } from '../../lib/gateways/context';
import {
  buildDeletionRequestsQuery,
  buildOutstandingChefShiftsQuery,
  buildOutstandingClientShiftsQuery,
  buildOutstandingInvoicesQuery,
  buildOutstandingStatementsQuery,
  buildUnadjustedChefShiftsQuery,
  buildUnadjustedClientShiftsQuery,
} from '../../lib/queries/accounts';
import { mergeLiveData } from '../core/merge-live-data';
import { useCallable } from '../core/use-callable';
import type { LiveData } from '../core/use-live-data';
import { useLiveDocument } from '../core/use-live-document';
import { useLiveQuery, usePagedQuery } from '../core/use-live-query';
import { useUnstartedPermanentHires } from '../hiring/use-permanent-hires';
import { useOpenAdjustments } from '../pay/use-adjustments';

const COUNT_LIMIT = MAX_BADGE_COUNT + 1;

export interface OutstandingItems {
  shifts: Shift[];
  statements: PayStatement[];
  invoices: Invoice[];
  adjustments: PayAdjustment[];
  permanentHires: Application[];
  totalCount: number;
}

/** Returns the users who have asked for deletion, oldest request first. */
export function useDeletionRequests() {
  const { db } = useGateways();
  return usePagedQuery(['deletionRequests'], (limitCount) => buildDeletionRequestsQuery(db, limitCount));
}

export function useDeletionRequestCount(): number {
  const { db } = useGateways();
  return (
    useLiveQuery(['deletionRequestCount'], buildDeletionRequestsQuery(db, COUNT_LIMIT)).data?.length ?? 0
  );
}

/** Returns the chef's or business's name, or the email address while there is no profile. */
export function useAccountName({ id, role, email }: User): string {
  const profile = useLiveDocument('chefProfiles', role === 'chef' ? id : null).data;
  const client = useLiveDocument('clients', role === 'client' ? id : null).data;
  return profile?.fullName ?? client?.businessName ?? email;
}

/** Returns the unpaid shifts, then the paid ones that wait for an adjustment. */
function useOutstandingShifts(userId: string, isChef: boolean): LiveData<Shift[]> {
  const { db } = useGateways();
  const buildUnpaidQuery = isChef ? buildOutstandingChefShiftsQuery : buildOutstandingClientShiftsQuery;
  const buildUnadjustedQuery = isChef ? buildUnadjustedChefShiftsQuery : buildUnadjustedClientShiftsQuery;
  return mergeLiveData(
    useLiveQuery(['outstandingShifts', userId], buildUnpaidQuery(db, userId, COUNT_LIMIT)),
    useLiveQuery(['unadjustedShifts', userId], buildUnadjustedQuery(db, userId, COUNT_LIMIT)),
    (unpaidShifts, unadjustedShifts) => [...unpaidShifts, ...unadjustedShifts],
  );
}

/** Returns the first ten of each kind of document that blocks the deletion of a chef or client. */
export function useOutstandingItems({ id, role }: User): LiveData<OutstandingItems> {
  const { db } = useGateways();
  const isChef = role === 'chef';
  const shifts = useOutstandingShifts(id, isChef);
  const statements = useLiveQuery(
    ['outstandingStatements', id],
    isChef ? buildOutstandingStatementsQuery(db, id, COUNT_LIMIT) : null,
  );
  const invoices = useLiveQuery(
    ['outstandingInvoices', id],
    isChef ? null : buildOutstandingInvoicesQuery(db, id, COUNT_LIMIT),
  );
  const adjustments = useOpenAdjustments(id);
  const documents: LiveData<unknown[]> = isChef ? statements : invoices;
  const payRecords = mergeLiveData(documents, adjustments, (first, second) => [...first, ...second]);
  const hires = useUnstartedPermanentHires({ id, role }, COUNT_LIMIT);
  const work = mergeLiveData(shifts, hires, (outstandingShifts, permanentHires) => ({
    outstandingShifts,
    permanentHires,
  }));
  return mergeLiveData(work, payRecords, ({ outstandingShifts, permanentHires }, outstandingPayRecords) => ({
    permanentHires,
    shifts: outstandingShifts,
    statements: statements.data ?? [],
    invoices: invoices.data ?? [],
    adjustments: adjustments.data ?? [],
    totalCount: outstandingShifts.length + permanentHires.length + outstandingPayRecords.length,
  }));
}

export function useRequestDeletion() {
  return useCallable(requestDeletionContract, { successMessage: 'Request sent', errorDisplay: 'inline' });
}

export function useWithdrawDeletion() {
  return useCallable(withdrawDeletionContract, { successMessage: 'Request withdrawn' });
}

export function useCompleteDeletion() {
  return useCallable(completeDeletionContract, { successMessage: 'Account deleted', errorDisplay: 'inline' });
}
