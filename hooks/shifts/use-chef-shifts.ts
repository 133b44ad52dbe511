import { router } from 'expo-router';

import { getDayStart } from '../../domain/core/london-time';
import { getSupportThreadId } from '../../domain/messages/thread';
import { reportRunningLateContract } from '../../domain/shifts/contracts';
import type { Shift } from '../../domain/shifts/shift';
import {
  getCurrentShiftsEnd,
  getCurrentShiftsStart,
  getShiftPeriod,
} from '../../domain/shifts/shift-periods';
import { buildLocalShift, type LocalShift } from '../../lib/clock-queue/local-shift';
import { useGateways } from '../../lib/gateways/context';
import { buildOutstandingStatementsQuery } from '../../lib/queries/accounts';
import {
  buildCurrentShiftsQuery,
  buildFutureShiftsQuery,
  buildPastShiftsQuery,
} from '../../lib/queries/shifts';
import { useUser } from '../auth/use-session';
import { useCallable } from '../core/use-callable';
import type { LiveData } from '../core/use-live-data';
import { useLiveDocument } from '../core/use-live-document';
import { useLiveQuery, usePagedQuery, type PagedData } from '../core/use-live-query';
import { useNow, useToday } from '../core/use-now';
import { useClockQueueContents } from './use-clock-queue';

const MAX_UNPAID_STATEMENT_COUNT = 10;

/** Returns the uncancelled shifts that can be clocked offline. The key has no date, so they outlast days offline. */
export function useCurrentShifts(): LiveData<LocalShift[]> {
  const { db } = useGateways();
  const chefId = useUser().id;
  const queueContents = useClockQueueContents();
  const today = useToday();
  const shifts = useLiveQuery(
    ['currentShifts', chefId],
    buildCurrentShiftsQuery(db, chefId, getCurrentShiftsStart(today), getCurrentShiftsEnd(today)),
    { persistPriority: 'essential' },
  );
  return { ...shifts, data: shifts.data?.map((shift) => buildLocalShift(shift, queueContents)) };
}

/** Returns `queriedShifts` and the current shifts by `endsAt`, or undefined while both are unknown. */
function useWithCurrentShifts(queriedShifts: Shift[] | undefined): LocalShift[] | undefined {
  const queueContents = useClockQueueContents();
  const currentShifts = useCurrentShifts().data;
  if (!queriedShifts && !currentShifts) return undefined;
  const localShifts = (queriedShifts ?? []).map((shift) => buildLocalShift(shift, queueContents));
  const shiftsById = new Map([...localShifts, ...(currentShifts ?? [])].map((shift) => [shift.id, shift]));
  return [...shiftsById.values()].sort((first, second) => first.endsAt - second.endsAt);
}

/** Returns the shifts for Today and Upcoming: the current ones, the later ones and the cancelled ones. */
export function useFutureShifts(): PagedData<LocalShift> {
  const { db } = useGateways();
  const chefId = useUser().id;
  const today = useToday();
  const shifts = usePagedQuery(['futureShifts', chefId], (limitCount) =>
    buildFutureShiftsQuery(db, chefId, getDayStart(today), limitCount),
  );
  // `useCurrentShifts` runs on every tab, so its stored copy is newer and decides which shifts are uncancelled.
  const reliableShifts = shifts.data?.filter(
    ({ status, endsAt }) => shifts.isSynced || status === 'cancelled' || endsAt >= getCurrentShiftsEnd(today),
  );
  return { ...shifts, data: useWithCurrentShifts(reliableShifts) };
}

/** Includes shifts that were current when last synced, so that one worked offline stays listed after midnight. */
export function usePastShifts(): PagedData<LocalShift> {
  const { db } = useGateways();
  const chefId = useUser().id;
  const now = useNow();
  const dayStart = getDayStart(useToday());
  const shifts = usePagedQuery(['pastShifts', chefId], (limitCount) =>
    buildPastShiftsQuery(db, chefId, dayStart, limitCount),
  );
  const pastShifts = (useWithCurrentShifts(shifts.data) ?? [])
    .filter((shift) => getShiftPeriod(shift, now) === 'past')
    .reverse();
  return { ...shifts, data: shifts.data || pastShifts.length > 0 ? pastShifts : undefined };
}

/** Prefers the copy among the current shifts, which is on the phone even if this screen was never opened. */
export function useChefShift(shiftId: string): LiveData<LocalShift | null> {
  const queueContents = useClockQueueContents();
  const currentShift = useCurrentShifts().data?.find(({ id }) => id === shiftId);
  const document = useLiveDocument('shifts', shiftId);
  return {
    ...document,
    data: currentShift ?? (document.data && buildLocalShift(document.data, queueContents)),
  };
}

/** Returns true from when a pay run claims the chef's `shift` until its statement is known to be paid. */
export function useIsInPayRun({ status, payRunId, statementId, chefId }: Shift): boolean {
  const { db } = useGateways();
  const unpaidStatements = useLiveQuery(
    ['unpaidStatements', chefId],
    status === 'paid' ? buildOutstandingStatementsQuery(db, chefId, MAX_UNPAID_STATEMENT_COUNT) : null,
  ).data;
  if (status !== 'paid') return payRunId !== null;
  return unpaidStatements?.some(({ id }) => id === statementId) ?? true;
}

export function useReportRunningLate() {
  return useCallable(reportRunningLateContract, {
    successMessage: 'We’ve told the venue',
    errorDisplay: 'inline',
  });
}

/** Returns a function that opens the user's support thread with a shift attached. */
export function useReportProblem(): (shiftId: string) => void {
  const threadId = getSupportThreadId(useUser().id);
  return (shiftId) => router.navigate(`/thread/${threadId}?shiftId=${shiftId}`);
}
