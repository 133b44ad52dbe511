import { useState } from 'react';
import { View } from 'react-native';

import type { Booking } from '../../domain/bookings/booking';
import { isAcceptingApplications } from '../../domain/bookings/booking-changes';
import { canReactivateApplication, type Application } from '../../domain/hiring/application';
import { useChefProfile } from '../../hooks/chefs/use-chef-profile';
import { useIsOnline } from '../../hooks/core/use-connectivity';
import { useNow } from '../../hooks/core/use-now';
import { useOwnApplication } from '../../hooks/hiring/use-applications';
import { AppText } from '../shared/AppText';
import { Badge, type BadgeProps } from '../shared/Badge';
import { Button } from '../shared/controls/Button';
import { canWithdrawApplication, describeApplication } from './application-status';
import { ApplyButton } from './ApplyButton';
import { WithdrawPrompt } from './WithdrawPrompt';

function StatusSummary({ badge, description }: { badge: BadgeProps; description: string }) {
  return (
    <View className="min-h-control items-end justify-center gap-1">
      <Badge {...badge} />
      <AppText variant="caption" color="textSecondary" className="text-right">
        {description}
      </AppText>
    </View>
  );
}

function ApplicationStatus({ application, now }: { application: Application; now: number }) {
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const statusText = describeApplication(application, now);
  if (!canWithdrawApplication(application, now)) return <StatusSummary {...statusText} />;
  return (
    <View className="min-h-control flex-row flex-wrap content-center items-center justify-end gap-2">
      <Badge {...statusText.badge} />
      <Button label="Withdraw" variant="secondary" isCompact onPress={() => setIsWithdrawing(true)} />
      {isWithdrawing && <WithdrawPrompt application={application} onClose={() => setIsWithdrawing(false)} />}
    </View>
  );
}

/** The action in Job detail's footer: Apply, the application's status, or why the chef cannot apply. */
export function ApplyAction({ booking }: { booking: Booking }) {
  const now = useNow();
  const isOnline = useIsOnline();
  const { data: profile } = useChefProfile();
  const { data: application, isError } = useOwnApplication(booking.id);
  const isJobOpen = isAcceptingApplications(booking, now);
  const isApplicationLoading = application === undefined && isOnline && !isError;

  if (!profile || isApplicationLoading) return <View className="min-h-control" />;
  if (application && !(isJobOpen && canReactivateApplication(application))) {
    return <ApplicationStatus application={application} now={now} />;
  }
  if (!isJobOpen) return <StatusSummary badge={{ label: 'Closed' }} description="No longer hiring" />;
  if (profile.verification !== 'verified') {
    return (
      <StatusSummary
        badge={{ label: 'Not verified yet', tone: 'warning' }}
        description="You can apply once verified"
      />
    );
  }
  return <ApplyButton booking={booking} label={application ? 'Apply again' : 'Apply'} />;
}
