import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import FilePen from 'lucide-react-native/icons/file-pen';

import type { BookingSegment } from '../../hooks/bookings/use-bookings';
import { Button } from '../shared/controls/Button';
import { EmptyState } from '../shared/states/EmptyState';

const FIRST_BOOKING_CONTENT = {
  icon: ChefHat,
  title: 'No bookings –\npost your first one',
  description: 'Tell us who you need and when. You choose who to hire.',
};

const SEGMENT_CONTENT = {
  open: {
    icon: CalendarPlus,
    title: 'No open bookings',
    description: 'Bookings that are waiting for a chef appear here.',
  },
  booked: {
    icon: ChefHat,
    title: 'Nobody booked right now',
    description: 'A booking moves here once you’ve hired everyone you need.',
  },
  past: {
    icon: CalendarCheck,
    title: 'No past bookings',
    description: 'Finished and cancelled bookings stay here, ready to book again.',
  },
  drafts: {
    icon: FilePen,
    title: 'No drafts',
    description: 'Not ready to post? Save a new booking as a draft.',
  },
};

/** `segment` is null when the client has no booking of any status. */
export function BookingsEmptyState({
  segment,
  onPost,
}: {
  segment: BookingSegment | null;
  /** Null when the client cannot post. */
  onPost: (() => void) | null;
}) {
  return (
    <EmptyState {...(segment ? SEGMENT_CONTENT[segment] : FIRST_BOOKING_CONTENT)}>
      {onPost && <Button label="Post a booking" variant="secondary" onPress={onPost} />}
    </EmptyState>
  );
}
