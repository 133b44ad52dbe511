import { toNormalised } from 'postcode';

/** Returns the postcode in upper case with one space (`W1A 0AX`), or null if `text` is not one. */
export function parsePostcode(text: string): string | null {
  return toNormalised(text.replace(/\s/g, ''));
}
