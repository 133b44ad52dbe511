import type { Shift } from '../../domain/shifts/shift';
import { useShiftRating } from '../../hooks/shifts/use-timesheets';
import { RatingCard } from '../shared/RatingCard';

/** It renders nothing until the shift is rated. */
export function ShiftRatingCard({ shift, label }: { shift: Shift; label: string }) {
  const rating = useShiftRating(shift);
  if (!rating) return null;
  return <RatingCard label={label} rating={rating} />;
}
