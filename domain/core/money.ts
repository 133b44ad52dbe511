const POUNDS_PATTERN = /^£?\s*(\d{1,7})(?:[.,](\d{0,2}))?$/;

/** Accepts `£16`, `16.5` and `16,50`. Returns null for anything else, including the ambiguous `1,650`. */
export function parsePoundsToPence(text: string): number | null {
  const match = POUNDS_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, pounds, pence = ''] = match;
  return Number(pounds) * 100 + Number(pence.padEnd(2, '0'));
}

const poundsFormat = new Intl.NumberFormat('en-GB', { style: 'currency', currency: 'GBP' });

/** Formats 172800 as `£1,728.00`. */
export function formatPence(pence: number): string {
  return poundsFormat.format(pence / 100);
}
