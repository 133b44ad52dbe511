import type { VenueCopy } from '../accounts/venue';
import type { ChefLevel } from '../core/levels';
import type { FeedFields } from '../matching/feed/feed-fields';
import type { Interval, ScheduleTerms } from './schedule';

export type BookingStatus = 'draft' | 'open' | 'filled' | 'in_progress' | 'completed' | 'cancelled';

/** Chefs can read every posted booking, so it holds no chef's id or name. */
export interface Booking extends VenueCopy, ScheduleTerms, Interval, FeedFields {
  id: string;
  clientId: string;
  level: ChefLevel;
  levelRank: number;
  workingWeekdays: number[];
  breakMins: number;
  /** Shifts per hired chef; 0 for a permanent role. */
  shiftCount: number;
  chefsNeeded: number;
  ratePence: number;
  urgent: boolean;
  duties: string;
  dressCode: string;
  notes: string;
  status: BookingStatus;
  /** From `deriveBookingState`. */
  acceptsApplications: boolean;
  /** Why the booking closed before its work was done; otherwise null. */
  closeReason: 'cancelled_by_client' | 'expired' | 'ended_early' | 'closed_by_staff' | null;
  hiredCount: number;
  /** The number of applications that have a `hireEnd`. Absent means 0. */
  endedHireCount?: number;
  /** Dates that a new hire would not get, because an ended hire's shift or cover still fills them. */
  filledDates?: string[];
  /** True for a booking that `findCover` posted. */
  isCover?: boolean;
  /** True once staff have removed the job after a report. It cannot be edited, and never reopens. */
  isRemoved?: boolean;
  /** Applications that are `applied` or `shortlisted`. */
  pendingApplicantCount: number;
  /** From `maskChefCount`: 0 stands for any count under 5. */
  alertedChefCount: number;
  firstClockInAt: number | null;
  createdAt: number;
  postedAt: number | null;
}
