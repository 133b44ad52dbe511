import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { formatDuration } from '../../../domain/shifts/format-shift';
import { useNow } from '../../../hooks/core/use-now';
import type { LocalShift } from '../../../lib/clock-queue/local-shift';
import { SHADOWS } from '../../../lib/theme';
import { AppText } from '../../shared/AppText';
import { SpringPressable } from '../../shared/controls/SpringPressable';
import { Icon } from '../../shared/Icon';
import { GradientFill } from '../../shared/layout/GradientFill';

/** Floats above the tabs while one of `shifts` is clocked in. */
export function OnShiftBar({ shifts }: { shifts: LocalShift[] }) {
  const now = useNow();
  const shift = shifts.findLast(({ status }) => status === 'clocked_in');
  if (!shift || shift.clockInAt === null) return null;
  return (
    <SpringPressable
      onPress={() => router.navigate('/chef/shifts?period=today')}
      pressedScale={0.98}
      className="min-h-control flex-row items-center gap-3 rounded-full bg-successFill py-2 pl-5 pr-4"
      style={SHADOWS.floating}
    >
      <GradientFill gradient="success" borderRadius={999} />
      <View className="h-2.5 w-2.5 rounded-full bg-onFill" />
      <View className="flex-1">
        <AppText variant="button" color="onFill">
          On shift
        </AppText>
        <AppText variant="caption" color="onFill" numberOfLines={1}>
          {shift.isWaitingToSync ? 'Waiting to sync' : shift.venueName}
        </AppText>
      </View>
      <AppText variant="heading" color="onFill">
        {formatDuration(now - shift.clockInAt)}
      </AppText>
      <Icon icon={ChevronRight} size={18} color="onFill" />
    </SpringPressable>
  );
}
