import { formatInstant, formatTimeRange } from '../core/text/format-dates';
import { formatHours, preventLineBreaks } from '../core/text/format-text';
import type { WorkedPeriod } from '../pay/pay';
import { formatCancellationCause, formatClockDistance } from './format-shift';
import { getBookedPeriod } from './payable-period';
import type { DisputeSource, Shift, ShiftHistoryEntry } from './shift';
import { getShiftHistory } from './shift-history';

export interface TimelineStep {
  title: string;
  description?: string;
  reason?: string | null;
  isApproval?: boolean;
  state: 'complete' | 'incomplete' | 'disputed' | 'cancelled';
}

const DISPUTE_TITLES: Record<DisputeSource, string> = {
  client: 'Disputed by the venue',
  staff: 'Disputed by Hotpass',
  chef: 'No-show contested',
  no_clock_out: 'Held for a missing clock time',
  cancelled_shift: 'Reopened by a clock time',
  overlap: 'Held for checking',
  late_sync: 'Clock times arrived late',
};

function formatPeriod({ clockInAt, clockOutAt, breakMins }: WorkedPeriod): string {
  const breakText = breakMins === 0 ? 'no break' : `${breakMins} min break`;
  return `${formatTimeRange(clockInAt, clockOutAt)} · ${preventLineBreaks(breakText)}`;
}

function describeChange(entry: ShiftHistoryEntry): TimelineStep {
  switch (entry.kind) {
    case 'cancelled':
      return { title: formatCancellationCause(entry.cause), state: 'cancelled' };
    case 'disputed':
      return { title: DISPUTE_TITLES[entry.source], state: 'disputed' };
    case 'approved':
      return { title: `Approved for ${formatHours(entry.hours)}`, state: 'complete' };
    case 'corrected':
      return {
        title: `Set to ${formatHours(entry.hours)} by Hotpass`,
        description: formatPeriod(entry.period),
        state: 'complete',
      };
    case 'adjusted':
      return { title: `Adjusted to ${formatHours(entry.hours)} by Hotpass`, state: 'complete' };
    case 'hours_kept':
      return { title: 'Hours confirmed by Hotpass', state: 'complete' };
  }
}

function buildHistoryStep(entry: ShiftHistoryEntry, now: number): TimelineStep {
  const step = describeChange(entry);
  const lines = [entry.occurredAt !== null && formatInstant(entry.occurredAt, now), step.description];
  return {
    ...step,
    description: lines.filter(Boolean).join('\n'),
    reason: entry.reason,
    isApproval: entry.kind === 'approved' || entry.kind === 'corrected',
  };
}

/** Lists the clocked times and the history in the order in which they occurred, and not of their arrival. */
function listPastSteps(shift: Shift, now: number): TimelineStep[] {
  const clockSteps = [
    { title: 'Clock-in', occurredAt: shift.clockInAt, distanceM: shift.clockInDistanceM },
    { title: 'Clock-out', occurredAt: shift.clockOutAt, distanceM: shift.clockOutDistanceM },
  ].flatMap(({ title, occurredAt, distanceM }) => {
    if (occurredAt === null) return [];
    const location = distanceM === null ? '' : ` · ${formatClockDistance(distanceM)}`;
    const step: TimelineStep = {
      title,
      description: formatInstant(occurredAt, now) + location,
      state: 'complete',
    };
    return { occurredAt, step };
  });
  const history = getShiftHistory(shift);
  // `DisputeNotice` shows the reason of the open dispute.
  const openDispute = shift.status === 'disputed' ? history.at(-1) : undefined;
  // An entry without a time is placed directly before the next entry that has one, or last.
  const historySteps = history.map((entry, index) => ({
    occurredAt:
      history.slice(index).find(({ occurredAt }) => occurredAt !== null)?.occurredAt ?? Number.MAX_VALUE,
    step: buildHistoryStep(entry === openDispute ? { ...entry, reason: null } : entry, now),
  }));
  return [...clockSteps, ...historySteps]
    .sort((first, second) => first.occurredAt - second.occurredAt)
    .map(({ step }) => step);
}

function listMissingClockTitles({ clockInAt, clockOutAt }: Shift): string[] {
  return [...(clockInAt === null ? ['Clock-in'] : []), ...(clockOutAt === null ? ['Clock-out'] : [])];
}

function listRemainingSteps(shift: Shift, isInPayRun: boolean): TimelineStep[] {
  const { status } = shift;
  if (isInPayRun)
    return [{ title: 'Pay run', description: 'Payment is being prepared', state: 'incomplete' }];
  if (status === 'cancelled' || status === 'paid') return [];
  const isUnfinished = status === 'scheduled' || status === 'clocked_in';
  const titles = [
    ...(isUnfinished ? listMissingClockTitles(shift) : []),
    ...(status === 'approved' ? [] : ['Approval']),
    'Pay run',
  ];
  return titles.map((title) => ({ title, state: 'incomplete' }));
}

/** Lists the clocked times that a disputed or approved shift lacks. */
function listUnrecordedSteps(shift: Shift): TimelineStep[] {
  if (shift.status !== 'disputed' && shift.correction === null) return [];
  return listMissingClockTitles(shift).map((title) => ({
    title,
    description: 'Not recorded',
    state: 'incomplete',
  }));
}

export function listTimelineSteps(shift: Shift, now: number, isInPayRun = false): TimelineStep[] {
  const steps = listPastSteps(shift, now);
  steps.splice(steps.findIndex(({ title }) => title === 'Clock-in') + 1, 0, ...listUnrecordedSteps(shift));
  if (shift.status === 'paid' && !isInPayRun) {
    // A late clock event or an adjustment follows the pay run.
    const index = steps.findLastIndex(({ isApproval }) => isApproval) + 1 || steps.length;
    steps.splice(index, 0, { title: 'Pay run', state: 'complete' });
  }
  return [
    { title: 'Booked', description: formatPeriod(getBookedPeriod(shift)), state: 'complete' },
    ...steps,
    ...listRemainingSteps(shift, isInPayRun),
  ];
}
