import BedDouble from 'lucide-react-native/icons/bed-double';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarX from 'lucide-react-native/icons/calendar-x';

import type { AvailabilityResult } from '../../domain/matching/availability';
import { listAvailabilityWarnings } from '../../domain/matching/format-job';
import { Notice } from '../shared/states/Notice';

const WARNING_ICONS = { clash: CalendarX, dayOff: CalendarOff, shortRest: BedDouble };

export function AvailabilityNotices({ availability }: { availability: AvailabilityResult }) {
  return listAvailabilityWarnings(availability).map(({ kind, title, description }) => (
    <Notice key={kind} tone="warning" icon={WARNING_ICONS[kind]} title={title} description={description} />
  ));
}
