import Constants from 'expo-constants';

import { createPhoneGateways, phoneAuthPersistence } from '../../lib/gateways/phone-gateways';
import { registerApp } from '../../register-app';
import { connectToEmulators } from '../emulator-connection';
import { getDevClockTime } from '../panel/dev-clock';
import { DevPanel } from '../panel/DevPanel';
import { StandInPush } from '../stand-ins/stand-in-push';
import { createStandInCardForm } from '../stand-ins/StandInCardForm';

// The emulators run on the machine that serves this bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0];
const firebase = connectToEmulators({ persistence: phoneAuthPersistence, host });

registerApp(
  {
    ...createPhoneGateways(firebase),
    push: new StandInPush(),
    CardForm: createStandInCardForm(firebase.functions),
    getCurrentTime: getDevClockTime,
  },
  ({ children }) => <DevPanel firebase={firebase}>{children}</DevPanel>,
);
