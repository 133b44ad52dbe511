import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import path from 'node:path';

import { addCleanup, isShuttingDown, shutDown } from './lifecycle';
import { getStackDirectory } from './stack-directory';

interface ServiceOptions {
  name: string;
  command: string;
  args: string[];
  env?: Record<string, string>;
  /** The service is ready once its output matches. */
  readyPattern: RegExp;
}

/** Starts a long-running process that logs to a file, and resolves when it is ready. */
export function startService({ name, command, args, env, readyPattern }: ServiceOptions): Promise<void> {
  const logPath = path.join(getStackDirectory(), `${name}.log`);
  const logStream = createWriteStream(logPath);
  // Detached, so that Ctrl-C reaches it once, through the cleanup: a second SIGINT skips its clean shutdown.
  const child = spawn(command, args, {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  const exited = once(child, 'exit');
  addCleanup(async () => {
    child.kill('SIGINT');
    await exited;
    // An interrupted start can leave a worker behind in the service's process group.
    spawnSync('pkill', ['-g', String(child.pid)]);
  });
  child.on('exit', (exitCode) => {
    if (isShuttingDown()) return;
    console.error(`${name} exited with code ${exitCode}: see ${path.relative('.', logPath)}.`);
    void shutDown(1);
  });
  return new Promise((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk: Buffer) => {
        logStream.write(chunk);
        if (readyPattern.test(chunk.toString())) resolve();
      });
    }
  });
}

/** Runs a command on this terminal and returns its exit code. `isQuiet` hides its standard output. */
export async function runCommand(
  command: string,
  args: string[],
  { env, isQuiet = false }: { env?: Record<string, string>; isQuiet?: boolean } = {},
): Promise<number> {
  const child = spawn(command, args, {
    env: { ...process.env, ...env },
    stdio: ['inherit', isQuiet ? 'ignore' : 'inherit', 'inherit'],
  });
  addCleanup(() => child.kill('SIGINT'));
  const [exitCode] = (await once(child, 'exit')) as [number | null];
  return exitCode ?? 1;
}
