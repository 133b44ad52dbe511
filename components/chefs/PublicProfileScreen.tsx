import { useLocalSearchParams } from 'expo-router';

import { PublicProfile } from './PublicProfile';

export function PublicProfileScreen() {
  const { chefId } = useLocalSearchParams<{ chefId: string }>();
  return <PublicProfile chefId={chefId} title="Chef profile" />;
}
