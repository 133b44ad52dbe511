import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { formatRelativeDate } from '../../domain/core/format-dates';
import { formatCount } from '../../domain/core/format-text';
import { LEVEL_LABELS } from '../../domain/core/levels';
import { getLondonDate } from '../../domain/core/london-time';
import type { Application, Interview } from '../../domain/hiring/application';
import { useToday } from '../../hooks/core/use-now';
import { useApplicantInterview } from '../../hooks/hiring/use-applicants';
import { useIsNarrowScreen } from '../../hooks/ui/use-is-narrow-screen';
import { AppText } from '../shared/AppText';
import { Avatar } from '../shared/Avatar';
import { Badge } from '../shared/Badge';
import { Button } from '../shared/controls/Button';
import { IconButton } from '../shared/controls/IconButton';
import { RowLabel } from '../shared/controls/RowLabel';
import { Card } from '../shared/layout/Card';
import { MatchedBadge } from '../shared/MatchedBadge';
import { RatingSummary } from '../shared/RatingSummary';
import { SHORTLISTED_BADGE } from './application-status';

const MAX_BADGE_COUNT_PER_CARD = 3;
const NARROW_MAX_BADGE_COUNT_PER_CARD = 2;

interface ApplicantCardProps {
  application: Application;
  onHire: () => void;
  onDecline: () => void;
}

/** Returns `Sous chef · 3 km · 41 shifts`. */
function formatApplicantSummary({ chefLevel, distanceKm, shiftsCompleted }: Application): string {
  const parts = [LEVEL_LABELS[chefLevel], distanceKm === 0 ? 'Under 1 km' : `${distanceKm} km`];
  if (shiftsCompleted > 0) parts.push(formatCount(shiftsCompleted, 'shift'));
  return parts.join(' · ');
}

/** Skills fill the badge count that the shortlist and the match leave. */
function ApplicantBadges({ application: { status, isMatch, chefSkills } }: { application: Application }) {
  const isShortlisted = status === 'shortlisted';
  const maxBadgeCount = useIsNarrowScreen() ? NARROW_MAX_BADGE_COUNT_PER_CARD : MAX_BADGE_COUNT_PER_CARD;
  const skills = chefSkills.slice(0, maxBadgeCount - Number(isShortlisted) - Number(isMatch));
  if (!isShortlisted && !isMatch && skills.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {isShortlisted && <Badge {...SHORTLISTED_BADGE} />}
      {isMatch && <MatchedBadge />}
      {skills.map((skill) => (
        <Badge key={skill} label={skill} />
      ))}
    </View>
  );
}

function InterviewNote({ interview }: { interview: Interview }) {
  const today = useToday();
  return (
    <View className="gap-1 rounded-input bg-surfaceSunken p-3">
      <AppText variant="label" color="textMuted">
        Interviewed {formatRelativeDate(getLondonDate(interview.interviewedAt), today)}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {interview.interviewNote}
      </AppText>
    </View>
  );
}

export function ApplicantHeading({ application }: { application: Application }) {
  const { chefName, ratingAvg, ratingCount } = application;
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View className="flex-row items-center gap-3">
      {!isNarrowScreen && <Avatar name={chefName} />}
      <RowLabel
        title={chefName}
        titleVariant="subheading"
        description={formatApplicantSummary(application)}
      />
      <RatingSummary ratingAvg={ratingAvg} ratingCount={ratingCount} />
    </View>
  );
}

export function ApplicantCard({ application, onHire, onDecline }: ApplicantCardProps) {
  const { chefId, chefName } = application;
  const interview = useApplicantInterview(application);
  return (
    <Card>
      <ApplicantHeading application={application} />
      <ApplicantBadges application={application} />
      {interview && <InterviewNote interview={interview} />}
      <View className="flex-row flex-wrap items-center gap-2">
        <IconButton icon={X} label={`Decline ${chefName}`} onPress={onDecline} />
        <Button
          label="View profile"
          accessibilityLabel={`View profile of ${chefName}`}
          variant="secondary"
          isCompact
          className="grow"
          onPress={() => router.navigate(`/client/chef/${chefId}`)}
        />
        <Button
          label="Hire"
          accessibilityLabel={`Hire ${chefName}`}
          offlineLabel="Go online to hire"
          isCompact
          className="grow-[6]"
          onPress={onHire}
        />
      </View>
    </Card>
  );
}
