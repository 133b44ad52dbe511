import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { View } from 'react-native';

import { DELETED_CHEF_NAME } from '../../../domain/accounts/deletion';
import type { Application } from '../../../domain/hiring/application';
import { getBookingThreadId } from '../../../domain/messages/thread';
import { describeShiftFlags } from '../../../domain/shifts/format-shift';
import type { Shift } from '../../../domain/shifts/shift';
import { selectStatusShift } from '../../../domain/shifts/shift-periods';
import { useNow } from '../../../hooks/core/use-now';
import { useIsNarrowScreen } from '../../../hooks/ui/use-is-narrow-screen';
import { AppText } from '../../shared/AppText';
import { Avatar } from '../../shared/Avatar';
import { Badge } from '../../shared/Badge';
import { IconButton } from '../../shared/controls/IconButton';
import { RowLabel } from '../../shared/controls/RowLabel';
import { SpringPressable } from '../../shared/controls/SpringPressable';
import { Icon } from '../../shared/Icon';
import { describeClockStatus, describeHire } from './hire-status';

interface HiredChefRowProps {
  application: Application;
  /** The booking's current shifts, of every chef. */
  shifts: Shift[];
  onPress: () => void;
}

export function openHireThread({ bookingId, chefId }: Pick<Application, 'bookingId' | 'chefId'>): void {
  router.navigate(`/thread/${getBookingThreadId(bookingId, chefId)}`);
}

export function HiredChefRow({ application, shifts, onPress }: HiredChefRowProps) {
  const { chefId, chefName, closeReason, hireEnd } = application;
  const now = useNow();
  const isNarrowScreen = useIsNarrowScreen();
  const shift = selectStatusShift(
    shifts.filter((other) => other.chefId === chefId && other.status !== 'cancelled'),
    now,
  );
  const clockStatus = shift && describeClockStatus(shift, now);
  const flagDescriptions = shift ? describeShiftFlags(shift) : [];
  const avatar = !isNarrowScreen && <Avatar name={chefName} />;

  if (chefName === DELETED_CHEF_NAME) {
    return (
      <View className="flex-row items-center gap-3">
        {avatar}
        <RowLabel title={chefName} titleVariant="subheading" description="Their account has been deleted" />
      </View>
    );
  }
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <SpringPressable
          accessibilityHint="Opens their profile and release options"
          onPress={onPress}
          pressedScale={0.98}
          containerClassName="flex-1"
          className="flex-row items-center gap-3"
        >
          {avatar}
          <View aria-live="polite" className="flex-1 gap-0.5">
            <View className="flex-row items-center gap-1">
              <AppText variant="subheading" className="shrink">
                {chefName}
              </AppText>
              <Icon icon={ChevronDown} size={16} color="textMuted" />
            </View>
            {clockStatus && (
              <AppText variant="captionStrong" color={clockStatus.color}>
                {clockStatus.text}
              </AppText>
            )}
            {(!clockStatus || hireEnd) && (
              <AppText variant="caption" color={closeReason === 'no_show' ? 'warningText' : 'textSecondary'}>
                {describeHire(application, now, shift?.status === 'clocked_in')}
              </AppText>
            )}
          </View>
        </SpringPressable>
        <IconButton
          icon={MessageCircle}
          label={`Message ${chefName}`}
          onPress={() => openHireThread(application)}
        />
      </View>
      {flagDescriptions.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {flagDescriptions.map((description) => (
            <Badge key={description} label={description} tone="warning" icon={Flag} />
          ))}
        </View>
      )}
    </View>
  );
}
