import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';

import { MenuRow } from '../../shared/controls/MenuGroup';

export function SettingsRow() {
  return (
    <MenuRow
      icon={Settings}
      title="Settings"
      description="Notifications, your data, sign out"
      onPress={() => router.navigate('/settings')}
    />
  );
}
