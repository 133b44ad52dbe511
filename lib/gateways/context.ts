import { createContext, use } from 'react';

import type { AppGateways } from './types';

export const GatewaysContext = createContext<AppGateways | null>(null);

export function useGateways(): AppGateways {
  const gateways = use(GatewaysContext);
  if (!gateways) throw new Error('useGateways was called outside GatewaysContext');
  return gateways;
}
