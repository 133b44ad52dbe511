import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { HOUR_MS, MINUTE_MS } from '../../domain/core/durations';
import { MAX_BADGE_COUNT } from '../../domain/core/limits';
import { correctShiftContract, listClockEventsContract } from '../../domain/shifts/contracts';
import type { Shift } from '../../domain/shifts/shift';
import { invokeCallable } from '../../lib/callable-client';
import { useGateways } from '../../lib/gateways/context';
import {
  buildAwaitingAdjustmentQuery,
  buildClosedShiftsQuery,
  buildDisputesQuery,
  buildOverdueTimesheetsQuery,
  type ClosedShiftStatus,
} from '../../lib/queries/shifts';
import { useCallable } from '../core/use-callable';
import { useLiveQuery, usePagedQuery } from '../core/use-live-query';
import { useNow } from '../core/use-now';
import { concatenatePages } from './concatenate-pages';

const OVERDUE_AFTER_MS = 48 * HOUR_MS;
const CUTOFF_STEP_MS = 15 * MINUTE_MS;

/** Rounded down, so that the query changes four times an hour and not every minute. */
function useOverdueCutoff(): number {
  return Math.floor(useNow() / CUTOFF_STEP_MS) * CUTOFF_STEP_MS - OVERDUE_AFTER_MS;
}

/** Returns the shifts that await an adjustment, and then the disputed ones. */
export function useDisputes() {
  const { db } = useGateways();
  return concatenatePages(
    usePagedQuery(['awaitingAdjustment'], (limitCount) => buildAwaitingAdjustmentQuery(db, limitCount)),
    usePagedQuery(['disputes'], (limitCount) => buildDisputesQuery(db, limitCount)),
  );
}

export function useOverdueTimesheets() {
  const { db } = useGateways();
  const cutoff = useOverdueCutoff();
  return usePagedQuery(['overdueTimesheets'], (limitCount) =>
    buildOverdueTimesheetsQuery(db, cutoff, limitCount),
  );
}

/** Returns the shifts with `status` that no pay run has claimed, from `maxDate` backwards. */
export function useClosedShifts(status: ClosedShiftStatus, maxDate: string) {
  const { db } = useGateways();
  return usePagedQuery(['closedShifts', status, maxDate], (limitCount) =>
    buildClosedShiftsQuery(db, status, maxDate, limitCount),
  );
}

/** Returns the number of shifts under Open and Overdue. Each query stops at the badge's limit. */
export function useDisputeCount(): number {
  const { db } = useGateways();
  const limitCount = MAX_BADGE_COUNT + 1;
  const disputes = useLiveQuery(['disputeCount'], buildDisputesQuery(db, limitCount));
  const awaitingShifts = useLiveQuery(
    ['awaitingAdjustmentCount'],
    buildAwaitingAdjustmentQuery(db, limitCount),
  );
  const overdueTimesheets = useLiveQuery(
    ['overdueTimesheetCount'],
    buildOverdueTimesheetsQuery(db, useOverdueCutoff(), limitCount),
  );
  return [disputes, awaitingShifts, overdueTimesheets].flatMap(({ data }) => data ?? []).length;
}

/** Fetches the shift's clock events, and again whenever a clocked time changes. */
export function useClockLog({ id, clockInAt, clockOutAt }: Shift) {
  const { functions } = useGateways();
  return useQuery({
    queryKey: ['clockLog', id, clockInAt, clockOutAt],
    queryFn: () => invokeCallable(functions, listClockEventsContract, { shiftId: id }),
    placeholderData: keepPreviousData,
  });
}

export function useCorrectShift() {
  return useCallable(correctShiftContract, { successMessage: 'Dispute resolved' });
}
