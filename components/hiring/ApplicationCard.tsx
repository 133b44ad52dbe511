import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';

import { isAcceptingApplications } from '../../domain/bookings/booking-changes';
import { formatBookingDates, formatBookingTimes } from '../../domain/bookings/format-booking';
import { LEVEL_LABELS } from '../../domain/core/levels';
import { getLondonDate } from '../../domain/core/london-time';
import { isApplicationPending, type Application } from '../../domain/hiring/application';
import { useLiveDocument } from '../../hooks/core/use-live-document';
import { useCanEndHire } from '../../hooks/hiring/use-hire-shifts';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { Button } from '../shared/controls/Button';
import { SpringPressable } from '../shared/controls/SpringPressable';
import { Card } from '../shared/layout/Card';
import { Divider } from '../shared/layout/Divider';
import { MetaItem } from '../shared/MetaItem';
import { RateHeading } from '../shared/RateHeading';
import { describeApplication } from './application-status';

interface ApplicationCardProps {
  application: Application;
  now: number;
  onWithdraw: () => void;
}

export function ApplicationCard({ application, now, onWithdraw }: ApplicationCardProps) {
  const { bookingId, job } = application;
  const canReopen = application.closeReason === 'booking_filled' && (job.type === 'perm' || job.endsAt > now);
  const { data: booking } = useLiveDocument('bookings', canReopen ? bookingId : null);
  const { badge, description } = describeApplication(
    application,
    now,
    Boolean(booking && isAcceptingApplications(booking, now)),
  );
  const canWithdraw = useCanEndHire(application) || isApplicationPending(application);
  return (
    <Card>
      <SpringPressable
        onPress={() => router.navigate(`/chef/job/${bookingId}`)}
        pressedScale={0.98}
        className="gap-3"
      >
        <RateHeading job={job} title={job.venueName} description={LEVEL_LABELS[job.level]} />
        <View className="flex-row flex-wrap gap-x-3 gap-y-1">
          <MetaItem icon={Calendar} text={formatBookingDates(job, getLondonDate(now))} />
          <MetaItem icon={Clock} text={formatBookingTimes(job)} />
        </View>
      </SpringPressable>
      <Divider />
      <View className="gap-2">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Badge {...badge} />
          {canWithdraw && (
            <Button
              label="Withdraw"
              accessibilityLabel={`Withdraw from ${job.venueName}`}
              variant="text"
              isCompact
              className="-my-3 -mr-4"
              onPress={onWithdraw}
            />
          )}
        </View>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </View>
    </Card>
  );
}
