import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';

import type { RequestedTarget } from '../../domain/moderation/contracts';
import { AppText } from '../shared/AppText';
import { SpringPressable } from '../shared/controls/SpringPressable';
import { Icon } from '../shared/Icon';
import { ReportSheet } from './ReportSheet';

/** The last child of a `RatingCard`. */
export function ReportReviewButton({ target }: { target: RequestedTarget }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SpringPressable
        aria-label="Report this review"
        onPress={() => setIsOpen(true)}
        containerClassName="-mb-3 -mt-2 self-end"
        className="min-h-11 flex-row items-center gap-1.5"
      >
        <Icon icon={Flag} size={14} color="textMuted" />
        <AppText variant="captionStrong" color="textMuted">
          Report
        </AppText>
      </SpringPressable>
      {isOpen && <ReportSheet title="Report this review" target={target} onClose={() => setIsOpen(false)} />}
    </>
  );
}
