import { readAppConfig } from './lib/app-config';
import { connectFirebase } from './lib/gateways/firebase';
import { createPhoneGateways, phoneAuthPersistence } from './lib/gateways/phone-gateways';
import { registerApp } from './register-app';

registerApp(createPhoneGateways(connectFirebase(readAppConfig().firebase, phoneAuthPersistence)));
