/** The text for a job's dates and pay, and for how it fits a chef's calendar. */
import { formatVenueArea } from '../accounts/venue';
import type { Booking } from '../bookings/booking';
import { formatBookingDates } from '../bookings/format-booking';
import { LEVEL_LABELS, LEVEL_SHORT_LABELS } from '../core/levels';
import { getLondonDate } from '../core/london-time';
import { formatPence } from '../core/money';
import { formatDate, formatTimeRange } from '../core/text/format-dates';
import { formatCount, preventLineBreaks } from '../core/text/format-text';
import { listRemainingShifts } from '../hiring/shift-clash';
import { MIN_REST_HOURS, type AvailabilityResult } from './availability';

const MAX_NAMED_DATE_COUNT = 5;
/** The longest text that fits one line under a card's title, at 390 points wide. */
const MAX_SUBTITLE_LENGTH = 25;

/** Returns `Chef de partie · Soho`, or `CDP · Covent Garden` for a long area. */
export function formatLevelAndArea(booking: Booking): string {
  const area = formatVenueArea(booking);
  const fullText = `${LEVEL_LABELS[booking.level]} · ${area}`;
  return fullText.length <= MAX_SUBTITLE_LENGTH ? fullText : `${LEVEL_SHORT_LABELS[booking.level]} · ${area}`;
}

/** Returns the dates that can still be worked, or `Start now` for a permanent role whose start date has passed. */
export function formatJobDates(booking: Booking, now: number): string {
  const today = getLondonDate(now);
  if (booking.type === 'perm' && booking.startDate < today) return 'Start now';
  const [nextShift] = listRemainingShifts(booking, now);
  const startDate = nextShift?.date ?? booking.startDate;
  const type = booking.type === 'long_temp' && startDate === booking.endDate ? 'temp_shift' : booking.type;
  return formatBookingDates({ type, startDate, endDate: booking.endDate }, today);
}

/** Returns undefined when the cause is unknown, as for a seen job that has only left the feed's results. */
export function describeClosure({ closeReason, hiredCount, chefsNeeded, endsAt }: Booking, now: number) {
  if (closeReason === 'cancelled_by_client') return 'The venue cancelled it.';
  if (closeReason === 'ended_early') return 'The venue ended it early.';
  if (hiredCount >= chefsNeeded) return 'It has been filled.';
  return endsAt <= now ? 'It has ended.' : undefined;
}

/** Returns `£132.00 gross`, or `£132.00 gross a day` for a permanent role. */
export function formatJobPay({ type }: Booking, grossPence: number): string {
  return `${formatPence(grossPence)} gross${type === 'perm' ? ' a day' : ''}`;
}

/** Returns `Wed 13 Jan, Thu 14 Jan and 2 more days`, naming at most `maxCount` distinct `dates`. */
function formatDateList(dates: string[], maxCount = MAX_NAMED_DATE_COUNT): string {
  const distinctDates = [...new Set(dates)];
  const parts = distinctDates.slice(0, maxCount).map((date) => preventLineBreaks(formatDate(date)));
  if (distinctDates.length > maxCount) parts.push(formatCount(distinctDates.length - maxCount, 'more day'));
  const lastPart = parts.pop() ?? '';
  return parts.length === 0 ? lastPart : `${parts.join(', ')} and ${lastPart}`;
}

/** Returns a card's first line, or null when the chef is free. */
export function summarizeConflict({ clashes, dayOffDates }: AvailabilityResult): string | null {
  const clashDates = clashes.map(({ date }) => date);
  if (clashDates.length === 1) return `Clashes with your shift on ${formatDateList(clashDates)}`;
  if (clashDates.length > 1) return `Clashes on ${formatDateList(clashDates, 1)}`;
  return dayOffDates.length > 0 ? `You’re off on ${formatDateList(dayOffDates, 1)}` : null;
}

interface AvailabilityWarning {
  kind: 'clash' | 'dayOff' | 'shortRest';
  title: string;
  description: string;
}

/** Lists Job detail's warnings. A clash prevents applying, so it replaces the other two. */
export function listAvailabilityWarnings(availability: AvailabilityResult): AvailabilityWarning[] {
  const { clashes, dayOffDates, shortRestDates } = availability;
  const [firstClash] = clashes;
  if (firstClash) {
    const datesText = formatDateList(clashes.map(({ date }) => date));
    const timesText = formatTimeRange(firstClash.startsAt, firstClash.endsAt);
    return [
      clashes.length === 1
        ? {
            kind: 'clash',
            title: 'Clashes with your shift',
            description: `You’re working ${datesText}, ${timesText}.`,
          }
        : { kind: 'clash', title: 'Clashes with your shifts', description: `You’re working ${datesText}.` },
    ];
  }
  const warnings: AvailabilityWarning[] = [];
  if (dayOffDates.length > 0) {
    warnings.push({
      kind: 'dayOff',
      title: dayOffDates.length === 1 ? 'Falls on a day off' : 'Falls on your days off',
      description: `You’re off on ${formatDateList(dayOffDates)}. You can still apply.`,
    });
  }
  if (shortRestDates.length > 0) {
    warnings.push({
      kind: 'shortRest',
      title: `Under ${MIN_REST_HOURS} hours’ rest`,
      description: `You have another shift close to this job on ${formatDateList(shortRestDates)}.`,
    });
  }
  return warnings;
}
