import { clsx } from 'clsx';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';

import { formatBookingLength, formatBookingTimes } from '../../../domain/bookings/format-booking';
import { canReactivateApplication } from '../../../domain/hiring/application';
import type { FeedJob } from '../../../domain/matching/feed/feed';
import {
  formatJobDates,
  formatJobPay,
  formatLevelAndArea,
  summarizeConflict,
} from '../../../domain/matching/format-job';
import { formatJobDistance, listDifferences } from '../../../domain/matching/format-match';
import { estimateJobPay } from '../../../domain/matching/job-pay';
import type { MatchPreferences } from '../../../domain/matching/matching';
import { useJobApplication } from '../../../hooks/matching/use-job-application';
import { useIsNarrowScreen } from '../../../hooks/ui/use-is-narrow-screen';
import { describeApplication } from '../../hiring/application-status';
import { AppText } from '../../shared/AppText';
import { Badge } from '../../shared/Badge';
import { Icon } from '../../shared/Icon';
import { Card } from '../../shared/layout/Card';
import { MatchedBadge } from '../../shared/MatchedBadge';
import { MetaItem } from '../../shared/MetaItem';
import { RateHeading } from '../../shared/RateHeading';
import { UrgentBadge } from '../../shared/UrgentBadge';
import { InvitedBadge } from '../InvitedBadge';

function ConflictBanner({ text }: { text: string }) {
  return (
    <View className="flex-row items-center gap-2 bg-warningTint px-4 py-1.5">
      <Icon icon={CalendarX} size={15} color="warningText" />
      <AppText variant="captionStrong" color="warningText" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}

interface JobCardProps {
  job: FeedJob;
  chef: MatchPreferences;
  now: number;
  /** From `listGroupJobIds`. */
  groupJobIds: string[];
}

export function JobCard({ job, chef, now, groupJobIds }: JobCardProps) {
  const application = useJobApplication(job.id, groupJobIds);
  const hasApplied = application !== undefined && !canReactivateApplication(application);
  const { shiftCount, grossPence } = estimateJobPay(job, now);
  const payText = formatJobPay(job, grossPence);
  const isNarrowScreen = useIsNarrowScreen();
  const conflictText = summarizeConflict(job.availability);
  // The `workType` difference of a permanent role already says that it is permanent.
  const isLengthShown = job.type === 'perm' ? !job.match.failedCriteria.includes('workType') : shiftCount > 1;
  return (
    <Card isFlush onPress={() => router.navigate(`/chef/job/${job.id}`)}>
      {conflictText !== null && <ConflictBanner text={conflictText} />}
      <View className={clsx('gap-2 px-4 pb-3', conflictText === null ? 'pt-3' : 'pt-2')}>
        <RateHeading job={job} title={job.venueName} description={formatLevelAndArea(job)} />
        <View className="flex-row flex-wrap gap-x-3.5 gap-y-1">
          <MetaItem icon={Calendar} text={formatJobDates(job, now)} />
          <MetaItem icon={Clock} text={formatBookingTimes(job)} />
          <MetaItem icon={MapPin} text={formatJobDistance(job.match.distanceKm, chef.radiusKm)} />
          {isNarrowScreen && <MetaItem icon={Banknote} text={payText} />}
        </View>
        <View className="flex-row flex-wrap items-center gap-1.5">
          {application && <Badge {...describeApplication(application, now, true).badge} />}
          {job.match.isMatch && <MatchedBadge isMuted={conflictText !== null} />}
          {job.isInvited && !hasApplied && <InvitedBadge />}
          {listDifferences(chef, job, job.match).map((difference) => (
            <Badge key={difference} label={difference} />
          ))}
          {job.urgent && !hasApplied && conflictText === null && <UrgentBadge />}
          {isLengthShown && <Badge label={formatBookingLength({ type: job.type, shiftCount })} />}
          {!isNarrowScreen && (
            <AppText variant="caption" className="grow text-right">
              {payText}
            </AppText>
          )}
        </View>
      </View>
    </Card>
  );
}
