import { clsx } from 'clsx';
import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { acceptTap } from '../../../lib/double-tap';
import { SPRING_CONFIG } from '../../../lib/theme';

interface SpringPressableProps extends Omit<PressableProps, 'children' | 'style' | 'onPress'> {
  children: ReactNode;
  onPress: () => void;
  /** Positions the control in its parent, for example `flex-1`. `className` and `style` set its look. */
  containerClassName?: string;
  style?: ViewStyle;
  pressedScale?: number;
  /** Lets both taps of a double tap count. It is the default for a checkbox and a switch. */
  isRepeatable?: boolean;
}

/** The base of every control: it shrinks on a spring while pressed and gives one haptic. */
export function SpringPressable({
  children,
  onPress,
  containerClassName,
  className,
  style,
  pressedScale = 0.96,
  role = 'button',
  isRepeatable = role === 'checkbox' || role === 'switch',
  ...pressableProps
}: SpringPressableProps) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Pressable
      {...pressableProps}
      role={role}
      className={containerClassName}
      onPressIn={() => scale.set(withSpring(pressedScale, SPRING_CONFIG))}
      onPressOut={() => scale.set(withSpring(1, SPRING_CONFIG))}
      onPress={(event) => {
        if (!acceptTap(event, isRepeatable)) return;
        void selectionAsync();
        onPress();
      }}
    >
      <Animated.View style={[{ flexGrow: 1 }, animatedStyle]}>
        <View className={clsx('grow', className)} style={style}>
          {children}
        </View>
      </Animated.View>
    </Pressable>
  );
}
