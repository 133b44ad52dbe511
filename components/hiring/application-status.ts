import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';

import type { Application, ApplicationCloseReason } from '../../domain/hiring/application';
import type { BadgeProps } from '../shared/Badge';

export interface StatusText {
  badge: BadgeProps;
  description: string;
}

export const SHORTLISTED_BADGE: BadgeProps = { label: 'Shortlisted', tone: 'info', icon: Bookmark };

const CLOSED_TEXTS: Record<ApplicationCloseReason, StatusText> = {
  booking_filled: { badge: { label: 'Filled' }, description: 'The venue hired someone else' },
  booking_closed: { badge: { label: 'Closed' }, description: 'The venue is no longer hiring' },
  booking_cancelled: { badge: { label: 'Cancelled' }, description: 'The venue cancelled this job' },
  declined_by_client: { badge: { label: 'Not chosen' }, description: 'The venue said no this time' },
  released_by_client: { badge: { label: 'Released' }, description: 'The venue no longer needs you' },
  no_show: { badge: { label: 'No-show', tone: 'warning' }, description: 'The venue said you didn’t turn up' },
  cancelled_by_staff: { badge: { label: 'Cancelled' }, description: 'Our team cancelled this hire' },
  permanent_hire: { badge: { label: 'Withdrawn' }, description: 'You took another permanent role' },
  shift_clash: { badge: { label: 'Withdrawn' }, description: 'It clashed with another shift' },
  withdrawn_by_chef: { badge: { label: 'Withdrawn' }, description: 'You withdrew from this job' },
};

const REOPENED_TEXT: StatusText = {
  badge: { label: 'Open again', tone: 'info' },
  description: 'The job has reopened, so you can apply again',
};

/** Returns the status in the chef's words. `isJobOpen` is whether the booking accepts applications now. */
export function describeApplication(
  { status, closeReason, job }: Application,
  now: number,
  isJobOpen = false,
): StatusText {
  if (closeReason === 'booking_filled' && isJobOpen) return REOPENED_TEXT;
  if (closeReason !== null) return CLOSED_TEXTS[closeReason];
  if (status === 'applied')
    return { badge: { label: 'Applied', tone: 'info' }, description: 'Waiting for the venue' };
  if (status === 'shortlisted') return { badge: SHORTLISTED_BADGE, description: 'We’ve recommended you' };
  const isFinished = job.type !== 'perm' && job.endsAt <= now;
  return {
    badge: { label: 'Hired', tone: 'success', icon: Check },
    description: isFinished ? 'This job has finished' : 'The job is yours',
  };
}
