import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

/** A problem that the developer can fix. It is printed as one line, without a stack trace. */
export class SetupError extends Error {}

export function findExecutable(name: string): string | null {
  const { status, stdout } = spawnSync('which', [name], { encoding: 'utf8' });
  return status === 0 ? stdout.trim() : null;
}

export function requireExecutable(name: string, installHint: string): void {
  if (!findExecutable(name)) throw new SetupError(`${name} is not on PATH: ${installHint}.`);
}

async function isPortFree(host: string, port: number): Promise<boolean> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

export async function requireFreePorts(host: string, ports: number[]): Promise<void> {
  for (const port of ports) {
    if (!(await isPortFree(host, port))) {
      throw new SetupError(`Port ${port} is in use: stop its process, or set EXPO_PUBLIC_PORT_OFFSET=100.`);
    }
  }
}
