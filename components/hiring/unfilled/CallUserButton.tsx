import Phone from 'lucide-react-native/icons/phone';

import { useLiveDocument } from '../../../hooks/core/use-live-document';
import { callNumber } from '../../shared/controls/call-number';
import { IconButton } from '../../shared/controls/IconButton';

/** For staff, who can read every user's phone number. A deleted account has none. */
export function CallUserButton({ userId, name }: { userId: string; name: string }) {
  const phone = useLiveDocument('users', userId).data?.phone;
  return (
    <IconButton
      icon={Phone}
      tone="success"
      label={`Call ${name}`}
      isDisabled={!phone}
      onPress={() => phone && callNumber(phone)}
    />
  );
}
