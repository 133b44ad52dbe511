import WifiOff from 'lucide-react-native/icons/wifi-off';

import { getLondonTime } from '../../../domain/core/london-time';
import { getArrivalTime, type RunningLateMins } from '../../../domain/shifts/lateness';
import type { Shift } from '../../../domain/shifts/shift';
import { useIsOnline } from '../../../hooks/core/use-connectivity';
import { useReportRunningLate } from '../../../hooks/shifts/use-chef-shifts';
import { AppText } from '../../shared/AppText';
import { Button } from '../../shared/controls/Button';
import { Sheet } from '../../shared/overlays/Sheet';
import { ErrorNotice, Notice } from '../../shared/states/Notice';

interface RunningLateSheetProps {
  shift: Shift;
  delayOptions: RunningLateMins[];
  onClose: () => void;
}

export function RunningLateSheet({ shift, delayOptions, onClose }: RunningLateSheetProps) {
  const { mutate, isPending, variables, errorMessage } = useReportRunningLate();
  const isOnline = useIsOnline();
  return (
    <Sheet
      title="How late will you be?"
      onClose={onClose}
      footer={
        <>
          <ErrorNotice message={errorMessage} />
          {!isOnline && (
            <Notice tone="warning" icon={WifiOff} title="Reconnect to send this, or ring the venue" />
          )}
          {delayOptions.map((delayMins) => (
            <Button
              key={delayMins}
              label={`${delayMins} minutes · by ${getLondonTime(getArrivalTime(shift, delayMins))}`}
              variant="secondary"
              isLoading={isPending && variables.delayMins === delayMins}
              isDisabled={!isOnline || (isPending && variables.delayMins !== delayMins)}
              onPress={() => mutate({ shiftId: shift.id, delayMins }, { onSuccess: onClose })}
            />
          ))}
        </>
      }
    >
      <AppText color="textSecondary">We’ll message {shift.venueName} for you.</AppText>
    </Sheet>
  );
}
