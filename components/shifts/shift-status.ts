import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { getLondonTime } from '../../domain/core/london-time';
import { getClockInOpensAt } from '../../domain/shifts/clocking';
import { formatCancellationCause } from '../../domain/shifts/format-shift';
import type { Shift, ShiftStatus } from '../../domain/shifts/shift';
import type { LocalShift } from '../../lib/clock-queue/local-shift';
import type { BadgeProps } from '../shared/Badge';

export const STATUS_BADGES: Record<ShiftStatus, BadgeProps> = {
  scheduled: { label: 'Booked', tone: 'info' },
  clocked_in: { label: 'On shift', tone: 'success' },
  clocked_out: { label: 'Clocked out', tone: 'info' },
  approved: { label: 'Approved', tone: 'success', icon: Check },
  disputed: { label: 'Disputed', tone: 'danger', icon: TriangleAlert },
  paid: { label: 'Paid', tone: 'success', icon: Check },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export const IN_PAY_RUN_BADGE: BadgeProps = { label: 'In pay run', tone: 'info' };

export const AWAITING_ADJUSTMENT_BADGE: BadgeProps = {
  label: 'Being checked',
  tone: 'warning',
  icon: TriangleAlert,
};

export const WAITING_TO_SYNC_BADGE: BadgeProps = {
  label: 'Waiting to sync',
  tone: 'warning',
  icon: RefreshCw,
};

/** The steps are booked, clocked in, clocked out, approved and paid. */
export const SHIFT_STEP_COUNT = 5;

export function countCompletedSteps({ status, clockInAt, clockOutAt }: Shift, isInPayRun: boolean): number {
  if (status === 'paid' && !isInPayRun) return SHIFT_STEP_COUNT;
  if (status === 'paid' || status === 'approved') return SHIFT_STEP_COUNT - 1;
  return 1 + [clockInAt, clockOutAt].filter((instant) => instant !== null).length;
}

/** Returns the chef's text for what happens next. */
export function describeNextStep(shift: LocalShift, isInPayRun: boolean, now: number): string {
  if (shift.isWaitingToSync) return 'Saved on your phone';
  if (isInPayRun) return 'Payment is being prepared';
  switch (shift.status) {
    case 'scheduled':
      if (now > shift.endsAt) return 'You didn’t clock in';
      if (now >= getClockInOpensAt(shift)) return 'Clock-in is open';
      return `Clock-in opens at ${getLondonTime(getClockInOpensAt(shift))}`;
    case 'clocked_in':
      return 'Clock out when you finish';
    case 'clocked_out':
      return 'Waiting for the venue to approve';
    case 'approved':
      return 'Waiting for a pay run';
    case 'disputed':
      return 'Hours under review';
    case 'paid':
      return 'On your pay statement';
    case 'cancelled':
      return shift.cancellationCause
        ? formatCancellationCause(shift.cancellationCause)
        : 'Nothing to be paid';
  }
}
