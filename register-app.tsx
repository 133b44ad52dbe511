import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Fragment, type ComponentType, type PropsWithChildren } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { App } from './App';
import type { AppGateways } from './lib/gateways/types';

/** Starts the app. The root layout hides the splash screen once the fonts and the session have loaded. */
export function registerApp(
  gateways: AppGateways,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): void {
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <KeyboardProvider>
      <Wrapper>
        <App gateways={gateways} />
      </Wrapper>
    </KeyboardProvider>
  ));
}
