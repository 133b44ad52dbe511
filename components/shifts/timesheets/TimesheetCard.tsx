import type { ReactNode } from 'react';

import { describeDispute } from '../../../domain/shifts/format-shift';
import type { Shift } from '../../../domain/shifts/shift';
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
  if (shift.status === 'disputed') return describeDispute(shift);
  return shift.status === 'cancelled' ? shift.resolutionNote : null;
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
