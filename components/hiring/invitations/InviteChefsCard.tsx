import Users from 'lucide-react-native/icons/users';
import { Fragment } from 'react';
import { View } from 'react-native';

import type { Booking } from '../../../domain/bookings/booking';
import { formatCount } from '../../../domain/core/text/format-text';
import { useEarlierChefs, useInvitedChefIds } from '../../../hooks/hiring/use-invitations';
import { useIsNarrowScreen } from '../../../hooks/ui/use-is-narrow-screen';
import { AppText } from '../../shared/AppText';
import { Avatar } from '../../shared/Avatar';
import { Button } from '../../shared/controls/Button';
import { RowLabel } from '../../shared/controls/RowLabel';
import { Card } from '../../shared/layout/Card';
import { Divider } from '../../shared/layout/Divider';
import { Notice } from '../../shared/states/Notice';
import { InviteButton } from './InviteButton';

/** Offers the chefs of `earlierBookingId` after Book again. It renders nothing if none can be invited. */
export function InviteChefsCard({
  booking,
  earlierBookingId,
}: {
  booking: Booking;
  earlierBookingId: string;
}) {
  const { data: chefs = [], isError, refetch } = useEarlierChefs(booking, earlierBookingId);
  const invitedChefIds = useInvitedChefIds(booking.id);
  const isNarrowScreen = useIsNarrowScreen();
  if (isError) {
    return (
      <Notice tone="neutral" icon={Users} title="We couldn’t load last time’s chefs">
        <Button label="Retry" variant="secondary" isCompact onPress={() => void refetch()} />
      </Notice>
    );
  }
  if (chefs.length === 0) return null;
  return (
    <Card>
      <View className="gap-0.5">
        <AppText variant="heading" role="heading">
          Invite them back?
        </AppText>
        <AppText variant="caption" color="textSecondary">
          They apply if they’re free, and you still choose who to hire.
        </AppText>
      </View>
      {chefs.map(({ id, chefName, clientShiftCount }) => (
        <Fragment key={id}>
          <Divider />
          <View className="flex-row items-center gap-3">
            {!isNarrowScreen && <Avatar name={chefName} />}
            <RowLabel title={chefName} description={`${formatCount(clientShiftCount, 'shift')} for you`} />
            <InviteButton
              bookingId={booking.id}
              chefId={id}
              chefName={chefName}
              isInvited={invitedChefIds.includes(id)}
            />
          </View>
        </Fragment>
      ))}
    </Card>
  );
}
