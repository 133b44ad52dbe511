import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_RATING_SCORE, RATING_SCORES } from '../../domain/shifts/contracts';
import type { Rating } from '../../domain/shifts/rating';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Card } from './layout/Card';

function ScoreRow({ label, score }: { label: string; score: number }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${score} out of ${MAX_RATING_SCORE}`}
      className="flex-row flex-wrap items-center justify-between gap-1"
    >
      <AppText>{label}</AppText>
      <View className="flex-row gap-1">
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
    </View>
  );
}

interface RatingCardProps {
  label: string;
  rating: Pick<Rating, 'performance' | 'punctuality' | 'comment'>;
  children?: ReactNode;
}

export function RatingCard({ label, rating, children }: RatingCardProps) {
  return (
    <Card label={label}>
      <ScoreRow label="Performance" score={rating.performance} />
      <ScoreRow label="Punctuality" score={rating.punctuality} />
      {rating.comment !== '' && <AppText color="textSecondary">“{rating.comment}”</AppText>}
      {children}
    </Card>
  );
}
