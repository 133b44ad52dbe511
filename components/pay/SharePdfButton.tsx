import Share from 'lucide-react-native/icons/share';

import { Button } from '../shared/controls/Button';

export function SharePdfButton({ share }: { share: { isPending: boolean; mutate: () => void } }) {
  return (
    <Button
      label="Share PDF"
      icon={Share}
      variant="secondary"
      isCompact
      offlineLabel="Can’t share offline"
      isLoading={share.isPending}
      onPress={() => share.mutate()}
    />
  );
}
