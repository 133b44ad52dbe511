import { randomUUID } from 'node:crypto';

import { buildVenueCopy, type Venue } from '../../domain/accounts/venue';
import type { Booking } from '../../domain/bookings/booking';
import { calculateBookingInterval, deriveBookingState } from '../../domain/bookings/booking-state';
import { buildScheduledShift, buildShiftSchedule, type ScheduleTerms } from '../../domain/bookings/schedule';
import type { ChefProfile } from '../../domain/chefs/chef-profile';
import { addDays, ALL_WEEKDAYS } from '../../domain/core/calendar';
import { getLevelRank } from '../../domain/core/levels';
import { getLondonDate } from '../../domain/core/london-time';
import { formatShortName } from '../../domain/core/text/format-text';
import { deriveFeedFields } from '../../domain/matching/feed/feed-fields';
import { buildHiredShift, type Shift } from '../../domain/shifts/shift';

/** Defaults to an open CDP shift on the day after `now`, 09:00–17:30 at £16. Derived fields follow `overrides`. */
export function buildBooking(venue: Venue, now: number, overrides: Partial<Booking> = {}): Booking {
  const { level = 'cdp', startDate = addDays(getLondonDate(now), 1), status = 'open' } = overrides;
  const terms = {
    type: 'temp_shift',
    startDate,
    endDate: startDate,
    shiftStart: '09:00',
    shiftEnd: '17:30',
    endsNextDay: false,
    workingWeekdays: ALL_WEEKDAYS,
    ...overrides,
  } satisfies ScheduleTerms;
  const booking = {
    id: randomUUID(),
    clientId: venue.clientId,
    ...buildVenueCopy(venue),
    level,
    levelRank: getLevelRank(level),
    breakMins: 30,
    shiftCount: buildShiftSchedule(terms).length,
    chefsNeeded: 1,
    ratePence: 1600,
    urgent: false,
    duties: 'Grill section. Dinner for about 90 covers.',
    dressCode: 'Whites and safety shoes.',
    notes: '',
    status,
    closeReason: null,
    hiredCount: 0,
    pendingApplicantCount: 0,
    alertedChefCount: 0,
    firstClockInAt: null,
    createdAt: now,
    postedAt: status === 'draft' ? null : now,
    ...calculateBookingInterval(terms, now),
    ...terms,
  };
  return { ...booking, ...deriveBookingState(booking, now), ...deriveFeedFields(booking, now), ...overrides };
}

/** Defaults to the chef's `scheduled` shift on the booking's start date. */
export function buildShift(
  booking: Booking,
  chef: Pick<ChefProfile, 'id' | 'fullName'>,
  overrides: Partial<Shift> = {},
): Shift {
  const scheduledShift = buildScheduledShift(overrides.date ?? booking.startDate, booking);
  const hiredChef = { chefId: chef.id, chefName: formatShortName(chef.fullName) };
  return { ...buildHiredShift(booking, hiredChef, scheduledShift), ...overrides };
}
