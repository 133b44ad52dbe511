/** The client's wording for a hired chef's state. */
import { getLondonDate, getLondonTime } from '../../../domain/core/london-time';
import { formatInstant, formatRelativeDate } from '../../../domain/core/text/format-dates';
import { formatCount, formatHours } from '../../../domain/core/text/format-text';
import type { Application, ApplicationCloseReason } from '../../../domain/hiring/application';
import { canFindCover, isRunningLate } from '../../../domain/hiring/cover';
import { describeDispute } from '../../../domain/shifts/format-shift';
import { isShiftLate } from '../../../domain/shifts/lateness';
import type { Shift } from '../../../domain/shifts/shift';
import type { ColorName } from '../../../lib/theme';
import type { BadgeProps } from '../../shared/Badge';

interface HireStatusText {
  text: string;
  color: ColorName;
}

export const POSTED_COVER_TEXT = ' The cover you posted is a separate booking, and stays as it is.';

const HIRE_END_LABELS: Partial<Record<ApplicationCloseReason, string>> = {
  withdrawn_by_chef: 'Pulled out',
  released_by_client: 'Released',
  no_show: 'Reported as a no-show',
  cancelled_by_staff: 'No longer available',
  booking_cancelled: 'Stood down',
};

function describeScheduledShift(shift: Shift, now: number): HireStatusText {
  const { startsAt, endsAt, runningLateMins } = shift;
  if (isShiftLate(shift, now)) {
    return { text: now > endsAt ? 'Didn’t clock in' : 'Not clocked in', color: 'warningText' };
  }
  if (isRunningLate(shift, now)) return { text: `Running ${runningLateMins} min late`, color: 'warningText' };
  if (now < startsAt) return { text: `Next shift: ${formatInstant(startsAt, now)}`, color: 'textSecondary' };
  return { text: 'Not clocked in yet', color: 'warningText' };
}

export function describeClockStatus(shift: Shift, now: number): HireStatusText {
  const { status, clockInAt, clockOutAt, hours, flags } = shift;
  if (status === 'disputed') {
    return {
      text: shift.disputeSource === 'no_clock_out' ? describeDispute(shift) : 'In dispute',
      color: 'dangerText',
    };
  }
  if (status === 'clocked_in' && clockInAt !== null) {
    const isOnSite = !flags.includes('outside_geofence') && !flags.includes('location_unavailable');
    return {
      text: `Clocked in ${getLondonTime(clockInAt)}${isOnSite ? ', on site' : ''}`,
      color: 'successText',
    };
  }
  if (status === 'clocked_out' && clockOutAt !== null && hours !== null) {
    return { text: `Clocked out ${getLondonTime(clockOutAt)} · ${formatHours(hours)}`, color: 'infoText' };
  }
  if (hours !== null) {
    const day = formatRelativeDate(shift.date, getLondonDate(now));
    return { text: `${day} · ${formatHours(hours)} approved`, color: 'successText' };
  }
  return describeScheduledShift(shift, now);
}

/** Returns `Hired`, `Stood down` or `Pulled out · worked 2 shifts`. */
export function describeHire(
  { closeReason, hireEnd, job }: Application,
  now: number,
  isClockedIn = false,
): string {
  if (closeReason === null) {
    if (job.type === 'perm') return 'Hired permanently';
    return job.endsAt <= now ? 'Finished' : 'Hired';
  }
  const label = HIRE_END_LABELS[closeReason] ?? 'Left';
  if (isClockedIn) return `${label} · last shift`;
  return hireEnd?.workedShiftCount
    ? `${label} · worked ${formatCount(hireEnd.workedShiftCount, 'shift')}`
    : label;
}

/** Returns the badge that replaces a booking's status while one of its `shifts` has a problem, or null. */
export function getProblemBadge(shifts: Shift[], now: number): BadgeProps | null {
  const lateCount = shifts.filter((shift) => isShiftLate(shift, now)).length;
  if (lateCount > 0) return { label: `${lateCount} late`, tone: 'warning' };
  if (shifts.some((shift) => canFindCover(shift, now))) return { label: 'Cover needed', tone: 'accent' };
  if (shifts.some((shift) => isRunningLate(shift, now))) return { label: 'Running late', tone: 'warning' };
  return null;
}

export function getFirstName({ chefName }: Pick<Shift, 'chefName'>): string {
  return chefName.split(' ')[0] ?? chefName;
}
