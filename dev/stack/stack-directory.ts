import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { getPortOffset } from '../environment';

/**
 * Returns the git-ignored directory for this stack's logs, clock and temporary files. The emulated
 * functions have another working directory, so they receive the path as `HOTPASS_STACK_DIRECTORY`.
 */
export function getStackDirectory(): string {
  const directory =
    process.env.HOTPASS_STACK_DIRECTORY ?? path.resolve('.emulators', String(getPortOffset()));
  mkdirSync(directory, { recursive: true });
  return directory;
}
