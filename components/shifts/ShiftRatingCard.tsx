import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';

import { MAX_RATING_SCORE, RATING_SCORES } from '../../domain/callables/shifts';
import type { Shift } from '../../domain/models/shift';
import { useShiftRating } from '../../hooks/use-timesheets';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { Icon } from '../shared/Icon';

function ScoreRow({ label, score }: { label: string; score: number }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${score} out of ${MAX_RATING_SCORE}`}
      className="flex-row items-center gap-1"
    >
      <AppText className="flex-1">{label}</AppText>
      {RATING_SCORES.map((star) => (
        <Icon
          key={star}
          icon={Star}
          size={18}
          color={star <= score ? 'ratingStar' : 'borderControl'}
          isFilled={star <= score}
        />
      ))}
    </View>
  );
}

/** It renders nothing until the shift is rated. */
export function ShiftRatingCard({ shift, label }: { shift: Shift; label: string }) {
  const rating = useShiftRating(shift);
  if (!rating) return null;
  return (
    <Card label={label}>
      <ScoreRow label="Performance" score={rating.performance} />
      <ScoreRow label="Punctuality" score={rating.punctuality} />
      {rating.comment !== '' && <AppText color="textSecondary">“{rating.comment}”</AppText>}
    </Card>
  );
}
