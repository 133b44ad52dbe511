/** A Jest setup file that points each worker at the backend that `npm test` started for it. */
import { getPortOffset, PORT_OFFSET_STEP, setEmulatorEnvironment } from '../../dev/environment';

const workerIndex = Number(process.env.JEST_WORKER_ID) - 1;
process.env.EXPO_PUBLIC_PORT_OFFSET = String(getPortOffset() + workerIndex * PORT_OFFSET_STEP);
setEmulatorEnvironment();
