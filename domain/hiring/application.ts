import type { VenueType } from '../accounts/venue';
import type { Booking } from '../bookings/booking';
import type { Interval, ScheduleTerms } from '../bookings/schedule';
import type { ChefProfile } from '../chefs/chef-profile';
import { formatShortName } from '../core/format-text';
import type { ChefLevel } from '../core/levels';
import { evaluateMatch } from '../matching/matching';

export type ApplicationStatus = 'applied' | 'shortlisted' | 'hired' | 'declined' | 'withdrawn';

export type ApplicationCloseReason =
  | 'booking_filled'
  | 'booking_closed'
  | 'booking_cancelled'
  | 'shift_clash'
  | 'declined_by_client'
  | 'withdrawn_by_chef'
  | 'released_by_client';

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

/** `applications/{bookingId_chefId}` */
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
  /** Whole kilometres, so that it does not reveal the chef's home. */
  distanceKm: number;
  isMatch: boolean;
  /** True once staff have logged an interview for this application. It splits their queue. */
  isInterviewed: boolean;
  job: ApplicationJob;
  appliedAt: number;
  updatedAt: number;
}

/** `interviews/{applicationId}`: apart from the application, because the chef cannot read it. */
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

/** The chef can reactivate an application that the server closed, but not one that a person closed. */
export function canReactivateApplication({ closeReason }: Pick<Application, 'closeReason'>): boolean {
  return closeReason === 'booking_filled' || closeReason === 'shift_clash';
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

export function buildNewApplication(booking: Booking, chef: ChefProfile, now: number): Application {
  const { isMatch, distanceKm } = evaluateMatch(chef, booking);
  return {
    id: getApplicationId(booking.id, chef.id),
    bookingId: booking.id,
    chefId: chef.id,
    clientId: booking.clientId,
    status: 'applied',
    closeReason: null,
    attemptNumber: 1,
    chefName: formatShortName(chef.fullName),
    chefLevel: chef.level,
    chefSkills: chef.skills,
    ratingAvg: chef.ratingAvg,
    ratingCount: chef.ratingCount,
    shiftsCompleted: chef.shiftsCompleted,
    distanceKm: Math.round(distanceKm),
    isMatch,
    isInterviewed: false,
    job: buildApplicationJob(booking),
    appliedAt: now,
    updatedAt: now,
  };
}
