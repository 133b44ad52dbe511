import { useState } from 'react';
import { Pressable, View, type GestureResponderEvent } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import type { MapProps } from '../../lib/gateways/types';
import { useColors } from '../../lib/theme';

const DEGREES_PER_POINT = 0.00005;

/** A drawn street plan with the pin at its centre. A tap moves the pin's position by the tap's offset. */
export function StandInMap({ position, onMovePin }: MapProps) {
  const colors = useColors();
  const [size, setSize] = useState({ width: 0, height: 0 });
  function movePin({ nativeEvent: { locationX = 0, locationY = 0 } }: GestureResponderEvent) {
    onMovePin?.({
      lat: position.lat - (locationY - size.height / 2) * DEGREES_PER_POINT,
      lng: position.lng + (locationX - size.width / 2) * DEGREES_PER_POINT,
    });
  }
  return (
    <Pressable
      role={onMovePin ? 'button' : 'img'}
      aria-label="Map with the venue’s pin"
      className="flex-1 items-center justify-center"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onPress={movePin}
    >
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 0 360 180" preserveAspectRatio="xMidYMid slice">
          <Rect width={360} height={180} fill={colors.skeleton} fillOpacity={0.7} />
          <Rect x={250} y={34} width={72} height={40} rx={8} fill={colors.successBorder} fillOpacity={0.6} />
          <Path
            d="M-10 132C50 96 110 150 190 132S300 100 370 122"
            stroke={colors.infoBorder}
            strokeWidth={18}
            fill="none"
          />
          <Path d="M0 68L360 94M108 0L162 180" stroke={colors.surface} strokeWidth={8} />
          <Path
            d="M0 38L240 48M46 0L68 180M236 0L208 180M314 84L334 180"
            stroke={colors.surface}
            strokeWidth={4}
          />
        </Svg>
      </View>
      <View className="h-16 w-16 items-center justify-center rounded-full bg-brandShadow">
        <View className="h-6 w-6 rounded-full border-[3px] border-onFill bg-brandFill" />
      </View>
    </Pressable>
  );
}
