import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { formatInstant, formatTimeRange } from '../../domain/format-dates';
import { formatClockDistance } from '../../domain/format-shift';
import type { Shift } from '../../domain/models/shift';
import { useNow } from '../../hooks/use-now';
import { Card } from '../shared/Card';
import { Icon } from '../shared/Icon';
import { RowLabel } from '../shared/RowLabel';
import { ShiftFlags } from './ShiftFlags';

interface TimelineStep {
  title: string;
  description?: string;
  isComplete: boolean;
}

function listSteps(shift: Shift, now: number): TimelineStep[] {
  const { correction, status } = shift;
  function buildStep(title: string, instant: number | null, distanceM: number | null = null): TimelineStep {
    if (instant === null) return { title, isComplete: false };
    const location = distanceM === null ? '' : ` · ${formatClockDistance(distanceM)}`;
    return { title, description: formatInstant(instant, now) + location, isComplete: true };
  }
  const correctionStep = correction && {
    title: 'Corrected by Hotpass',
    description: `${formatTimeRange(correction.clockInAt, correction.clockOutAt)} · ${correction.breakMins} min break`,
    isComplete: true,
  };
  return [
    {
      title: 'Booked',
      description: `${formatTimeRange(shift.startsAt, shift.endsAt)} · ${shift.breakMins} min break`,
      isComplete: true,
    },
    buildStep('Clock-in', shift.clockInAt, shift.clockInDistanceM),
    buildStep('Clock-out', shift.clockOutAt, shift.clockOutDistanceM),
    ...(correctionStep ? [correctionStep] : []),
    ...(status === 'cancelled'
      ? []
      : [buildStep('Approval', shift.approvedAt), { title: 'Pay run', isComplete: status === 'paid' }]),
  ];
}

export function ShiftTimeline({ shift }: { shift: Shift }) {
  const steps = listSteps(shift, useNow());
  return (
    <Card label="Timeline">
      <View>
        {steps.map(({ title, description, isComplete }, index) => {
          const nextStep = steps[index + 1];
          return (
            <View key={title} className="flex-row gap-3">
              <View
                accessible
                role="img"
                aria-label={isComplete ? 'Done' : 'Not done'}
                className="items-center"
              >
                <View
                  className={clsx(
                    'h-5 w-5 items-center justify-center rounded-full',
                    isComplete ? 'bg-successFill' : 'border border-borderControl',
                  )}
                >
                  {isComplete && <Icon icon={Check} size={13} color="onFill" />}
                </View>
                {nextStep && (
                  <View
                    className={clsx(
                      'w-0.5 flex-1',
                      isComplete && nextStep.isComplete ? 'bg-successFill' : 'bg-skeleton',
                    )}
                  />
                )}
              </View>
              <View className={clsx('flex-1 flex-row', nextStep && 'pb-3.5')}>
                <RowLabel
                  title={title}
                  description={description}
                  titleColor={isComplete ? 'textPrimary' : 'textMuted'}
                />
              </View>
            </View>
          );
        })}
      </View>
      <ShiftFlags shift={shift} />
    </Card>
  );
}
