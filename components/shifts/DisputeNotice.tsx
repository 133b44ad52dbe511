import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { preventLineBreaks } from '../../domain/core/text/format-text';
import { describeDispute, formatShiftTimes } from '../../domain/shifts/format-shift';
import type { DisputeSource, Shift } from '../../domain/shifts/shift';
import { Notice } from '../shared/states/Notice';

const DEFAULT_TITLE = 'Hours need checking';
const TITLES: Partial<Record<DisputeSource, string>> = {
  client: 'The venue disputes the hours',
  staff: 'Hotpass is checking the hours',
  chef: 'The no-show is contested',
};

/** Returns the cause of a `late_sync` dispute, with both sets of times. */
function describeLateSync(shift: Shift): string {
  const clockedText = formatShiftTimes({ ...shift, correction: null }).toLowerCase();
  return `Clocked ${preventLineBreaks(clockedText)}, which reached us after we approved ${preventLineBreaks(formatShiftTimes(shift))}.`;
}

/** Shows why the shift's hours are in question, with `children` as its actions. The timeline has past disputes. */
export function DisputeNotice({ shift, children }: { shift: Shift; children?: ReactNode }) {
  const { status, disputeSource, isAwaitingAdjustment } = shift;
  if (isAwaitingAdjustment) {
    return (
      <Notice
        tone="warning"
        icon={TriangleAlert}
        title={DEFAULT_TITLE}
        description={`${describeLateSync(shift)} Any difference goes in a later pay run.`}
      >
        {children}
      </Notice>
    );
  }
  if (status !== 'disputed' || disputeSource === null) return null;
  return (
    <Notice
      tone="danger"
      icon={TriangleAlert}
      title={TITLES[disputeSource] ?? DEFAULT_TITLE}
      description={disputeSource === 'late_sync' ? describeLateSync(shift) : describeDispute(shift)}
    >
      {children}
    </Notice>
  );
}
