import { router } from 'expo-router';

import type { LocalShift } from '../../../lib/clock-queue/local-shift';
import { Card } from '../../shared/layout/Card';
import { VenueTile } from '../../shared/VenueTile';
import { ShiftProgress } from '../ShiftProgress';
import { formatShiftHours, ShiftSummaryRow } from '../ShiftSummaryRow';

export function ShiftCard({ shift, now }: { shift: LocalShift; now: number }) {
  return (
    <Card onPress={() => router.navigate(`/chef/shift/${shift.id}`)}>
      <ShiftSummaryRow
        shift={shift}
        leading={<VenueTile type={shift.venueType} />}
        title={shift.venueName}
        description={formatShiftHours(shift)}
      />
      <ShiftProgress shift={shift} now={now} />
    </Card>
  );
}
