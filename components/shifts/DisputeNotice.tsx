import Scale from 'lucide-react-native/icons/scale';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { describeDispute } from '../../domain/shifts/format-shift';
import type { Shift } from '../../domain/shifts/shift';
import { Notice } from '../shared/states/Notice';

const DISPUTE_TITLES: Record<NonNullable<Shift['disputeSource']>, string> = {
  client: 'Disputed by the venue',
  staff: 'Disputed by Hotpass',
  chef: 'No-show contested',
  overlap: 'Hours need checking',
  late_sync: 'Hours need checking',
  no_clock_out: 'Hours need checking',
  cancelled_shift: 'Hours need checking',
};

/** Shows why the shift is disputed, or how staff resolved it. */
export function DisputeNotice({ shift }: { shift: Shift }) {
  const { status, disputeSource, resolutionNote } = shift;
  if (status === 'disputed' && disputeSource !== null) {
    return (
      <Notice
        tone="danger"
        icon={TriangleAlert}
        title={DISPUTE_TITLES[disputeSource]}
        description={describeDispute(shift)}
      />
    );
  }
  if (resolutionNote === null) return null;
  return <Notice tone="info" icon={Scale} title="Resolved by Hotpass" description={resolutionNote} />;
}
