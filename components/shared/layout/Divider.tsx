import { View } from 'react-native';

export function Divider() {
  return <View className="h-px bg-border" />;
}
