import type { Application } from './application';

/** A booking that starts today, or has already started, needs its interviews today. */
export function isSameDayJob({ startDate }: Application['job'], today: string): boolean {
  return startDate <= today;
}

export function isPriorityApplication({ job }: Application, today: string): boolean {
  return job.urgent || isSameDayJob(job, today);
}
