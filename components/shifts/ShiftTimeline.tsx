import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import type { Shift } from '../../domain/shifts/shift';
import { listTimelineSteps, type TimelineStep } from '../../domain/shifts/shift-timeline';
import { useNow } from '../../hooks/core/use-now';
import { AppText } from '../shared/AppText';
import { RowLabel } from '../shared/controls/RowLabel';
import { Icon } from '../shared/Icon';
import { Card } from '../shared/layout/Card';
import { ShiftFlags } from './ShiftFlags';

const MARKERS = {
  complete: { label: 'Done', icon: Check, className: 'bg-successFill' },
  incomplete: { label: 'Not done', icon: null, className: 'border border-borderControl' },
  disputed: { label: 'Problem', icon: TriangleAlert, className: 'bg-dangerFill' },
  cancelled: { label: 'Stopped', icon: X, className: 'bg-borderControl' },
};

function TimelineRow({ step, nextStep }: { step: TimelineStep; nextStep: TimelineStep | undefined }) {
  const { label, icon, className } = MARKERS[step.state];
  const isLineComplete = step.state === 'complete' && nextStep?.state === 'complete';
  return (
    <View className="flex-row gap-3">
      <View accessible role="img" aria-label={label} className="items-center">
        <View className={clsx('h-5 w-5 items-center justify-center rounded-full', className)}>
          {icon && <Icon icon={icon} size={13} color="onFill" />}
        </View>
        {nextStep && (
          <View className={clsx('w-0.5 flex-1', isLineComplete ? 'bg-successFill' : 'bg-skeleton')} />
        )}
      </View>
      <View className={clsx('flex-1 gap-1.5', nextStep && 'pb-3.5')}>
        <View className="flex-row">
          {' '}
          <RowLabel
            title={step.title}
            description={step.description}
            titleColor={step.state === 'incomplete' ? 'textMuted' : 'textPrimary'}
          />
        </View>
        {step.reason && (
          <View className="rounded-tile bg-surfaceSunken px-3 py-2">
            <AppText variant="caption">{step.reason}</AppText>
          </View>
        )}
      </View>
    </View>
  );
}

/** `isInPayRun` is for the chef, whose last step is the payment and not the pay run. */
export function ShiftTimeline({ shift, isInPayRun = false }: { shift: Shift; isInPayRun?: boolean }) {
  const steps = listTimelineSteps(shift, useNow(), isInPayRun);
  return (
    <Card label="Timeline">
      <View>
        {steps.map((step, index) => (
          <TimelineRow key={index} step={step} nextStep={steps[index + 1]} />
        ))}
      </View>
      <ShiftFlags shift={shift} />
    </Card>
  );
}
