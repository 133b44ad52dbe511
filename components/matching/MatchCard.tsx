import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { describeCriteria } from '../../domain/matching/format-match';
import {
  evaluateMatch,
  MATCH_CRITERIA,
  type MatchCriterion,
  type MatchJob,
  type MatchPreferences,
} from '../../domain/matching/matching';
import { useIsNarrowScreen } from '../../hooks/ui/use-is-narrow-screen';
import { TONES } from '../../lib/theme';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { Icon } from '../shared/Icon';
import { Card } from '../shared/layout/Card';
import { MatchedBadge } from '../shared/MatchedBadge';

const CRITERION_LABELS: Record<MatchCriterion, string> = {
  level: 'Level',
  distance: 'Distance',
  workType: 'Work',
  rate: 'Rate',
};

function CriterionRow({ label, description, isMet }: { label: string; description: string; isMet: boolean }) {
  const { color, tintClass } = TONES[isMet ? 'success' : 'warning'];
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${isMet ? 'matches' : 'differs'}: ${description}`}
      className="flex-row items-center gap-2"
    >
      <View className={clsx('h-6 w-6 items-center justify-center rounded-full', tintClass)}>
        <Icon icon={isMet ? Check : X} size={14} color={color} />
      </View>
      <View className={clsx('flex-1', !isNarrowScreen && 'flex-row items-center gap-2')}>
        <AppText variant="button" className="min-w-[72px] shrink-0">
          {label}
        </AppText>
        <AppText variant="caption" color={isMet ? 'textSecondary' : color} className="shrink">
          {description}
        </AppText>
      </View>
    </View>
  );
}

/** Explains all four criteria, met or not. */
export function MatchCard({ chef, job }: { chef: MatchPreferences; job: MatchJob }) {
  const match = evaluateMatch(chef, job);
  const descriptions = describeCriteria(chef, job, match);
  const metCount = MATCH_CRITERIA.length - match.failedCriteria.length;
  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-2">
        <AppText variant="subheading" role="heading" className="shrink grow">
          {match.isMatch ? 'Why it fits you' : 'How it compares'}
        </AppText>
        {match.isMatch ? <MatchedBadge /> : <Badge label={`${metCount} of ${MATCH_CRITERIA.length} match`} />}
      </View>
      <View className="-mt-1 gap-2">
        {MATCH_CRITERIA.map((criterion) => (
          <CriterionRow
            key={criterion}
            label={CRITERION_LABELS[criterion]}
            description={descriptions[criterion]}
            isMet={!match.failedCriteria.includes(criterion)}
          />
        ))}
      </View>
    </Card>
  );
}
