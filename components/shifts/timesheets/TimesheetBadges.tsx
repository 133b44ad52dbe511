import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { MAX_SHIFT_HOURS } from '../../../domain/core/limits';
import type { Shift, ShiftFlag } from '../../../domain/shifts/shift';
import { formatHoursDifference, hasZeroHours } from '../../../domain/shifts/timesheet-review';
import { Badge } from '../../shared/Badge';

const FLAG_LABELS: Record<ShiftFlag, string> = {
  outside_geofence: 'Clocked away from the venue',
  location_unavailable: 'No reliable location',
  late_sync: 'Sent late',
  clock_skew: 'Phone’s clock was wrong',
  max_hours_exceeded: `Over ${MAX_SHIFT_HOURS} hours`,
};

/** Marks how a waiting timesheet differs from its booking. `hasFlags` adds its flags. */
export function TimesheetBadges({ shift, hasFlags = false }: { shift: Shift; hasFlags?: boolean }) {
  const differenceText = formatHoursDifference(shift);
  const flags = hasFlags ? shift.flags : [];
  const isZero = hasZeroHours(shift);
  if (!isZero && differenceText === null && flags.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {isZero && <Badge tone="danger" icon={TriangleAlert} label="0 hours: pays nothing" />}
      {differenceText !== null && <Badge tone="warning" icon={Clock} label={differenceText} />}
      {flags.map((flag) => (
        <Badge key={flag} tone="warning" icon={Flag} label={FLAG_LABELS[flag]} />
      ))}
    </View>
  );
}
