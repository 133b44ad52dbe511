import type { Booking } from '../bookings/booking';
import type { ChefTally } from './match-count';

/** The parts of a booking whose change can start a fan-out. */
export interface AlertTerms {
  /** 0 while the booking accepts no applications. */
  vacancyCount: number;
  ratePence: number;
  urgent: boolean;
}

/** One traversal of a booking's matching chefs, saved after every page. */
export interface AlertPass extends ChefTally {
  /** The sort values of the last candidate that was processed. Null before the first page. */
  cursor: (number | string)[] | null;
  alertedCount: number;
}

/** `alertRuns/{bookingId}`: the state of a booking's alerts. Only staff can read it. */
export interface AlertRun {
  id: string;
  /** The terms that the latest trigger read, so that a repeated or late event finds no change. */
  terms: AlertTerms;
  /** Part of each alert's id: a chef gets at most one alert per round. */
  round: number;
  /** Null when no fan-out is in progress. */
  pass: AlertPass | null;
  /** The exact number of chefs that the largest completed pass reached. */
  alertedCount: number;
}

const UNPOSTED_TERMS: AlertTerms = { vacancyCount: 0, ratePence: 0, urgent: false };
const NEW_PASS: AlertPass = { cursor: null, matchingCount: 0, unavailableCount: 0, alertedCount: 0 };

export function getAlertTerms(booking: Booking | undefined): AlertTerms {
  if (!booking || booking.status === 'draft') return UNPOSTED_TERMS;
  const { acceptsApplications, chefsNeeded, hiredCount, ratePence, urgent } = booking;
  return { vacancyCount: acceptsApplications ? chefsNeeded - hiredCount : 0, ratePence, urgent };
}

/** Returns the run of a booking that has none yet. A posted `previous` had its first round in format 1. */
export function buildInitialAlertRun(bookingId: string, previous: Booking | undefined): AlertRun {
  return {
    id: bookingId,
    terms: getAlertTerms(previous),
    round: previous && previous.status !== 'draft' ? 1 : 0,
    pass: null,
    alertedCount: previous?.alertedChefCount ?? 0,
  };
}

/**
 * Returns `run` after its booking reached `terms`. A new vacancy or newly urgent booking starts a round. A
 * higher rate repeats the current round, which reaches only the chefs who have not had its alert.
 */
export function advanceAlertRun(run: AlertRun, terms: AlertTerms): AlertRun {
  if (terms.vacancyCount === 0) return { ...run, terms, pass: null };
  if (terms.vacancyCount > run.terms.vacancyCount || (terms.urgent && !run.terms.urgent)) {
    return { ...run, terms, round: run.round + 1, pass: NEW_PASS };
  }
  return { ...run, terms, pass: terms.ratePence > run.terms.ratePence ? NEW_PASS : run.pass };
}

export function getAlertId({ id, round }: AlertRun, chefId: string): string {
  return round === 1 ? `job_${id}_${chefId}` : `job_${id}_${chefId}_${round}`;
}
