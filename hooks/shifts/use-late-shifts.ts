import { DAY_MS, HOUR_MS } from '../../domain/core/durations';
import { isShiftLate } from '../../domain/shifts/lateness';
import type { Shift } from '../../domain/shifts/shift';
import { useGateways } from '../../lib/gateways/context';
import { buildUnstartedShiftsQuery } from '../../lib/queries/shifts';
import type { LiveData } from '../core/use-live-data';
import { useLiveQuery } from '../core/use-live-query';
import { useNow } from '../core/use-now';

/** Returns, for staff, the late shifts that have not ended, latest start first. */
export function useLateShifts(): LiveData<Shift[]> {
  const { db } = useGateways();
  const now = useNow();
  // Rounded up, so that the listener restarts once an hour.
  const maxStartsAt = Math.ceil(now / HOUR_MS) * HOUR_MS;
  const shifts = useLiveQuery(
    ['unstartedShifts'],
    buildUnstartedShiftsQuery(db, maxStartsAt - DAY_MS, maxStartsAt),
  );
  return { ...shifts, data: shifts.data?.filter((shift) => isShiftLate(shift, now) && now <= shift.endsAt) };
}
