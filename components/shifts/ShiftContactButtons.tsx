import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Navigation from 'lucide-react-native/icons/navigation';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { View } from 'react-native';

import { getLondonTime } from '../../domain/core/london-time';
import { getBookingThreadId } from '../../domain/messages/thread';
import { getArrivalTime, listRunningLateOptions } from '../../domain/shifts/lateness';
import type { Shift } from '../../domain/shifts/shift';
import { useAction } from '../../hooks/core/use-callable';
import { useNow } from '../../hooks/core/use-now';
import { useIsNarrowScreen } from '../../hooks/ui/use-is-narrow-screen';
import { openDirections } from '../../lib/external-links';
import { Button } from '../shared/controls/Button';
import { Notice } from '../shared/states/Notice';
import { RunningLateSheet } from './clocking/RunningLateSheet';

export function openBookingThread({ bookingId, chefId }: Shift): void {
  router.navigate(`/thread/${getBookingThreadId(bookingId, chefId)}`);
}

export function ShiftContactButtons({
  shift,
  hasDirections = false,
}: {
  shift: Shift;
  hasDirections?: boolean;
}) {
  const directionsMutation = useAction(openDirections);
  const delayOptions = listRunningLateOptions(shift, useNow());
  const [isReportingDelay, setIsReportingDelay] = useState(false);
  const hasIcons = !useIsNarrowScreen();
  const buttonProps = { variant: 'secondary', isCompact: true, className: 'grow basis-32' } as const;
  return (
    <>
      {shift.status === 'scheduled' && shift.runningLateMins !== undefined && (
        <Notice
          tone="warning"
          icon={Timer}
          title={`Running ${shift.runningLateMins} minutes late`}
          description={`The venue expects you by ${getLondonTime(getArrivalTime(shift, shift.runningLateMins))}.`}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...buttonProps}
          label="Message"
          icon={hasIcons ? MessageCircle : undefined}
          onPress={() => openBookingThread(shift)}
        />
        {hasDirections && (
          <Button
            {...buttonProps}
            label="Directions"
            icon={hasIcons ? Navigation : undefined}
            onPress={() => directionsMutation.mutate(shift)}
          />
        )}
        {delayOptions.length > 0 && (
          <Button
            {...buttonProps}
            label="Running late"
            icon={hasIcons ? Timer : undefined}
            onPress={() => setIsReportingDelay(true)}
          />
        )}
      </View>
      {isReportingDelay && (
        <RunningLateSheet
          shift={shift}
          delayOptions={delayOptions}
          onClose={() => setIsReportingDelay(false)}
        />
      )}
    </>
  );
}
