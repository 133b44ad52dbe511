import type { VenueType } from '../accounts/venue';
import type { Booking } from '../bookings/booking';
import type { Interval, ScheduleTerms } from '../bookings/schedule';
import type { ChefProfile } from '../chefs/chef-profile';
import type { ChefLevel } from '../core/levels';
import { formatShortName } from '../core/text/format-text';
import { calculateDisclosedDistanceKm } from '../matching/chef-privacy';
import { evaluateMatch } from '../matching/matching';

export type ApplicationStatus = 'applied' | 'shortlisted' | 'hired' | 'declined' | 'withdrawn';

export type ApplicationCloseReason =
  | 'booking_filled'
  | 'booking_closed'
  | 'booking_cancelled'
  | 'shift_clash'
  | 'permanent_hire'
  | 'declined_by_client'
  | HireEndCause;

/** The causes that end one hire while its booking continues. */
export type HireEndCause = 'withdrawn_by_chef' | 'released_by_client' | 'no_show' | 'cancelled_by_staff';

export const APPLICATION_STATUSES: ApplicationStatus[] = [
  'applied',
  'shortlisted',
  'hired',
  'declined',
  'withdrawn',
];

/** The statuses that a booking's `pendingApplicantCount` counts. */
export const PENDING_APPLICATION_STATUSES: ApplicationStatus[] = ['applied', 'shortlisted'];

/** The booking's terms, copied so that a list of applications needs no read per row. */
interface ApplicationJob extends ScheduleTerms, Interval {
  venueName: string;
  venueType: VenueType;
  level: ChefLevel;
  ratePence: number;
  shiftCount: number;
  urgent: boolean;
}

interface HireEnd {
  endedAt: number;
  /** The words of whoever ended the hire. The chef, the client and staff can read them. */
  reason: string | null;
  /** Counted with `isWorkedShift` at `endedAt`, and again when staff resolve a dispute. */
  workedShiftCount: number;
}

/** `applications/{bookingId_chefId}`. While it is pending, `refreshApplicant` keeps the chef's fields current. */
export interface Application {
  id: string;
  bookingId: string;
  chefId: string;
  clientId: string;
  status: ApplicationStatus;
  closeReason: ApplicationCloseReason | null;
  /** 1 at first, and 1 more at each reactivation. Notification ids include it. */
  attemptNumber: number;
  /** From `formatShortName`. */
  chefName: string;
  chefLevel: ChefLevel;
  chefSkills: string[];
  ratingAvg: number;
  ratingCount: number;
  shiftsCompleted: number;
  /** The chef's approved shifts for this client. Absent means 0. */
  clientShiftCount?: number;
  /** From `calculateDisclosedDistanceKm`. Null once the venue has moved: a new value would help to locate the chef. */
  distanceKm: number | null;
  /** False while `distanceKm` is null. */
  isMatch: boolean;
  /** True while `findEligibilityRefusal` refuses the chef. The client is not told why. */
  isChefUnavailable?: boolean;
  /** On an application for a permanent role: the start date of another one that the chef is hired for. */
  otherRoleStartDate?: string | null;
  /** True if `status` was `shortlisted` when the application was hired or closed. */
  wasShortlisted?: boolean;
  /** Set when a hired application closes. */
  hireEnd?: HireEnd;
  /** True once staff have logged an interview for this application. It selects the segment of their queue. */
  isInterviewed: boolean;
  job: ApplicationJob;
  appliedAt: number;
  updatedAt: number;
}

/** `interviews/{applicationId}`: a separate document, because the chef must not read it. */
export interface Interview {
  id: string;
  bookingId: string;
  chefId: string;
  clientId: string;
  interviewNote: string;
  interviewedAt: number;
}

export function getApplicationId(bookingId: string, chefId: string): string {
  return `${bookingId}_${chefId}`;
}

export function isApplicationPending({ status }: Pick<Application, 'status'>): boolean {
  return PENDING_APPLICATION_STATUSES.includes(status);
}

/** The chef can reactivate an application that another hire closed, but not one that a person closed. */
export function canReactivateApplication({ closeReason }: Pick<Application, 'closeReason'>): boolean {
  return (
    closeReason === 'booking_filled' || closeReason === 'shift_clash' || closeReason === 'permanent_hire'
  );
}

export function isShortlisted({ status, wasShortlisted }: Application): boolean {
  return status === 'shortlisted' || wasShortlisted === true;
}

export function buildApplicationJob(booking: Booking): ApplicationJob {
  const { type, startDate, endDate, shiftStart, shiftEnd, endsNextDay, workingWeekdays, startsAt, endsAt } =
    booking;
  const { venueName, venueType, level, ratePence, shiftCount, urgent } = booking;
  const schedule = {
    type,
    startDate,
    endDate,
    shiftStart,
    shiftEnd,
    endsNextDay,
    workingWeekdays,
    startsAt,
    endsAt,
  };
  return { ...schedule, venueName, venueType, level, ratePence, shiftCount, urgent };
}

/** Returns the fields of `chef` that an application to a booking of `clientId` copies. */
export function buildChefCopy(chef: ChefProfile, clientId: string) {
  return {
    chefName: formatShortName(chef.fullName),
    chefLevel: chef.level,
    chefSkills: chef.skills,
    ratingAvg: chef.ratingAvg,
    ratingCount: chef.ratingCount,
    shiftsCompleted: chef.shiftsCompleted,
    clientShiftCount: chef.shiftCountsByClient?.[clientId] ?? 0,
  } satisfies Partial<Application>;
}

/** Call it only after an action of the chef: a client who could trigger it could bisect on `isMatch`. */
export function buildMatchCopy(chef: ChefProfile, booking: Booking) {
  return {
    distanceKm: calculateDisclosedDistanceKm(chef, booking),
    isMatch: evaluateMatch(chef, booking).isMatch,
  } satisfies Partial<Application>;
}

export function buildNewApplication(booking: Booking, chef: ChefProfile, now: number): Application {
  return {
    id: getApplicationId(booking.id, chef.id),
    bookingId: booking.id,
    chefId: chef.id,
    clientId: booking.clientId,
    status: 'applied',
    closeReason: null,
    attemptNumber: 1,
    ...buildChefCopy(chef, booking.clientId),
    ...buildMatchCopy(chef, booking),
    isInterviewed: false,
    job: buildApplicationJob(booking),
    appliedAt: now,
    updatedAt: now,
  };
}
