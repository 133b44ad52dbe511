import { formatInstant, formatTimeRange } from '../core/format-dates';
import { preventLineBreaks } from '../core/format-text';
import { formatClockDistance } from './format-shift';
import type { Shift } from './shift';

export interface TimelineStep {
  title: string;
  description?: string;
  state: 'complete' | 'incomplete' | 'cancelled';
}

function buildPeriodStep(title: string, startsAt: number, endsAt: number, breakMins: number): TimelineStep {
  const breakText = breakMins === 0 ? 'no break' : `${breakMins} min break`;
  const description = `${formatTimeRange(startsAt, endsAt)} · ${preventLineBreaks(breakText)}`;
  return { title, description, state: 'complete' };
}

export function listTimelineSteps(shift: Shift, now: number): TimelineStep[] {
  function buildInstantStep(
    title: string,
    instant: number | null,
    distanceM: number | null = null,
  ): TimelineStep {
    if (instant === null) return { title, state: 'incomplete' };
    const location = distanceM === null ? '' : ` · ${formatClockDistance(distanceM)}`;
    return { title, description: formatInstant(instant, now) + location, state: 'complete' };
  }
  const { correction, status } = shift;
  function buildClockStep(title: string, instant: number | null, distanceM: number | null): TimelineStep {
    const step = buildInstantStep(title, instant, distanceM);
    return instant === null && correction ? { ...step, description: 'Not recorded' } : step;
  }
  const steps = [
    buildPeriodStep('Booked', shift.startsAt, shift.endsAt, shift.breakMins),
    buildClockStep('Clock-in', shift.clockInAt, shift.clockInDistanceM),
    buildClockStep('Clock-out', shift.clockOutAt, shift.clockOutDistanceM),
  ];
  if (status === 'cancelled') {
    return [
      ...steps.filter(({ state }) => state === 'complete'),
      { title: 'Cancelled', description: 'No pay and no charge', state: 'cancelled' },
    ];
  }
  if (correction) {
    const { clockInAt, clockOutAt, breakMins } = correction;
    steps.push(buildPeriodStep('Corrected by Hotpass', clockInAt, clockOutAt, breakMins));
  }
  return [
    ...steps,
    buildInstantStep('Approval', shift.approvedAt),
    { title: 'Pay run', state: status === 'paid' ? 'complete' : 'incomplete' },
  ];
}
