import type { Application } from '../../domain/hiring/application';
import { hiringReasonField } from '../../domain/hiring/contracts';
import { useWithdrawApplication, useWithdrawFromHire } from '../../hooks/hiring/use-applications';
import { ConfirmDialog } from '../shared/overlays/ConfirmDialog';
import { ReasonSheet } from '../shared/overlays/ReasonSheet';

interface WithdrawPromptProps {
  application: Application;
  onClose: () => void;
}

function WithdrawApplicationDialog({ application, onClose }: WithdrawPromptProps) {
  const withdrawMutation = useWithdrawApplication();
  return (
    <ConfirmDialog
      title="Withdraw your application?"
      message={`We’ll tell ${application.job.venueName}. You won’t be able to apply for this job again.`}
      confirmLabel="Withdraw application"
      cancelLabel="Keep it"
      offlineLabel="Go online to withdraw"
      isDestructive
      isLoading={withdrawMutation.isPending}
      errorMessage={withdrawMutation.errorMessage}
      onConfirm={() => withdrawMutation.mutate({ applicationId: application.id }, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}

function WithdrawFromHireSheet({ application: { id, job }, onClose }: WithdrawPromptProps) {
  const withdrawMutation = useWithdrawFromHire();
  const shiftsText =
    job.type === 'perm'
      ? ''
      : 'Every shift you haven’t started will be cancelled. To drop one date, open that shift instead. ';
  return (
    <ReasonSheet
      title="Pull out of this job?"
      description={`${shiftsText}${job.venueName} and our team will see your reason, and you won’t be able to apply for this job again.`}
      reasonField={hiringReasonField}
      placeholder="Tell the venue why you can’t make it"
      submitLabel="Withdraw from job"
      offlineLabel="Go online to withdraw"
      isSubmitting={withdrawMutation.isPending}
      errorMessage={withdrawMutation.errorMessage}
      onSubmit={(reason) => withdrawMutation.mutate({ applicationId: id, reason }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

/** Asks an applicant for confirmation, and a hired chef for a reason. */
export function WithdrawPrompt(props: WithdrawPromptProps) {
  return props.application.status === 'hired' ? (
    <WithdrawFromHireSheet {...props} />
  ) : (
    <WithdrawApplicationDialog {...props} />
  );
}
