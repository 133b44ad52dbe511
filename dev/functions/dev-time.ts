/** The time of a local stack. It is stored in a file, because several processes read it synchronously. */
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { getStackDirectory } from '../stack/stack-directory';

function getOffsetFilePath(): string {
  return path.join(getStackDirectory(), 'clock-offset-ms');
}

/** Returns the stack's time minus the machine's time, in milliseconds. */
export function getClockOffset(): number {
  const filePath = getOffsetFilePath();
  return existsSync(filePath) ? Number(readFileSync(filePath, 'utf8')) : 0;
}

export function setClockOffset(offsetMs: number): void {
  const filePath = getOffsetFilePath();
  // The rename is atomic, so a concurrent `getClockOffset` never reads an empty file.
  writeFileSync(`${filePath}.next`, String(offsetMs));
  renameSync(`${filePath}.next`, filePath);
}

export function getDevTime(): number {
  return Date.now() + getClockOffset();
}

/** The clock continues to run from `instant`. */
export function setDevTime(instant: number): void {
  setClockOffset(instant - Date.now());
}
