import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, SHADOWS } from '../../../lib/theme';
import { AppText } from '../AppText';
import { SpringPressable } from '../controls/SpringPressable';
import { CountBadge, formatBadgeCount } from '../CountBadge';
import { Icon } from '../Icon';

export interface Tab {
  /** The route's file name. */
  name: string;
  label: string;
  icon: LucideIcon;
  /** How many items need attention. */
  count?: number;
}

interface TabBarProps {
  tabs: Tab[];
  activeName: string | undefined;
  onSelect: (name: string) => void;
}

export function TabBar({ tabs, activeName, onSelect }: TabBarProps) {
  return (
    <View
      role="tablist"
      className="min-h-[68px] flex-row rounded-full border border-border bg-surface px-1.5"
      style={SHADOWS.floating}
    >
      {tabs.map(({ name, label, icon, count = 0 }) => {
        const isActive = name === activeName;
        return (
          <SpringPressable
            key={name}
            role="tab"
            aria-label={count > 0 ? `${label}, ${formatBadgeCount(count)} waiting` : label}
            aria-selected={isActive}
            onPress={() => onSelect(name)}
            containerClassName="shrink grow"
            className="items-center justify-center gap-0.5 px-0.5 py-2"
          >
            <View
              className={clsx(
                'h-7 w-12 max-w-full items-center justify-center rounded-full',
                isActive ? 'bg-brandFill' : 'bg-surface',
              )}
            >
              <Icon icon={icon} color={isActive ? 'onFill' : 'textMuted'} />
            </View>
            <AppText
              variant="badge"
              color={isActive ? 'brandText' : 'textMuted'}
              style={{ letterSpacing: -0.2 }}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {label}
            </AppText>
            <View className="absolute left-1/2 top-1 ml-2">
              <CountBadge count={count} />
            </View>
          </SpringPressable>
        );
      })}
    </View>
  );
}
