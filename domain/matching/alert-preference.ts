export const ALERT_PREFERENCES = ['all_matches', 'own_level', 'urgent_only'] as const;
export type AlertPreference = (typeof ALERT_PREFERENCES)[number];

export const DEFAULT_ALERT_PREFERENCE: AlertPreference = 'all_matches';
