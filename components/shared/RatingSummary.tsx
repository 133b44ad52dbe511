import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';

import { formatCount } from '../../domain/core/text/format-text';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Icon } from './Icon';

/** Shows `★ 4.8 (37)`, or `New` for a chef without ratings. */
export function RatingSummary({ ratingAvg, ratingCount }: { ratingAvg: number; ratingCount: number }) {
  if (ratingCount === 0) return <Badge label="New" />;
  const score = ratingAvg.toFixed(1);
  return (
    <View
      accessible
      role="img"
      aria-label={`Rated ${score} from ${formatCount(ratingCount, 'review')}`}
      className="flex-row items-center gap-1"
    >
      <Icon icon={Star} size={16} color="ratingStar" isFilled />
      <AppText variant="button">{score}</AppText>
      <AppText variant="caption" color="textMuted">
        ({ratingCount})
      </AppText>
    </View>
  );
}
