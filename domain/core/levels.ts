/** Ordered from the most junior to the most senior. */
export const CHEF_LEVELS = ['commis', 'demi', 'cdp', 'sous', 'head'] as const;
export type ChefLevel = (typeof CHEF_LEVELS)[number];

export const LEVEL_LABELS: Record<ChefLevel, string> = {
  commis: 'Commis chef',
  demi: 'Demi chef',
  cdp: 'Chef de partie',
  sous: 'Sous chef',
  head: 'Head chef',
};

export const LEVEL_SHORT_LABELS: Record<ChefLevel, string> = {
  commis: 'Commis',
  demi: 'Demi',
  cdp: 'CDP',
  sous: 'Sous',
  head: 'Head',
};

/** Returns the stored `levelRank`: 1 for commis to 5 for head. */
export function getLevelRank(level: ChefLevel): number {
  return CHEF_LEVELS.indexOf(level) + 1;
}
