import type { Application } from '../../domain/hiring/application';
import { useDeclineApplicant } from '../../hooks/hiring/use-applicants';
import { ConfirmDialog } from '../shared/overlays/ConfirmDialog';

export function DeclineDialog({ application, onClose }: { application: Application; onClose: () => void }) {
  const declineMutation = useDeclineApplicant();
  return (
    <ConfirmDialog
      title={`Decline ${application.chefName}?`}
      message="We’ll let them know. They won’t be able to apply for this booking again."
      confirmLabel="Decline applicant"
      offlineLabel="Go online to decline"
      isDestructive
      isLoading={declineMutation.isPending}
      errorMessage={declineMutation.errorMessage}
      onConfirm={() => declineMutation.mutate({ applicationId: application.id }, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
