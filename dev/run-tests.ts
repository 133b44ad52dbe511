/** `npm test`: starts the backend on its own ports and passes the arguments on to Jest. */
import { startBackend, switchToIsolatedPorts } from './stack/backend';
import { runScript } from './stack/lifecycle';
import { runCommand } from './stack/service';

runScript(async () => {
  switchToIsolatedPorts();
  await startBackend();
  // Screen tests share the one project that the Functions emulator serves, so files run one at a time.
  return runCommand('jest', ['--maxWorkers=1', '--workerIdleMemoryLimit=1500MB', ...process.argv.slice(2)]);
});
