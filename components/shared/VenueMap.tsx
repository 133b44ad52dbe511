import { View } from 'react-native';

import { useGateways } from '../../lib/gateways/context';
import type { MapProps } from '../../lib/gateways/types';

/** Renders nothing where maps are unavailable, so a screen also shows the address and a directions link. */
export function VenueMap({ height = 128, ...mapProps }: MapProps & { height?: number }) {
  const { MapView } = useGateways();
  if (!MapView) return null;
  return (
    <View className="overflow-hidden" style={{ height }}>
      <MapView {...mapProps} />
    </View>
  );
}
