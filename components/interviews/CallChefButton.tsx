import Phone from 'lucide-react-native/icons/phone';

import { formatPhoneNumber } from '../../domain/format-phone';
import { useAction } from '../../hooks/use-callable';
import { useLiveDocument } from '../../hooks/use-live-document';
import { openDialer } from '../../lib/external-links';
import { Button } from '../shared/Button';

/** Shows the number too, for a recruiter who dials from a desk phone. */
export function CallChefButton({ chefId }: { chefId: string }) {
  const phone = useLiveDocument('users', chefId).data?.phone;
  const call = useAction(openDialer);
  if (!phone) return null;
  return (
    <Button
      label={`Call ${formatPhoneNumber(phone)}`}
      variant="secondary"
      icon={Phone}
      onPress={() => call.mutate(phone)}
    />
  );
}
