import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker, type LatLng } from 'react-native-maps';

import { useColors } from '../theme';
import type { MapProps } from './types';

const INITIAL_SPAN = { latitudeDelta: 0.012, longitudeDelta: 0.012 };

export function NativeMap({ position, radiusM, onMovePin }: MapProps) {
  const colors = useColors();
  const coordinate = { latitude: position.lat, longitude: position.lng };
  const isEditable = onMovePin !== undefined;
  // A new `region` also sets the zoom, so moving the pin carries over the span that the user zoomed to.
  const visibleSpanRef = useRef(INITIAL_SPAN);
  const [span, setSpan] = useState(INITIAL_SPAN);

  function movePin({ latitude, longitude }: LatLng) {
    if (!onMovePin) return;
    setSpan(visibleSpanRef.current);
    onMovePin({ lat: latitude, lng: longitude });
  }

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      region={{ ...coordinate, ...span }}
      onRegionChangeComplete={({ latitudeDelta, longitudeDelta }) => {
        visibleSpanRef.current = { latitudeDelta, longitudeDelta };
      }}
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
