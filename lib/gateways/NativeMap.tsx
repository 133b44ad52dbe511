import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker, type LatLng } from 'react-native-maps';

import { useColors } from '../theme';
import type { MapProps } from './types';

const REGION_SPAN_DEGREES = 0.012;

export function NativeMap({ position, radiusM, onMovePin }: MapProps) {
  const colors = useColors();
  const coordinate = { latitude: position.lat, longitude: position.lng };
  const isEditable = onMovePin !== undefined;
  const movePin = ({ latitude, longitude }: LatLng) => onMovePin?.({ lat: latitude, lng: longitude });
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      region={{ ...coordinate, latitudeDelta: REGION_SPAN_DEGREES, longitudeDelta: REGION_SPAN_DEGREES }}
      scrollEnabled={isEditable}
      zoomEnabled={isEditable}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onPress={({ nativeEvent }) => movePin(nativeEvent.coordinate)}
    >
      <Circle
        center={coordinate}
        radius={radiusM}
        fillColor={colors.brandShadow}
        strokeColor={colors.brandShadow}
      />
      <Marker
        coordinate={coordinate}
        pinColor={colors.brandFill}
        draggable={isEditable}
        onDragEnd={({ nativeEvent }) => movePin(nativeEvent.coordinate)}
      />
    </MapView>
  );
}
