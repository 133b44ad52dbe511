import { View } from 'react-native';

import { useIsInPayRun } from '../../hooks/shifts/use-chef-shifts';
import type { LocalShift } from '../../lib/clock-queue/local-shift';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { Divider } from '../shared/layout/Divider';
import { ProgressSteps } from '../shared/states/ProgressSteps';
import {
  AWAITING_ADJUSTMENT_BADGE,
  IN_PAY_RUN_BADGE,
  countCompletedSteps,
  describeNextStep,
  SHIFT_STEP_COUNT,
  STATUS_BADGES,
  WAITING_TO_SYNC_BADGE,
} from './shift-status';

interface ShiftProgressProps {
  shift: LocalShift;
  now: number;
  /** False on a screen whose timeline shows the steps. */
  hasSteps?: boolean;
}

export function ShiftProgress({ shift, now, hasSteps = true }: ShiftProgressProps) {
  const isInPayRun = useIsInPayRun(shift);
  return (
    <>
      {hasSteps && shift.status !== 'cancelled' ? (
        <ProgressSteps
          label="Progress from booked to paid"
          completedCount={countCompletedSteps(shift, isInPayRun)}
          totalCount={SHIFT_STEP_COUNT}
        />
      ) : (
        <Divider />
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="caption" color="textSecondary" className="min-w-32 flex-1">
          {describeNextStep(shift, isInPayRun, now)}
        </AppText>
        <View className="shrink flex-row flex-wrap gap-1.5">
          {shift.isWaitingToSync && <Badge {...WAITING_TO_SYNC_BADGE} />}
          {shift.isAwaitingAdjustment && <Badge {...AWAITING_ADJUSTMENT_BADGE} />}
          <Badge {...(isInPayRun ? IN_PAY_RUN_BADGE : STATUS_BADGES[shift.status])} />
        </View>
      </View>
    </>
  );
}
