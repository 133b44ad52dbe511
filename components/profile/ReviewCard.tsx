import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';

import { formatDate } from '../../domain/format-dates';
import type { PublicReview } from '../../domain/models/chef-profile';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { Icon } from '../shared/Icon';

const SCORES = [1, 2, 3, 4, 5];

function ScoreStars({ label, score }: { label: string; score: number }) {
  return (
    <View accessible role="img" aria-label={`${label}, ${score} out of 5`} className="flex-1 gap-1">
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <View className="flex-row gap-0.5">
        {SCORES.map((starScore) => (
          <Icon
            key={starScore}
            icon={Star}
            size={16}
            color={starScore <= score ? 'ratingStar' : 'borderControl'}
            isFilled={starScore <= score}
          />
        ))}
      </View>
    </View>
  );
}

export function ReviewCard({
  review: { performance, punctuality, comment, month },
}: {
  review: PublicReview;
}) {
  return (
    <Card label={formatDate(`${month}-01`, 'MMMM yyyy')}>
      {comment !== '' && <AppText>{comment}</AppText>}
      <View className="flex-row gap-3">
        <ScoreStars label="Performance" score={performance} />
        <ScoreStars label="Punctuality" score={punctuality} />
      </View>
    </Card>
  );
}
