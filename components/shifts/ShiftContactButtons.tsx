import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Navigation from 'lucide-react-native/icons/navigation';
import { View } from 'react-native';

import { getBookingThreadId } from '../../domain/messages/thread';
import type { Shift } from '../../domain/shifts/shift';
import { useAction } from '../../hooks/core/use-callable';
import { useIsNarrowScreen } from '../../hooks/ui/use-is-narrow-screen';
import { openDirections } from '../../lib/external-links';
import { Button } from '../shared/controls/Button';

export function openBookingThread({ bookingId, chefId }: Shift): void {
  router.navigate(`/thread/${getBookingThreadId(bookingId, chefId)}`);
}

export function ShiftContactButtons({ shift }: { shift: Shift }) {
  const directions = useAction(openDirections);
  const hasIcons = !useIsNarrowScreen();
  const buttonProps = { variant: 'secondary', isCompact: true, className: 'grow' } as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        {...buttonProps}
        label="Message"
        icon={hasIcons ? MessageCircle : undefined}
        onPress={() => openBookingThread(shift)}
      />
      <Button
        {...buttonProps}
        label="Directions"
        icon={hasIcons ? Navigation : undefined}
        onPress={() => directions.mutate(shift)}
      />
    </View>
  );
}
