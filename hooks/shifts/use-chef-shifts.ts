import { router } from 'expo-router';

import { getDayStart } from '../../domain/core/london-time';
import { getSupportThreadId } from '../../domain/messages/thread';
import { getCurrentShiftsStart, getShiftPeriod } from '../../domain/shifts/shift-periods';
import { buildLocalShift, type LocalShift } from '../../lib/clock-queue/local-shift';
import { useGateways } from '../../lib/gateways/context';
import { buildCurrentShiftsQuery, buildPastShiftsQuery } from '../../lib/queries/shifts';
import { useUser } from '../auth/use-session';
import type { LiveData } from '../core/use-live-data';
import { useLiveDocument } from '../core/use-live-document';
import { useLiveQuery, usePagedQuery, type PagedData } from '../core/use-live-query';
import { useNow, useToday } from '../core/use-now';
import { useClockQueueContents } from './use-clock-queue';

/** Returns yesterday's, today's and upcoming shifts. The key has no date, so they outlast days offline. */
export function useCurrentShifts(): LiveData<LocalShift[]> {
  const { db } = useGateways();
  const chefId = useUser().id;
  const queueContents = useClockQueueContents();
  const shifts = useLiveQuery(
    ['currentShifts', chefId],
    buildCurrentShiftsQuery(db, chefId, getCurrentShiftsStart(useToday())),
    { persistPriority: 'essential' },
  );
  return { ...shifts, data: shifts.data?.map((shift) => buildLocalShift(shift, queueContents)) };
}

/** Includes shifts that were current when last synced, so that one worked offline does not vanish at midnight. */
export function usePastShifts(): PagedData<LocalShift> {
  const { db } = useGateways();
  const chefId = useUser().id;
  const now = useNow();
  const dayStart = getDayStart(useToday());
  const queueContents = useClockQueueContents();
  const currentShifts = useCurrentShifts().data ?? [];
  const shifts = usePagedQuery(['pastShifts', chefId], (limitCount) =>
    buildPastShiftsQuery(db, chefId, dayStart, limitCount),
  );
  const queriedShifts = (shifts.data ?? []).map((shift) => buildLocalShift(shift, queueContents));
  const shiftsById = new Map([...queriedShifts, ...currentShifts].map((shift) => [shift.id, shift]));
  const pastShifts = [...shiftsById.values()]
    .filter((shift) => getShiftPeriod(shift, now) === 'past')
    .sort((first, second) => second.endsAt - first.endsAt);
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

/** Returns a function that opens the user's support thread with a shift attached. */
export function useReportProblem(): (shiftId: string) => void {
  const threadId = getSupportThreadId(useUser().id);
  return (shiftId) => router.navigate(`/thread/${threadId}?shiftId=${shiftId}`);
}
