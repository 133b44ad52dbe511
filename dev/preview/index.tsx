import { router } from 'expo-router';
import { browserLocalPersistence } from 'firebase/auth';

import { SERVER_RESPONSE_TIMEOUT_MS } from '../../lib/connection-monitor';
import { registerApp } from '../../register-app';
import { connectToEmulators, signInAsUser } from '../emulator-connection';
import { getPorts } from '../environment';
import { advanceDevClock, getDevClockTime } from '../panel/dev-clock';
import { DeviceControls } from '../panel/DeviceControls';
import { DevPanel } from '../panel/DevPanel';
import { createStandInGateways } from '../stand-ins/stand-in-gateways';
import { addNativeInputStyles, downloadFile, renderSamplePhoto } from './browser-device';
import type { PreviewControls } from './preview-controls';

const firebase = connectToEmulators({
  persistence: browserLocalPersistence,
  host: window.location.hostname,
  // `portOffset` comes from the URL, because a production build would keep an inlined variable in Metro's cache.
  portOffset: Number(window.location.port) - getPorts(0).previewMetro,
});
const gateways = createStandInGateways(firebase, getDevClockTime);
gateways.photos.pickPhoto = renderSamplePhoto;
if (!navigator.webdriver) {
  gateways.sharing.shareFile = downloadFile;
  gateways.connectivity.responseTimeoutMs = SERVER_RESPONSE_TIMEOUT_MS;
}

const controls: PreviewControls = {
  gateways,
  signIn: (uid) => signInAsUser(firebase.auth, uid),
  navigate: (path) => router.navigate(path),
  advanceClock: (instant) => advanceDevClock(firebase.functions, instant),
};
window.hotpass = controls;
addNativeInputStyles();

registerApp(gateways, ({ children }) => (
  <DevPanel
    firebase={firebase}
    isHidden={navigator.webdriver}
    controls={<DeviceControls gateways={gateways} />}
  >
    {children}
  </DevPanel>
));
