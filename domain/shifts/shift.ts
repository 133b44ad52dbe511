import { pickVenueCopy, type VenueCopy } from '../accounts/venue';
import type { Booking } from '../bookings/booking';
import type { ScheduledShift } from '../bookings/schedule';
import type { ChefLevel } from '../core/levels';
import type { WorkedPeriod } from '../pay/pay';
import { calculateReminderTimes, type RunningLateMins } from './lateness';

export type ShiftStatus =
  'scheduled' | 'clocked_in' | 'clocked_out' | 'approved' | 'disputed' | 'paid' | 'cancelled';

export type ShiftFlag =
  'outside_geofence' | 'location_unavailable' | 'late_sync' | 'clock_skew' | 'max_hours_exceeded';

export type CancellationCause =
  | 'booking_cancelled'
  | 'booking_ended_early'
  | 'released_by_client'
  | 'withdrawn_by_chef'
  | 'no_show'
  | 'cancelled_by_staff'
  | 'not_worked';

export type AbsenceKind = 'no_show' | 'short_notice_withdrawal';

/** `chef` is a contested no-show. The last four are automatic. */
export type DisputeSource =
  'client' | 'staff' | 'chef' | 'no_clock_out' | 'cancelled_shift' | 'overlap' | 'late_sync';

type ShiftChange =
  | { kind: 'cancelled'; cause: CancellationCause | null }
  | { kind: 'disputed'; source: DisputeSource }
  | { kind: 'approved'; hours: number }
  | { kind: 'corrected'; hours: number; period: WorkedPeriod }
  | { kind: 'adjusted'; hours: number }
  | { kind: 'hours_kept' };

export type ShiftHistoryEntry = ShiftChange & {
  /** Null for a change that was stored before shifts had a history. */
  occurredAt: number | null;
  /** A person's words, which the chef, the client and staff can all read. */
  reason: string | null;
};

export const COVER_STATUSES = ['offered', 'posted', 'withheld'] as const;

/** The client reads this document, so clock coordinates are in `clockEvents` and not here. */
export interface Shift extends VenueCopy, ScheduledShift {
  id: string;
  bookingId: string;
  chefId: string;
  clientId: string;
  /** From `formatShortName`. */
  chefName: string;
  level: ChefLevel;
  ratePence: number;
  breakMins: number;
  status: ShiftStatus;
  clockInAt: number | null;
  clockOutAt: number | null;
  /** Distance from the venue: to the nearest 50 m, or whole kilometres beyond 1 km. */
  clockInDistanceM: number | null;
  clockOutDistanceM: number | null;
  flags: ShiftFlag[];
  /** Set from clock-out onwards, and always on an `approved` or `paid` shift. */
  hours: number | null;
  grossPence: number | null;
  disputeNote: string | null;
  disputeSource: DisputeSource | null;
  /** Times that staff approved in place of the clocked ones. */
  correction: WorkedPeriod | null;
  resolutionNote: string | null;
  approvedAt: number | null;
  isRated: boolean;
  /** Set when a pay run claims the shift. From then on, only that run changes it. */
  payRunId: string | null;
  statementId: string | null;
  invoiceId: string | null;
  /** Oldest first. `getShiftHistory` reads it. */
  history?: ShiftHistoryEntry[];
  /** The cause of the latest cancellation. It describes the shift only while `status` is `cancelled`. */
  cancellationCause?: CancellationCause;
  cancelledAt?: number;
  /** Set with a cancellation that counts against the chef. It counts only while `status` is `cancelled`. */
  absenceKind?: AbsenceKind;
  /**
   * Set on a cancelled shift whose date no replacement gets. `offered` lets the client post cover until `endsAt`,
   * `posted` has a `coverBookingId`, and `withheld` replaces the offer unless `canReopenVacancy` holds.
   */
  coverStatus?: (typeof COVER_STATUSES)[number] | null;
  coverBookingId?: string;
  /** Replaces `startsAt` in lateness, for a replacement who was hired after the start. */
  expectedAt?: number;
  /** True when a clock event that changes the hours arrived after a pay run claimed the shift. */
  isAwaitingAdjustment?: boolean;
  /** The delay that the chef announced. */
  runningLateMins?: RunningLateMins;
  /** Each is null once its reminder is sent. */
  lateAlertDueAt?: number | null;
  clockOutReminderDueAt?: number | null;
}

/** Builds a `scheduled` shift with the booking's terms at the time of hire. */
export function buildHiredShift(
  booking: Booking,
  chef: Pick<Shift, 'chefId' | 'chefName'>,
  scheduledShift: ScheduledShift,
): Shift {
  return {
    id: `${booking.id}_${chef.chefId}_${scheduledShift.date}`,
    bookingId: booking.id,
    clientId: booking.clientId,
    chefId: chef.chefId,
    chefName: chef.chefName,
    ...pickVenueCopy(booking),
    ...scheduledShift,
    level: booking.level,
    ratePence: booking.ratePence,
    breakMins: booking.breakMins,
    status: 'scheduled',
    clockInAt: null,
    clockOutAt: null,
    clockInDistanceM: null,
    clockOutDistanceM: null,
    flags: [],
    hours: null,
    grossPence: null,
    disputeNote: null,
    disputeSource: null,
    correction: null,
    resolutionNote: null,
    approvedAt: null,
    isRated: false,
    payRunId: null,
    statementId: null,
    invoiceId: null,
    ...calculateReminderTimes(scheduledShift),
  };
}
