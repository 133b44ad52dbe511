import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { getLondonTime } from '../../domain/core/london-time';
import { getClockInOpensAt } from '../../domain/shifts/clocking';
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

export const WAITING_TO_SYNC_BADGE: BadgeProps = {
  label: 'Waiting to sync',
  tone: 'warning',
  icon: RefreshCw,
};

/** The steps are booked, clocked in, clocked out, approved and paid. */
export const SHIFT_STEP_COUNT = 5;

export function countCompletedSteps({ status, clockInAt, clockOutAt }: Shift): number {
  if (status === 'cancelled') return 0;
  if (status === 'paid') return SHIFT_STEP_COUNT;
  if (status === 'approved') return SHIFT_STEP_COUNT - 1;
  return 1 + [clockInAt, clockOutAt].filter((instant) => instant !== null).length;
}

/** Tells the chef what happens next. */
export function describeNextStep(shift: LocalShift, now: number): string {
  if (shift.isWaitingToSync) return 'Saved on your phone';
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
      return 'In the next pay run';
    case 'disputed':
      return 'Hours under review';
    case 'paid':
      return 'On your pay statement';
    case 'cancelled':
      return 'Nothing to be paid';
  }
}
