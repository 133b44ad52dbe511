import { setGlobalOptions } from 'firebase-functions/options';

import { FUNCTIONS_REGION } from '../../domain/core/region';
import { createFunctions } from '../../functions/src/create-functions';
import { createEmulatorAdminApp } from '../admin-app';
import { createDevCallables } from './dev-callables';
import { disableKeepAlive } from './disable-keep-alive';
import { createDevServerGateways } from './gateways';
import { createMarkerTrigger } from './trigger-queue';
import { wrapTriggers } from './wrap-triggers';

disableKeepAlive();
createEmulatorAdminApp();
setGlobalOptions({ region: FUNCTIONS_REGION });

module.exports = {
  ...wrapTriggers(createFunctions(createDevServerGateways())),
  ...createDevCallables(),
  handleTriggerMarker: createMarkerTrigger(),
};
