/** Returns `1 shift` or `12 shifts`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns `8.00 h`. */
export function formatHours(hours: number): string {
  return `${hours.toFixed(2)} h`;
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
