import { View } from 'react-native';

import type { LocalShift } from '../../lib/clock-queue/local-shift';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { ProgressSteps } from '../shared/states/ProgressSteps';
import {
  countCompletedSteps,
  describeNextStep,
  SHIFT_STEP_COUNT,
  STATUS_BADGES,
  WAITING_TO_SYNC_BADGE,
} from './shift-status';

export function ShiftProgress({ shift, now }: { shift: LocalShift; now: number }) {
  return (
    <>
      <ProgressSteps
        label="Progress from booked to paid"
        completedCount={countCompletedSteps(shift)}
        totalCount={SHIFT_STEP_COUNT}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="caption" color="textSecondary" className="min-w-32 flex-1">
          {describeNextStep(shift, now)}
        </AppText>
        <View className="flex-row flex-wrap gap-1.5">
          {shift.isWaitingToSync && <Badge {...WAITING_TO_SYNC_BADGE} />}
          <Badge {...STATUS_BADGES[shift.status]} />
        </View>
      </View>
    </>
  );
}
