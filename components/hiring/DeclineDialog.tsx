import type { Application } from '../../domain/models/application';
import { useDeclineApplicant } from '../../hooks/use-staffing';
import { ConfirmDialog } from '../shared/ConfirmDialog';

export function DeclineDialog({ application, onClose }: { application: Application; onClose: () => void }) {
  const decline = useDeclineApplicant();
  return (
    <ConfirmDialog
      title={`Decline ${application.chefName}?`}
      message="We’ll let them know. They won’t be able to apply for this booking again."
      confirmLabel="Decline applicant"
      offlineLabel="Go online to decline"
      isDestructive
      isLoading={decline.isPending}
      errorMessage={decline.errorMessage}
      onConfirm={() => decline.mutate({ applicationId: application.id }, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
