import { fix, toNormalised } from 'postcode';

/** Returns the postcode in upper case with one space (`W1A 0AX`), or null if `text` is not one. */
export function parsePostcode(text: string): string | null {
  const compactText = text.replace(/[\s-]/g, '');
  // `fix` swaps O with 0 and I with 1 where the format allows only one of them.
  return toNormalised(compactText) ?? toNormalised(fix(compactText));
}
