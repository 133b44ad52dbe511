import type { Booking } from '../bookings/booking';
import { DAY_MS } from '../core/durations';
import { LEVEL_LABELS, type ChefLevel } from '../core/levels';
import { getLondonTime } from '../core/london-time';
import { formatPence } from '../core/money';
import type { NotificationType } from '../notifications/notification';

export const ALERT_PREFERENCES = ['all_matches', 'own_level', 'urgent_only'] as const;
export type AlertPreference = (typeof ALERT_PREFERENCES)[number];

export const DEFAULT_ALERT_PREFERENCE: AlertPreference = 'all_matches';

/** London times. The start is inclusive and the end is exclusive. */
export const QUIET_HOURS = { start: '22:00', end: '07:00' };

const MAX_ALERT_AGE_MS = 30 * DAY_MS;

export function meetsAlertPreference(
  {
    alertPreference = DEFAULT_ALERT_PREFERENCE,
    level,
  }: { alertPreference?: AlertPreference; level: ChefLevel },
  job: Pick<Booking, 'level' | 'urgent'>,
): boolean {
  if (alertPreference === 'own_level') return job.level === level;
  return alertPreference === 'all_matches' || job.urgent;
}

/** True during quiet hours for an alert or an invitation to a job that is not urgent. */
export function isPushSilenced(type: NotificationType, now: number): boolean {
  if (type !== 'job_alert' && type !== 'invitation') return false;
  const time = getLondonTime(now);
  return time >= QUIET_HOURS.start || time < QUIET_HOURS.end;
}

/** Returns the TTL value of an alert: a day after its job's `endsAt`, and at most 30 days after `createdAt`. */
export function calculateAlertRetainUntil(jobEndsAt: number, createdAt: number): Date {
  return new Date(Math.min(jobEndsAt + DAY_MS, createdAt + MAX_ALERT_AGE_MS));
}

/** Returns `Urgent: Chef de partie, £16.00 an hour`. */
export function formatAlertTitle({
  level,
  ratePence,
  urgent,
}: Pick<Booking, 'level' | 'ratePence' | 'urgent'>): string {
  const summary = `${LEVEL_LABELS[level]}, ${formatPence(ratePence)} an hour`;
  return urgent ? `Urgent: ${summary}` : summary;
}
