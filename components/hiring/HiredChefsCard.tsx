import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { Fragment, useState } from 'react';
import { View } from 'react-native';

import type { Booking } from '../../domain/bookings/booking';
import { hasRemainingWork } from '../../domain/bookings/booking-changes';
import type { Application } from '../../domain/hiring/application';
import { getBookingThreadId } from '../../domain/messages/thread';
import { useNow } from '../../hooks/core/use-now';
import { useHiredApplications } from '../../hooks/hiring/use-applicants';
import { useIsNarrowScreen } from '../../hooks/ui/use-is-narrow-screen';
import { AppText } from '../shared/AppText';
import { Avatar } from '../shared/Avatar';
import { BookingStatusBadge } from '../shared/BookingStatusBadge';
import { IconButton } from '../shared/controls/IconButton';
import { SpringPressable } from '../shared/controls/SpringPressable';
import { Icon } from '../shared/Icon';
import { Card } from '../shared/layout/Card';
import { Divider } from '../shared/layout/Divider';
import { StaleDataNotice } from '../shared/states/LiveList';
import { ProgressSteps } from '../shared/states/ProgressSteps';
import { ChefClockStatus } from '../shifts/clocking/ChefClockStatus';
import { HiredChefSheet } from './HiredChefSheet';

function HiredChefRow({ application, onPress }: { application: Application; onPress: () => void }) {
  const { bookingId, chefId, chefName, job } = application;
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View className="flex-row items-center gap-3">
      <SpringPressable
        accessibilityHint="Opens their profile and release options"
        onPress={onPress}
        pressedScale={0.98}
        containerClassName="flex-1"
        className="flex-row items-center gap-3"
      >
        {!isNarrowScreen && <Avatar name={chefName} />}
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-1">
            <AppText variant="subheading" className="shrink">
              {chefName}
            </AppText>
            <Icon icon={ChevronDown} size={16} color="textMuted" />
          </View>
          {job.type === 'perm' ? (
            <AppText variant="caption" color="textSecondary">
              Hired permanently
            </AppText>
          ) : (
            <ChefClockStatus bookingId={bookingId} chefId={chefId} />
          )}
        </View>
      </SpringPressable>
      <IconButton
        icon={MessageCircle}
        label={`Message ${chefName}`}
        onPress={() => router.navigate(`/thread/${getBookingThreadId(bookingId, chefId)}`)}
      />
    </View>
  );
}

export function HiredChefsCard({ booking }: { booking: Booking }) {
  const now = useNow();
  const hired = useHiredApplications(booking);
  const [selectedApplication, setSelectedApplication] = useState<Application | null>(null);
  const { hiredCount, chefsNeeded } = booking;
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="heading" role="heading">
          {hiredCount} of {chefsNeeded} hired
        </AppText>
        <BookingStatusBadge booking={booking} />
      </View>
      <ProgressSteps label="Chefs hired" completedCount={hiredCount} totalCount={chefsNeeded} />
      {hired.isError && <StaleDataNotice retry={hired.retry} />}
      {hired.data?.map((application) => (
        <Fragment key={application.id}>
          <Divider />
          <HiredChefRow application={application} onPress={() => setSelectedApplication(application)} />
        </Fragment>
      ))}
      {selectedApplication && (
        <HiredChefSheet
          application={selectedApplication}
          canRelease={hasRemainingWork(booking, now)}
          onClose={() => setSelectedApplication(null)}
        />
      )}
    </Card>
  );
}
