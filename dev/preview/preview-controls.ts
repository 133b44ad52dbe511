import type { Href } from 'expo-router';

import type { StandInGateways } from '../stand-ins/stand-in-gateways';

/** What browser automation can drive in the preview, through `window.hotpass`. */
export interface PreviewControls {
  gateways: StandInGateways;
  signIn: (uid: string) => Promise<void>;
  navigate: (path: Href) => void;
  advanceClock: (instant: number) => Promise<void>;
}

declare global {
  interface Window {
    hotpass: PreviewControls;
  }
}
