import './global.css';

import { ExpoRoot } from 'expo-router';

import { GatewaysContext } from './lib/gateways/context';
import type { AppGateways } from './lib/gateways/types';

const routes = require.context('./app');

export function App({ gateways }: { gateways: AppGateways }) {
  return (
    <GatewaysContext value={gateways}>
      <ExpoRoot context={routes} />
    </GatewaysContext>
  );
}
