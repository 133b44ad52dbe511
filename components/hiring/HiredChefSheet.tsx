import { router } from 'expo-router';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';

import type { Application } from '../../domain/hiring/application';
import { useReleaseChef } from '../../hooks/hiring/use-applicants';
import { MenuGroup, MenuRow } from '../shared/controls/MenuGroup';
import { ConfirmDialog } from '../shared/overlays/ConfirmDialog';
import { Sheet } from '../shared/overlays/Sheet';

interface HiredChefSheetProps {
  application: Application;
  canRelease: boolean;
  onClose: () => void;
}

export function HiredChefSheet({
  application: { id, chefId, chefName, job },
  canRelease,
  onClose,
}: HiredChefSheetProps) {
  const release = useReleaseChef();
  const [isConfirming, setIsConfirming] = useState(false);
  const shiftsText = job.type === 'perm' ? '' : 'Shifts they haven’t started will be cancelled. ';
  function openProfile() {
    onClose();
    router.navigate(`/client/chef/${chefId}`);
  }
  return (
    <Sheet title={chefName} onClose={onClose}>
      <MenuGroup>
        <MenuRow icon={User} tone="info" title="View profile" onPress={openProfile} />
        {canRelease && (
          <MenuRow
            icon={UserMinus}
            tone="danger"
            title="Release from booking"
            description="Reopens the job"
            onPress={() => setIsConfirming(true)}
          />
        )}
      </MenuGroup>
      {isConfirming && (
        <ConfirmDialog
          title={`Release ${chefName}?`}
          message={`${shiftsText}The job will reopen, and you won’t be able to hire them for it again.`}
          confirmLabel="Release chef"
          offlineLabel="Go online to release"
          isDestructive
          isLoading={release.isPending}
          errorMessage={release.errorMessage}
          onConfirm={() => release.mutate({ applicationId: id }, { onSuccess: onClose })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Sheet>
  );
}
