import { MAX_BADGE_COUNT } from '../../domain/core/limits';
import { approveTimesheetContract, rateShiftContract } from '../../domain/shifts/contracts';
import type { Shift, ShiftStatus } from '../../domain/shifts/shift';
import { getCurrentShiftsStart } from '../../domain/shifts/shift-periods';
import { useGateways } from '../../lib/gateways/context';
import { buildHiredChefShiftsQuery, buildTimesheetsQuery } from '../../lib/queries/shifts';
import { useUser } from '../auth/use-session';
import { useCallable } from '../core/use-callable';
import { useLiveDocument } from '../core/use-live-document';
import { useLiveQuery, usePagedQuery } from '../core/use-live-query';
import { useToday } from '../core/use-now';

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
