import { Tabs } from 'expo-router/js-tabs';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomClearanceContext } from '../../hooks/use-bottom-clearance';
import { useIsNarrowScreen } from '../../hooks/use-is-narrow-screen';
import { TabBar, type Tab } from '../shared/TabBar';

interface RoleTabsProps {
  tabs: Tab[];
  /** Renders a bar that floats above the tabs. */
  renderAccessory?: (activeName: string | undefined) => ReactNode;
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
            <View
              className="absolute gap-2"
              style={{ bottom, left: sideInset, right: sideInset }}
              onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}
            >
              {renderAccessory?.(activeName)}
              <TabBar tabs={tabs} activeName={activeName} onSelect={(name) => navigation.navigate(name)} />
            </View>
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
