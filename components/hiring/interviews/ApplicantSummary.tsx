import Banknote from 'lucide-react-native/icons/banknote';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';

import { formatBookingDates, formatBookingTimes } from '../../../domain/bookings/format-booking';
import { LEVEL_LABELS } from '../../../domain/core/levels';
import { formatPence } from '../../../domain/core/money';
import { isShortlisted, type Application } from '../../../domain/hiring/application';
import { isSameDayJob } from '../../../domain/hiring/interview-queue';
import { AppText } from '../../shared/AppText';
import { Badge } from '../../shared/Badge';
import { MatchedBadge } from '../../shared/MatchedBadge';
import { MetaItem } from '../../shared/MetaItem';
import { UrgentBadge } from '../../shared/UrgentBadge';
import { ApplicantHeading } from '../ApplicantCard';
import { SHORTLISTED_BADGE } from '../application-status';

/** The content of a card: who applied, and for which booking. */
export function ApplicantSummary({ application, today }: { application: Application; today: string }) {
  const { distanceKm, isMatch, isChefUnavailable, job } = application;
  return (
    <>
      <ApplicantHeading application={application} />
      <View className="gap-1.5 rounded-input bg-surfaceSunken p-3">
        <AppText variant="captionStrong">{`${LEVEL_LABELS[job.level]} at ${job.venueName}`}</AppText>
        <View className="flex-row flex-wrap gap-x-3 gap-y-1">
          <MetaItem icon={Calendar} text={formatBookingDates(job, today)} />
          <MetaItem icon={Clock} text={formatBookingTimes(job)} />
          <MetaItem icon={Banknote} text={`${formatPence(job.ratePence)}/h`} />
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {job.urgent && <UrgentBadge />}
        {!job.urgent && isSameDayJob(job, today) && <Badge label="Same day" tone="warning" icon={Clock} />}
        {isShortlisted(application) && <Badge {...SHORTLISTED_BADGE} />}
        {isMatch && <MatchedBadge />}
        {!isMatch && distanceKm !== null && <Badge label="Not matched" />}
        {isChefUnavailable && <Badge label="Can’t be hired" tone="warning" />}
      </View>
    </>
  );
}
