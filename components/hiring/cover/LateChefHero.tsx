import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import UserX from 'lucide-react-native/icons/user-x';
import { View } from 'react-native';

import { MINUTE_MS } from '../../../domain/core/durations';
import type { Shift } from '../../../domain/shifts/shift';
import { useIsNarrowScreen } from '../../../hooks/ui/use-is-narrow-screen';
import { useGateways } from '../../../lib/gateways/context';
import { Button } from '../../shared/controls/Button';
import { callNumber } from '../../shared/controls/call-number';
import { getFirstName } from '../hires/hire-status';
import { openHireThread } from '../hires/HiredChefRow';
import { ProblemHero } from './ProblemHero';

/** Returns `25 min after the start` or `1 h 10 min after the start`. */
function formatDelay({ startsAt }: Shift, now: number): string {
  const delayMins = Math.floor((now - startsAt) / MINUTE_MS);
  const hoursText = delayMins >= 60 ? `${Math.floor(delayMins / 60)} h ` : '';
  return `${hoursText}${delayMins % 60} min after the start`;
}

export function LateChefHero({ shift, now, onReport }: { shift: Shift; now: number; onReport: () => void }) {
  const { supportPhone } = useGateways();
  const hasIcons = !useIsNarrowScreen();
  const firstName = getFirstName(shift);
  const hasEnded = shift.endsAt <= now;
  const reminderText = shift.lateAlertDueAt === null ? `We’ve reminded ${firstName} and told our team. ` : '';
  const buttonProps = { variant: 'secondary', className: 'grow basis-32' } as const;
  return (
    <>
      <ProblemHero
        label={hasEnded ? 'The shift has ended' : formatDelay(shift, now)}
        title={`${firstName} hasn’t clocked in`}
        description={`${reminderText}A phone with no signal sends its clock-in later.`}
      >
        <Button
          label={hasEnded ? 'Didn’t turn up' : 'Didn’t turn up – find cover'}
          variant="onBrandHero"
          icon={hasIcons ? UserX : undefined}
          offlineLabel="Go online to report it"
          onPress={onReport}
        />
      </ProblemHero>
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...buttonProps}
          label={`Message ${firstName}`}
          icon={hasIcons ? MessageCircle : undefined}
          onPress={() => openHireThread(shift)}
        />
        <Button
          {...buttonProps}
          label="Call us"
          icon={hasIcons ? Phone : undefined}
          onPress={() => callNumber(supportPhone)}
        />
      </View>
    </>
  );
}
