import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import type { VenueValues } from '../../../domain/accounts/contracts';
import { useRemoveVenue } from '../../../hooks/accounts/use-venues';
import { Button } from '../../shared/controls/Button';
import { ConfirmDialog } from '../../shared/overlays/ConfirmDialog';

interface RemoveVenueButtonProps {
  venue: Pick<VenueValues, 'id' | 'name'>;
  onRemoved: () => void;
}

export function RemoveVenueButton({ venue, onRemoved }: RemoveVenueButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const removeVenueMutation = useRemoveVenue();

  function openDialog() {
    removeVenueMutation.reset();
    setIsConfirming(true);
  }

  function finishRemoval() {
    setIsConfirming(false);
    onRemoved();
  }

  return (
    <>
      <Button label="Remove venue" variant="text" icon={Trash} onPress={openDialog} />
      {isConfirming && (
        <ConfirmDialog
          title={`Remove ${venue.name}?`}
          message="You won’t be able to book chefs here. Its past bookings and invoices stay."
          confirmLabel="Remove"
          cancelLabel="Keep venue"
          offlineLabel="Can’t remove offline"
          isDestructive
          isLoading={removeVenueMutation.isPending}
          errorMessage={removeVenueMutation.errorMessage}
          onConfirm={() => removeVenueMutation.mutate({ venueId: venue.id }, { onSuccess: finishRemoval })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
