import Phone from 'lucide-react-native/icons/phone';

import { formatPhoneNumber } from '../../../domain/core/text/format-phone';
import { useAction } from '../../../hooks/core/use-callable';
import { useLiveDocument } from '../../../hooks/core/use-live-document';
import { openDialer } from '../../../lib/external-links';
import { Button } from './Button';

/** Shows the number too, for a recruiter who dials from a desk phone. */
export function CallChefButton({ chefId }: { chefId: string }) {
  const phone = useLiveDocument('users', chefId).data?.phone;
  const dialMutation = useAction(openDialer);
  if (!phone) return null;
  return (
    <Button
      label={`Call ${formatPhoneNumber(phone)}`}
      variant="secondary"
      icon={Phone}
      onPress={() => dialMutation.mutate(phone)}
    />
  );
}
