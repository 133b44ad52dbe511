import type { WorkedPeriod } from '../../../domain/pay/pay';
import { CLOCK_OUT_GRACE_MS } from '../../../domain/shifts/clocking';
import { getBookedPeriod } from '../../../domain/shifts/payable-period';
import type { Shift } from '../../../domain/shifts/shift';

/** Prefers an earlier correction unless clocked times have contradicted it, then the clocked and booked times. */
export function getSuggestedPeriod(shift: Shift): WorkedPeriod {
  const { correction, disputeSource, isAwaitingAdjustment, clockInAt, clockOutAt, endsAt } = shift;
  if (correction && disputeSource !== 'late_sync' && !isAwaitingAdjustment) return correction;
  const fallback = correction ?? getBookedPeriod(shift);
  const isClockOutUsable = clockOutAt !== null && clockOutAt <= endsAt + CLOCK_OUT_GRACE_MS;
  return {
    clockInAt: clockInAt ?? fallback.clockInAt,
    clockOutAt: isClockOutUsable ? clockOutAt : fallback.clockOutAt,
    breakMins: fallback.breakMins,
  };
}
