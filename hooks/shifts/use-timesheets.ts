import { MAX_BADGE_COUNT } from '../../domain/core/limits';
import {
  approveTimesheetContract,
  approveTimesheetsContract,
  MAX_BULK_APPROVAL_COUNT,
} from '../../domain/shifts/contracts';
import type { Shift } from '../../domain/shifts/shift';
import { useGateways } from '../../lib/gateways/context';
import { buildCancelledTimesheetsQuery, buildTimesheetsQuery } from '../../lib/queries/shifts';
import { useUser } from '../auth/use-session';
import { useCallable } from '../core/use-callable';
import { useLiveDocument } from '../core/use-live-document';
import { useLiveQuery, usePagedQuery } from '../core/use-live-query';
import { useToday } from '../core/use-now';
import { concatenatePages } from './concatenate-pages';

export function useWaitingTimesheets() {
  const { db } = useGateways();
  const clientId = useUser().id;
  return usePagedQuery(
    ['timesheets', clientId, 'pending'],
    (limitCount) => buildTimesheetsQuery(db, clientId, ['clocked_out'], limitCount),
    { pageSize: MAX_BULK_APPROVAL_COUNT },
  );
}

/** Returns the disputed shifts, and then the cancelled ones up to today. Later ones belong to their booking. */
export function useDisputedTimesheets() {
  const { db } = useGateways();
  const clientId = useUser().id;
  const today = useToday();
  return concatenatePages(
    usePagedQuery(['timesheets', clientId, 'disputed'], (limitCount) =>
      buildTimesheetsQuery(db, clientId, ['disputed'], limitCount),
    ),
    usePagedQuery(['timesheets', clientId, 'cancelled'], (limitCount) =>
      buildCancelledTimesheetsQuery(db, clientId, today, limitCount),
    ),
  );
}

export function useApprovedTimesheets() {
  const { db } = useGateways();
  const clientId = useUser().id;
  return usePagedQuery(['timesheets', clientId, 'approved'], (limitCount) =>
    buildTimesheetsQuery(db, clientId, ['approved', 'paid'], limitCount),
  );
}

/** Returns how many timesheets wait for the signed-in client's approval, up to the badge's limit. */
export function useTimesheetCount(): number {
  const { db } = useGateways();
  const clientId = useUser().id;
  const query = buildTimesheetsQuery(db, clientId, ['clocked_out'], MAX_BADGE_COUNT + 1);
  return useLiveQuery(['timesheetCount', clientId], query).data?.length ?? 0;
}

export function useApproveTimesheet() {
  return useCallable(approveTimesheetContract, { successMessage: 'Timesheet approved' });
}

export function useApproveTimesheets() {
  return useCallable(approveTimesheetsContract);
}

export function useShiftRating({ id, isRated }: Shift) {
  return useLiveDocument('ratings', isRated ? id : null).data;
}
