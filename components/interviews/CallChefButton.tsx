import Phone from 'lucide-react-native/icons/phone';

import { useAction } from '../../hooks/use-callable';
import { useLiveDocument } from '../../hooks/use-live-document';
import { openDialer } from '../../lib/external-links';
import { Button } from '../shared/Button';

/** Shows the number too, for a recruiter who dials from a desk phone. */
export function CallChefButton({ chefId }: { chefId: string }) {
  const phone = useLiveDocument('users', chefId).data?.phone;
  const call = useAction(openDialer);
  if (!phone) return null;
  const nationalNumber = phone.replace(/^\+44(\d{4})/, '0$1 ');
  return (
    <Button
      label={`Call ${nationalNumber}`}
      variant="secondary"
      icon={Phone}
      onPress={() => call.mutate(phone)}
    />
  );
}
