import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { View } from 'react-native';

import type { Client } from '../../../domain/accounts/client';
import type { User } from '../../../domain/accounts/user';
import type { ChefProfile } from '../../../domain/chefs/chef-profile';
import { LEVEL_LABELS } from '../../../domain/core/levels';
import { formatPhoneNumber } from '../../../domain/core/text/format-phone';
import { formatCount } from '../../../domain/core/text/format-text';
import { getSupportThreadId } from '../../../domain/messages/thread';
import { Avatar } from '../../shared/Avatar';
import { Badge, type BadgeProps } from '../../shared/Badge';
import { Button } from '../../shared/controls/Button';
import { callNumber } from '../../shared/controls/call-number';
import { RowLabel } from '../../shared/controls/RowLabel';
import { Card } from '../../shared/layout/Card';
import { DetailRow } from '../../shared/layout/DetailRow';
import { Divider } from '../../shared/layout/Divider';

function getStatusBadge({ suspension, deletionRequestedAt, deletionStartedAt }: User): BadgeProps {
  if (deletionStartedAt !== null) return { label: 'Being deleted', tone: 'danger' };
  if (suspension) return { label: 'Suspended', tone: 'danger' };
  if (deletionRequestedAt !== null) return { label: 'Asked for deletion', tone: 'warning' };
  return { label: 'Active', tone: 'success' };
}

interface PersonContactCardProps {
  user: User;
  profile: ChefProfile | null | undefined;
  client: Client | null | undefined;
}

export function PersonContactCard({ user, profile, client }: PersonContactCardProps) {
  const name = profile?.fullName ?? client?.businessName ?? user.email;
  const phoneText = user.phone && formatPhoneNumber(user.phone);
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={name} />
        <RowLabel
          title={name}
          titleVariant="subheading"
          description={profile ? `${LEVEL_LABELS[profile.level]} · ${profile.postcode}` : client?.contactName}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Badge {...getStatusBadge(user)} />
        {profile && profile.shiftsCompleted > 0 && (
          <Badge label={`${formatCount(profile.shiftsCompleted, 'shift')} worked`} />
        )}
        {profile && profile.ratingCount > 0 && (
          <Badge label={`Rated ${profile.ratingAvg.toFixed(1)} (${profile.ratingCount})`} />
        )}
      </View>
      <Divider />
      <DetailRow icon={Mail} title="Email" description={user.email} />
      {phoneText && (
        <>
          <DetailRow icon={Phone} title="Phone" description={phoneText} />
          <View className="flex-row gap-2">
            <Button
              label="Message"
              icon={MessageCircle}
              variant="secondary"
              isCompact
              className="flex-1"
              onPress={() => router.navigate(`/thread/${getSupportThreadId(user.id)}`)}
            />
            <Button
              label="Call"
              icon={Phone}
              variant="secondary"
              isCompact
              className="flex-1"
              onPress={() => callNumber(phoneText)}
            />
          </View>
        </>
      )}
    </Card>
  );
}
