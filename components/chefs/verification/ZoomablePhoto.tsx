import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SPRING_CONFIG } from '../../../lib/theme';
import { AppText } from '../../shared/AppText';
import { IconButton } from '../../shared/controls/IconButton';
import { PhotoFrame, PhotoImage, type PhotoProps } from '../DocumentPhoto';

const MIN_SCALE = 1;
const MAX_SCALE = 6;

/** Limits `offset` so that the frame stays inside the photo's scaled bounds. */
function clampOffset(offset: number, frameLength: number, scale: number): number {
  'worklet';
  const maxOffset = (frameLength * Math.max(0, scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** A photo that is zoomed by pinch or by buttons, dragged while zoomed, and rotated in quarter turns. */
export function ZoomablePhoto(photo: PhotoProps) {
  const [frameSize, setFrameSize] = useState({ width: 0, height: 0 });
  const [quarterTurnCount, setQuarterTurnCount] = useState(0);
  // `scale` changes on every frame of a pinch; `settledScale` only at its end, for the controls.
  const [settledScale, setSettledScale] = useState(MIN_SCALE);
  const scale = useSharedValue(MIN_SCALE);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const { width, height } = frameSize;

  function zoomBy(scaleChange: number) {
    const nextScale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, settledScale + scaleChange));
    scale.set(withSpring(nextScale, SPRING_CONFIG));
    setSettledScale(nextScale);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, MIN_SCALE, MAX_SCALE)))
    .onEnd(() => scheduleOnRN(setSettledScale, scale.get()));
  // At the minimum scale, a drag scrolls the screen instead.
  const pan = Gesture.Pan()
    .enabled(settledScale > MIN_SCALE)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));
  const rotatedSize = quarterTurnCount % 2 === 0 ? frameSize : { width: height, height: width };

  return (
    <>
      <PhotoFrame>
        <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
          <View
            collapsable={false}
            style={StyleSheet.absoluteFill}
            onLayout={({ nativeEvent: { layout } }) =>
              setFrameSize({ width: layout.width, height: layout.height })
            }
          >
            <Animated.View style={[{ flex: 1, alignItems: 'center', justifyContent: 'center' }, zoomStyle]}>
              <View style={[rotatedSize, { transform: [{ rotate: `${quarterTurnCount * 90}deg` }] }]}>
                <PhotoImage {...photo} />
              </View>
            </Animated.View>
          </View>
        </GestureDetector>
      </PhotoFrame>
      <View className="flex-row flex-wrap items-center gap-2">
        <IconButton
          icon={ZoomOut}
          label="Zoom out"
          isDisabled={settledScale <= MIN_SCALE}
          onPress={() => zoomBy(-1)}
        />
        <AppText variant="button" aria-live="polite" className="min-w-12 text-center">
          {`${Math.round(settledScale * 100)}%`}
        </AppText>
        <IconButton
          icon={ZoomIn}
          label="Zoom in"
          isDisabled={settledScale >= MAX_SCALE}
          onPress={() => zoomBy(1)}
        />
        <View className="flex-1" />
        <IconButton
          icon={RotateCw}
          label="Rotate"
          onPress={() => setQuarterTurnCount((quarterTurnCount + 1) % 4)}
        />
      </View>
    </>
  );
}
