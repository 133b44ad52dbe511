import type { Shift } from '../../domain/shifts/shift';
import { useUser } from '../../hooks/auth/use-session';
import { useShiftRating } from '../../hooks/shifts/use-timesheets';
import { ReportReviewButton } from '../moderation/ReportReviewButton';
import { RatingCard } from '../shared/RatingCard';

/** Renders nothing until the shift is rated. */
export function ShiftRatingCard({ shift, label }: { shift: Shift; label: string }) {
  const rating = useShiftRating(shift);
  const isChef = useUser().role === 'chef';
  if (!rating) return null;
  return (
    <RatingCard label={label} rating={rating}>
      {isChef && <ReportReviewButton target={{ kind: 'review', shiftId: shift.id }} />}
    </RatingCard>
  );
}
