export const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';
const ZERO_WIDTH_SPACE = '\u200b';

/** Returns `text` with no line break opportunity at a space or an en dash. For display only. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, NO_BREAK_SPACE).replace(/–/g, `–${WORD_JOINER}`);
}

/** Returns `email` with a line break opportunity before its `@`. For display only. */
export function allowEmailLineBreak(email: string): string {
  return email.replace('@', `${ZERO_WIDTH_SPACE}@`);
}

/** Returns `1 shift` or `12 shifts`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-GB')} ${count === 1 ? singular : plural}`;
}

/** Returns `8.00 h`. */
export function formatHours(hours: number): string {
  return `${hours.toLocaleString('en-GB', { minimumFractionDigits: 2, maximumFractionDigits: 2 })} h`;
}

function splitName(name: string): { firstName: string; lastInitial: string } {
  const [firstName = '', ...otherNames] = name.trim().split(/\s+/);
  const [lastInitial = ''] = otherNames.at(-1) ?? '';
  return { firstName, lastInitial: lastInitial.toUpperCase() };
}

/** Returns `Amara O.`, the form of a chef's name that clients see. */
export function formatShortName(fullName: string): string {
  const { firstName, lastInitial } = splitName(fullName);
  return lastInitial ? `${firstName} ${lastInitial}.` : firstName;
}

/** Returns `AO`. */
export function formatInitials(name: string): string {
  const { firstName, lastInitial } = splitName(name);
  const [firstInitial = ''] = firstName;
  return firstInitial.toUpperCase() + lastInitial;
}
