import { approveTimesheetContract, rateShiftContract } from '../domain/callables/shifts';
import { MAX_BADGE_COUNT } from '../domain/limits';
import type { Shift, ShiftStatus } from '../domain/models/shift';
import { getCurrentShiftsStart } from '../domain/shift-periods';
import { useGateways } from '../lib/gateways/context';
import { buildHiredChefShiftsQuery, buildTimesheetsQuery } from '../lib/queries/shifts';
import { useCallable } from './use-callable';
import { useLiveDocument } from './use-live-document';
import { useLiveQuery, usePagedQuery } from './use-live-query';
import { useToday } from './use-now';
import { useUser } from './use-session';

const FILTER_STATUSES = {
  pending: ['clocked_out'],
  disputed: ['disputed'],
  approved: ['approved', 'paid'],
} satisfies Record<string, ShiftStatus[]>;

export type TimesheetFilter = keyof typeof FILTER_STATUSES;

export function useTimesheets(filter: TimesheetFilter) {
  const { db } = useGateways();
  const clientId = useUser().id;
  return usePagedQuery(['timesheets', clientId, filter], (limitCount) =>
    buildTimesheetsQuery(db, clientId, FILTER_STATUSES[filter], limitCount),
  );
}

/** Returns how many timesheets wait for the signed-in client's approval, up to the badge's limit. */
export function useTimesheetCount(): number {
  const { db } = useGateways();
  const clientId = useUser().id;
  const query = buildTimesheetsQuery(db, clientId, FILTER_STATUSES.pending, MAX_BADGE_COUNT + 1);
  return useLiveQuery(['timesheetCount', clientId], query).data?.length ?? 0;
}

/** Returns a hired chef's shifts around today, on one of the signed-in client's bookings. */
export function useHiredChefShifts(bookingId: string, chefId: string) {
  const { db } = useGateways();
  const clientId = useUser().id;
  return useLiveQuery(
    ['hiredChefShifts', bookingId, chefId],
    buildHiredChefShiftsQuery(db, { clientId, bookingId, chefId }, getCurrentShiftsStart(useToday())),
  );
}

export function useApproveTimesheet() {
  return useCallable(approveTimesheetContract, { successMessage: 'Timesheet approved' });
}

export function useRateShift() {
  return useCallable(rateShiftContract, { successMessage: 'Thanks for your rating', errorDisplay: 'inline' });
}

export function useShiftRating({ id, isRated }: Shift) {
  return useLiveDocument('ratings', isRated ? id : null).data;
}
