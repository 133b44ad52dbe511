import { addDays } from '../core/calendar';
import { getLondonDate } from '../core/london-time';
import type { Application } from './application';

/** Staff can log a recent interview that preceded the application, or its reactivation. */
const MAX_INTERVIEW_LEAD_DAYS = 30;

export function getEarliestInterviewDate({ appliedAt }: Application): string {
  return addDays(getLondonDate(appliedAt), -MAX_INTERVIEW_LEAD_DAYS);
}

/** A booking that starts today, or has already started, needs its interviews today. */
export function isSameDayJob({ startDate }: Application['job'], today: string): boolean {
  return startDate <= today;
}

export function isPriorityApplication({ job }: Application, today: string): boolean {
  return job.urgent || isSameDayJob(job, today);
}
