import { router } from 'expo-router';
import { View } from 'react-native';

import { useIsNarrowScreen } from '../../../hooks/ui/use-is-narrow-screen';
import { Avatar } from '../../shared/Avatar';
import { RowLabel } from '../../shared/controls/RowLabel';
import { SpringPressable } from '../../shared/controls/SpringPressable';
import { CallUserButton } from './CallUserButton';

interface ChefContactRowProps {
  chefId: string;
  name: string;
  description: string;
  /** Defaults to opening the chef's page. */
  onPress?: () => void;
}

export function ChefContactRow({ chefId, name, description, onPress }: ChefContactRowProps) {
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View className="flex-row items-center gap-3">
      <SpringPressable
        onPress={onPress ?? (() => router.navigate(`/staff/person/${chefId}`))}
        pressedScale={0.98}
        containerClassName="flex-1"
        className="flex-row items-center gap-3"
      >
        {!isNarrowScreen && <Avatar name={name} />}
        <RowLabel title={name} description={description} />
      </SpringPressable>
      <CallUserButton userId={chefId} name={name} />
    </View>
  );
}
