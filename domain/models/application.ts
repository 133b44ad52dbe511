import type { ChefLevel } from '../levels';
import type { Interval, ScheduleTerms } from '../schedule';
import type { VenueType } from './venue';

export type ApplicationStatus = 'applied' | 'shortlisted' | 'hired' | 'declined' | 'withdrawn';

export type ApplicationCloseReason =
  | 'booking_filled'
  | 'booking_closed'
  | 'shift_clash'
  | 'declined_by_client'
  | 'withdrawn_by_chef'
  | 'released_by_client';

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
