/** What can be done about one shift that its chef will not work, or did not. */
import { HOUR_MS } from '../core/durations';
import { isShiftLate } from '../shifts/lateness';
import type { AbsenceKind, CancellationCause, Shift } from '../shifts/shift';

export const SHORT_NOTICE_HOURS = 24;

/** An ended shift may have been worked without a clock-in, so it is left for the no-clock-out dispute. */
export function canCancelShift({ status, endsAt }: Pick<Shift, 'status' | 'endsAt'>, now: number): boolean {
  return status === 'scheduled' && endsAt > now;
}

/** A contest does not withdraw the offer, but a clock-in that syncs late does. */
export function canFindCover(shift: Shift, now: number): boolean {
  return shift.coverStatus === 'offered' && shift.endsAt > now && !isWorkedShift(shift);
}

/** Whether the date of `shift` is reserved for cover that was not posted. That lapses with its hire or booking. */
export function hasUnpostedCover({ coverStatus }: Shift): boolean {
  return coverStatus === 'offered' || coverStatus === 'withheld';
}

/** A contest that staff reject changes `cancellationCause`, so a no-show is contested at most once. */
export function canContestNoShow({ status, cancellationCause }: Shift): boolean {
  return status === 'cancelled' && cancellationCause === 'no_show';
}

/** Returns how a cancellation of `shift` at `now` counts against its chef, or null if it does not. */
export function getAbsenceKind(shift: Shift, cause: CancellationCause, now: number): AbsenceKind | null {
  if (cause === 'no_show') return 'no_show';
  const isShortNotice = shift.startsAt - now < SHORT_NOTICE_HOURS * HOUR_MS;
  return cause === 'withdrawn_by_chef' && isShortNotice ? 'short_notice_withdrawal' : null;
}

/** A contested no-show has no `clockInAt`, so it does not stop the client from hiring a replacement. */
function isFillingDate({ status, coverStatus, cancellationCause, clockInAt }: Shift): boolean {
  if (coverStatus) return true;
  return status !== 'cancelled' && (cancellationCause === undefined || clockInAt !== null);
}

/** Lists the dates on which `shifts`, with those that have a `coverStatus`, reach `chefsNeeded`. */
export function listFilledDates(shifts: Shift[], chefsNeeded: number): string[] {
  const dates = shifts.filter(isFillingDate).map(({ date }) => date);
  return [...new Set(dates)]
    .filter((date) => dates.filter((other) => other === date).length >= chefsNeeded)
    .sort();
}

/** Staff can approve hours for a shift that has no `clockInAt`. */
export function isWorkedShift({ status, clockInAt, hours }: Shift): boolean {
  return status !== 'cancelled' && (clockInAt !== null || hours !== null);
}

/** True from a chef's "Running late" until they clock in or `isShiftLate` holds. */
export function isRunningLate(shift: Shift, now: number): boolean {
  return shift.status === 'scheduled' && shift.runningLateMins !== undefined && !isShiftLate(shift, now);
}
