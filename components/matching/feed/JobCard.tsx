import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';

import {
  formatBookingDates,
  formatBookingLength,
  formatBookingTimes,
} from '../../../domain/bookings/format-booking';
import { LEVEL_LABELS } from '../../../domain/core/levels';
import { getLondonDate } from '../../../domain/core/london-time';
import { formatPence } from '../../../domain/core/money';
import { canReactivateApplication, type Application } from '../../../domain/hiring/application';
import type { FeedJob } from '../../../domain/matching/feed/feed';
import { formatJobDistance, listDifferences } from '../../../domain/matching/format-match';
import { estimateJobPay } from '../../../domain/matching/job-pay';
import type { MatchPreferences } from '../../../domain/matching/matching';
import { useCacheJob } from '../../../hooks/matching/use-job-feed';
import { useIsNarrowScreen } from '../../../hooks/ui/use-is-narrow-screen';
import { describeApplication } from '../../hiring/application-status';
import { AppText } from '../../shared/AppText';
import { Badge } from '../../shared/Badge';
import { Icon } from '../../shared/Icon';
import { Card } from '../../shared/layout/Card';
import { Divider } from '../../shared/layout/Divider';
import { MatchedBadge } from '../../shared/MatchedBadge';
import { MetaItem } from '../../shared/MetaItem';
import { RateHeading } from '../../shared/RateHeading';
import { UrgentBadge } from '../../shared/UrgentBadge';

function ShiftClashWarning() {
  return (
    <View className="-mt-1.5 flex-row items-center gap-1.5">
      <Icon icon={CalendarX} size={15} color="warningText" />
      <AppText variant="captionStrong" color="warningText" className="flex-1">
        Clashes with your shift
      </AppText>
    </View>
  );
}

interface JobCardProps {
  job: FeedJob;
  chef: MatchPreferences;
  now: number;
  hasShiftClash: boolean;
  /** The chef's application to this job, if there is one. */
  application: Application | undefined;
}

export function JobCard({ job, chef, now, hasShiftClash, application }: JobCardProps) {
  const { shiftCount, grossPence } = estimateJobPay(job, now);
  const payText = `${formatPence(grossPence)} ${job.type === 'perm' ? 'a day' : 'est.'}`;
  const hasApplied = application !== undefined && !canReactivateApplication(application);
  const isNarrowScreen = useIsNarrowScreen();
  const cacheJob = useCacheJob();
  function openJob() {
    cacheJob(job);
    router.navigate(`/chef/job/${job.id}`);
  }
  return (
    <Card onPress={openJob}>
      <RateHeading
        job={job}
        title={job.venueName}
        description={`${LEVEL_LABELS[job.level]} · ${formatBookingLength({ type: job.type, shiftCount })}`}
      />
      <View className="flex-row flex-wrap gap-x-3.5 gap-y-1">
        <MetaItem icon={Calendar} text={formatBookingDates(job, getLondonDate(now))} />
        <MetaItem icon={Clock} text={formatBookingTimes(job)} />
        <MetaItem icon={MapPin} text={formatJobDistance(job.match.distanceKm, chef.radiusKm)} />
        {isNarrowScreen && <MetaItem icon={Banknote} text={payText} />}
      </View>
      {hasShiftClash && <ShiftClashWarning />}
      <Divider />
      <View className="flex-row items-start gap-2">
        <View className="flex-1 flex-row flex-wrap gap-2">
          {hasApplied && <Badge {...describeApplication(application, now).badge} />}
          {job.match.isMatch && <MatchedBadge />}
          {listDifferences(chef, job, job.match).map((difference) => (
            <Badge key={difference} label={difference} />
          ))}
          {job.urgent && !hasApplied && <UrgentBadge />}
        </View>
        {!isNarrowScreen && (
          <AppText variant="caption" className="pt-1">
            {payText}
          </AppText>
        )}
      </View>
    </Card>
  );
}
