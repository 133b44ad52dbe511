import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { LEVEL_LABELS } from '../../domain/core/levels';
import { formatDate } from '../../domain/core/text/format-dates';
import { formatCount } from '../../domain/core/text/format-text';
import type { Application } from '../../domain/hiring/application';
import { useIsNarrowScreen } from '../../hooks/ui/use-is-narrow-screen';
import { Avatar } from '../shared/Avatar';
import { Badge } from '../shared/Badge';
import { Button } from '../shared/controls/Button';
import { IconButton } from '../shared/controls/IconButton';
import { RowLabel } from '../shared/controls/RowLabel';
import { Card } from '../shared/layout/Card';
import { MatchedBadge } from '../shared/MatchedBadge';
import { MetaItem } from '../shared/MetaItem';
import { RatingSummary } from '../shared/RatingSummary';
import { SHORTLISTED_BADGE } from './application-status';
import { InterviewNote } from './InterviewNote';

const MAX_BADGE_COUNT_PER_CARD = 3;
const NARROW_MAX_BADGE_COUNT_PER_CARD = 2;

interface ApplicantCardProps {
  application: Application;
  onHire: () => void;
  onDecline: () => void;
}

/** Returns `Sous chef · 3 km · 41 shifts`. */
function formatApplicantSummary({ chefLevel, distanceKm, shiftsCompleted }: Application): string {
  const parts = [LEVEL_LABELS[chefLevel]];
  if (distanceKm !== null) parts.push(distanceKm === 0 ? 'Under 1 km' : `${distanceKm} km`);
  if (shiftsCompleted > 0) parts.push(formatCount(shiftsCompleted, 'shift'));
  return parts.join(' · ');
}

function formatClientShiftCount(shiftCount: number): string {
  return shiftCount === 1 ? 'Worked for you once' : `Worked for you ${shiftCount} times`;
}

/** Skills take the badge slots that remain after the statuses. */
function ApplicantBadges({ application }: { application: Application }) {
  const { status, isChefUnavailable, chefSkills, clientShiftCount = 0 } = application;
  const isShortlisted = status === 'shortlisted';
  const isMatch = application.isMatch && !isChefUnavailable;
  const statusBadgeCount = [isShortlisted, isMatch, clientShiftCount > 0].filter(Boolean).length;
  const maxBadgeCount = useIsNarrowScreen() ? NARROW_MAX_BADGE_COUNT_PER_CARD : MAX_BADGE_COUNT_PER_CARD;
  const skills = chefSkills.slice(0, Math.max(maxBadgeCount - statusBadgeCount, 0));
  if (statusBadgeCount + skills.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {clientShiftCount > 0 && <Badge label={formatClientShiftCount(clientShiftCount)} tone="success" />}
      {isShortlisted && <Badge {...SHORTLISTED_BADGE} />}
      {isMatch && <MatchedBadge />}
      {skills.map((skill) => (
        <Badge key={skill} label={skill} />
      ))}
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
  const { chefId, chefName, isChefUnavailable, otherRoleStartDate } = application;
  return (
    <Card>
      <ApplicantHeading application={application} />
      <ApplicantBadges application={application} />
      {otherRoleStartDate && (
        <MetaItem
          icon={CalendarClock}
          text={`Starts a permanent role on ${formatDate(otherRoleStartDate, 'd MMM')}`}
        />
      )}
      {isChefUnavailable && <MetaItem icon={CircleSlash} text="Not available to hire at the moment" />}
      <InterviewNote application={application} />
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
        {!isChefUnavailable && (
          <Button
            label="Hire"
            accessibilityLabel={`Hire ${chefName}`}
            offlineLabel="Go online to hire"
            isCompact
            className="grow-[6]"
            onPress={onHire}
          />
        )}
      </View>
    </Card>
  );
}
