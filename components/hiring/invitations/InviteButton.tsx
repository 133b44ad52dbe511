import MailOpen from 'lucide-react-native/icons/mail-open';
import Send from 'lucide-react-native/icons/send';
import { View } from 'react-native';

import { useInviteChef } from '../../../hooks/hiring/use-invitations';
import { Badge } from '../../shared/Badge';
import { Button } from '../../shared/controls/Button';

interface InviteButtonProps {
  bookingId: string;
  chefId: string;
  chefName: string;
  isInvited: boolean;
}

export function InviteButton({ bookingId, chefId, chefName, isInvited }: InviteButtonProps) {
  const inviteMutation = useInviteChef();
  if (isInvited || inviteMutation.isSuccess) {
    return (
      <View className="min-h-11 justify-center">
        <Badge label="Invited" tone="info" icon={MailOpen} />
      </View>
    );
  }
  return (
    <Button
      label="Invite"
      accessibilityLabel={`Invite ${chefName}`}
      offlineLabel="Offline"
      variant="tinted"
      icon={Send}
      isCompact
      isLoading={inviteMutation.isPending}
      onPress={() => inviteMutation.mutate({ bookingId, chefId })}
    />
  );
}
