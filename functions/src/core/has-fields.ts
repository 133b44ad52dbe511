import { isDeepStrictEqual } from 'node:util';

/** Returns true when `stored` exists and writing `fields` to it would change nothing. */
export function hasFields<Data extends object>(stored: Data | undefined, fields: Partial<Data>): boolean {
  return stored !== undefined && isDeepStrictEqual({ ...stored, ...fields }, { ...stored });
}
