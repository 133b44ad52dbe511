/** Runs one backend, on the ports of `EXPO_PUBLIC_PORT_OFFSET`, until it is interrupted. */
import { startBackend } from './backend';
import { runScript } from './lifecycle';

runScript(async () => {
  await startBackend();
  console.log('Backend ready');
  return new Promise<never>(() => undefined);
});
