import Archive from 'lucide-react-native/icons/archive';
import { useState } from 'react';

import type { useRetireModule } from '../../hooks/learning/use-modules';
import { Button } from '../shared/controls/Button';
import { ConfirmDialog } from '../shared/overlays/ConfirmDialog';

interface RetireModuleButtonProps {
  moduleId: string;
  retireMutation: ReturnType<typeof useRetireModule>;
}

export function RetireModuleButton({ moduleId, retireMutation }: RetireModuleButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  return (
    <>
      <Button label="Retire module" variant="text" icon={Archive} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title="Retire this module?"
          message="It leaves Learning for good. Chefs who completed it keep their badge."
          confirmLabel="Retire"
          offlineLabel="Reconnect to retire it"
          isDestructive
          isLoading={retireMutation.isPending}
          errorMessage={retireMutation.errorMessage}
          onCancel={closeDialog}
          onConfirm={() => retireMutation.mutate({ moduleId }, { onSuccess: closeDialog })}
        />
      )}
    </>
  );
}
