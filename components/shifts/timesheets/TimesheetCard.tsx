import type { ReactNode } from 'react';

import {
  describeDispute,
  formatCancellationCause,
  LATE_SYNC_DESCRIPTION,
} from '../../../domain/shifts/format-shift';
import type { Shift } from '../../../domain/shifts/shift';
import { getShiftHistory } from '../../../domain/shifts/shift-history';
import { AppText } from '../../shared/AppText';
import { SpringPressable } from '../../shared/controls/SpringPressable';
import { Card } from '../../shared/layout/Card';
import { Divider } from '../../shared/layout/Divider';
import { ShiftFlags } from '../ShiftFlags';
import { TimesheetSummary } from './TimesheetSummary';

interface TimesheetCardProps {
  shift: Shift;
  today: string;
  onPress: () => void;
  /** Buttons, shown below the part that opens the timesheet. */
  actions?: ReactNode;
}

function getStatusReason(shift: Shift): string | null {
  if (shift.isAwaitingAdjustment) return LATE_SYNC_DESCRIPTION;
  if (shift.status === 'disputed') return describeDispute(shift);
  if (shift.status !== 'cancelled') return null;
  const reason = getShiftHistory(shift).at(-1)?.reason;
  const causeText = shift.cancellationCause && formatCancellationCause(shift.cancellationCause);
  return [causeText, reason].filter(Boolean).join(': ') || null;
}

export function TimesheetCard({ shift, today, onPress, actions }: TimesheetCardProps) {
  const reason = getStatusReason(shift);
  return (
    <Card>
      <SpringPressable onPress={onPress} pressedScale={0.98} className="gap-3">
        <TimesheetSummary shift={shift} today={today} />
        <ShiftFlags shift={shift} />
        {reason !== null && (
          <>
            <Divider />
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {reason}
            </AppText>
          </>
        )}
      </SpringPressable>
      {actions}
    </Card>
  );
}
