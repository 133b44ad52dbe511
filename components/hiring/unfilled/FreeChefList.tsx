import UserSearch from 'lucide-react-native/icons/user-search';
import { View } from 'react-native';

import type { Booking } from '../../../domain/bookings/booking';
import { LEVEL_LABELS } from '../../../domain/core/levels';
import { formatCount, preventLineBreaks } from '../../../domain/core/text/format-text';
import { MAX_FREE_CHEF_COUNT, type FreeChef } from '../../../domain/hiring/invitation-contracts';
import { useFreeChefs, useInvitedChefIds } from '../../../hooks/hiring/use-invitations';
import { AppText } from '../../shared/AppText';
import { Badge } from '../../shared/Badge';
import { Card } from '../../shared/layout/Card';
import { SectionHeading } from '../../shared/layout/SectionHeading';
import { EmptyState } from '../../shared/states/EmptyState';
import { PendingState } from '../../shared/states/PendingState';
import { InviteButton } from '../invitations/InviteButton';
import { ChefContactRow } from './ChefContactRow';

/** Returns `Sous chef · 2 km · 4.9 (20)`. */
function formatChefSummary({ level, distanceKm, ratingAvg, ratingCount }: FreeChef): string {
  const parts = [LEVEL_LABELS[level], distanceKm < 1 ? 'Under 1 km' : `${Math.round(distanceKm)} km`];
  if (ratingCount > 0) parts.push(`${ratingAvg.toFixed(1)} (${ratingCount})`);
  const lastIndex = parts.length - 1;
  return parts.map((part, index) => preventLineBreaks(index < lastIndex ? `${part} ·` : part)).join(' ');
}

function ExperienceBadge({ chef: { clientShiftCount, shiftsCompleted } }: { chef: FreeChef }) {
  if (clientShiftCount === 0) {
    return <Badge label={shiftsCompleted === 0 ? 'New' : formatCount(shiftsCompleted, 'shift')} />;
  }
  const countText = ['once', 'twice'][clientShiftCount - 1] ?? `${clientShiftCount} times`;
  return <Badge label={`Worked here ${countText}`} tone="success" />;
}

function FreeChefCard({
  bookingId,
  chef,
  isInvited,
}: {
  bookingId: string;
  chef: FreeChef;
  isInvited: boolean;
}) {
  return (
    <Card>
      <ChefContactRow chefId={chef.id} name={chef.fullName} description={formatChefSummary(chef)} />
      <View className="-mt-1 flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap gap-2">
          <ExperienceBadge chef={chef} />
          {chef.noShowCount > 0 && <Badge label={formatCount(chef.noShowCount, 'no-show')} tone="warning" />}
        </View>
        <InviteButton bookingId={bookingId} chefId={chef.id} chefName={chef.fullName} isInvited={isInvited} />
      </View>
    </Card>
  );
}

export function FreeChefList({ booking }: { booking: Booking }) {
  const { data: chefs, isError, refetch } = useFreeChefs(booking);
  const invitedChefIds = useInvitedChefIds(booking.id);
  return (
    <>
      <View>
        <SectionHeading title="Matched and free" />
        <AppText variant="caption" color="textSecondary">
          Worked here first, then nearest
        </AppText>
      </View>
      {!chefs && <PendingState isError={isError} retry={() => void refetch()} skeleton="cards" />}
      {chefs?.length === 0 && (
        <EmptyState
          icon={UserSearch}
          tone="neutral"
          title="Nobody else to call"
          description="No other chef matches and is free. Ask the venue about a higher rate."
        />
      )}
      {chefs?.map((chef) => (
        <FreeChefCard
          key={chef.id}
          bookingId={booking.id}
          chef={chef}
          isInvited={invitedChefIds.includes(chef.id)}
        />
      ))}
      {chefs?.length === MAX_FREE_CHEF_COUNT && (
        <AppText variant="caption" color="textMuted" className="text-center">
          {`Showing the first ${MAX_FREE_CHEF_COUNT}`}
        </AppText>
      )}
    </>
  );
}
