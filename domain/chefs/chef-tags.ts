/** Cuisines and skills are tags: a chef picks from these suggestions or adds their own. */
export const SUGGESTED_CUISINES = [
  'Modern British',
  'French',
  'Italian',
  'Mediterranean',
  'Indian',
  'Middle Eastern',
  'Japanese',
  'Chinese',
  'Caribbean',
  'Plant-based',
];

export const SUGGESTED_SKILLS = [
  'Grill',
  'Sauces',
  'Fish',
  'Larder',
  'Pastry',
  'Butchery',
  'Breakfast',
  'Banqueting',
  'Menu planning',
  'Allergen management',
];

export const MAX_TAG_COUNT = 30;
export const MAX_TAG_LENGTH = 40;

/** Keeps the first of any tags that differ only in letter case. */
export function removeDuplicateTags(tags: readonly string[]): string[] {
  const lowerCaseTags = tags.map((tag) => tag.toLowerCase());
  return tags.filter((tag, index) => lowerCaseTags.indexOf(tag.toLowerCase()) === index);
}
