import { LinearGradient } from 'expo-linear-gradient';
import { Tabs } from 'expo-router/js-tabs';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomClearanceContext } from '../../hooks/ui/use-bottom-clearance';
import { useIsNarrowScreen } from '../../hooks/ui/use-is-narrow-screen';
import { useColors } from '../../lib/theme';
import { TabBar, type Tab } from '../shared/layout/TabBar';

interface RoleTabsProps {
  tabs: Tab[];
  /** Renders a bar that floats above the tabs. */
  renderAccessory?: (activeName: string | undefined) => ReactNode;
}

const FADE_HEIGHT = 48;

/** Fades a list out behind the bar, so that no text shows between the bar and the screen's edge. */
function BottomFade({ solidHeight }: { solidHeight: number }) {
  const { background } = useColors();
  const height = solidHeight + FADE_HEIGHT;
  return (
    <LinearGradient
      colors={[`${background}00`, background]}
      locations={[0, FADE_HEIGHT / height]}
      style={{ position: 'absolute', bottom: 0, left: 0, right: 0, height }}
    />
  );
}

export function RoleTabs({ tabs, renderAccessory }: RoleTabsProps) {
  const bottom = Math.max(useSafeAreaInsets().bottom, 16);
  // On a narrow screen, five labels fit only with a smaller inset.
  const sideInset = useIsNarrowScreen() ? 6 : 16;
  const [barHeight, setBarHeight] = useState(0);
  return (
    <BottomClearanceContext value={bottom + barHeight}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) => {
          const activeName = state.routes[state.index]?.name;
          return (
            <>
              <BottomFade solidHeight={bottom} />
              <View
                className="absolute gap-2"
                style={{ bottom, left: sideInset, right: sideInset }}
                onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}
              >
                {renderAccessory?.(activeName)}
                <TabBar tabs={tabs} activeName={activeName} onSelect={(name) => navigation.navigate(name)} />
              </View>
            </>
          );
        }}
      >
        {tabs.map(({ name, label }) => (
          <Tabs.Screen key={name} name={name} options={{ title: label }} />
        ))}
      </Tabs>
    </BottomClearanceContext>
  );
}
