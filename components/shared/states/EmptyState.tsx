import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { TONES, useColors, type Tone } from '../../../lib/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const ILLUSTRATION_SIZE = 168;
const CENTER = ILLUSTRATION_SIZE / 2;
const DOT_POSITIONS = [
  [92, 20],
  [136, 52],
  [144, 104],
  [100, 148],
  [34, 122],
  [30, 48],
] as const;

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  description: string;
  tone?: Tone;
  /** The number of decorative dots around the icon, at most 6. */
  dotCount?: number;
  /** The next actions. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  description,
  tone = 'brand',
  dotCount = 0,
  children,
}: EmptyStateProps) {
  const colors = useColors();
  const { color, tintClass, borderClass } = TONES[tone];
  return (
    <View className="gap-2 px-4 py-5">
      <View aria-hidden className="items-center justify-center self-center">
        <Svg width={ILLUSTRATION_SIZE} height={ILLUSTRATION_SIZE}>
          <Circle
            cx={CENTER}
            cy={CENTER}
            r={CENTER - 2}
            fill="none"
            stroke={colors[color]}
            strokeOpacity={0.25}
            strokeWidth={1.5}
            strokeDasharray="4 6"
          />
          {DOT_POSITIONS.slice(0, dotCount).map(([x, y]) => (
            <Circle key={x} cx={x} cy={y} r={5} fill={colors.successText} />
          ))}
        </Svg>
        <View
          className={clsx(
            'absolute h-24 w-24 items-center justify-center rounded-full border-2',
            tintClass,
            borderClass,
          )}
        >
          <Icon icon={icon} size={38} color={color} />
        </View>
      </View>
      <AppText variant="heading" role="heading" className="max-w-64 self-center pt-2 text-center">
        {title}
      </AppText>
      <AppText color="textSecondary" className="max-w-72 self-center pb-2 text-center">
        {description}
      </AppText>
      {children}
    </View>
  );
}
