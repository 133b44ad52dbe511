import { useState } from 'react';
import { View } from 'react-native';

import { hasRemovableContent, type Report, type ReportOutcome } from '../../domain/moderation/report';
import { useResolveReport } from '../../hooks/moderation/use-reports';
import { Button } from '../shared/controls/Button';
import { ConfirmDialog } from '../shared/overlays/ConfirmDialog';
import { SuspendSheet } from './SuspendSheet';

const REMOVAL_EFFECTS = {
  message: 'Its text is removed from the conversation for both sides.',
  job: 'The job closes to applicants, and its duties, dress code and notes are cleared. Hired chefs keep their shifts.',
  review: 'The review leaves the chef’s profile and their average.',
  person: 'The account stays suspended.',
};

function describeOutcome({ target: { kind } }: Report, outcome: ReportOutcome) {
  switch (outcome) {
    case 'dismissed':
      return {
        title: 'Dismiss this report?',
        message: 'Nothing changes, and we tell the reporter that we’re taking no action.',
        confirmLabel: 'Dismiss report',
      };
    case 'content_removed':
      return {
        title: `Remove this ${kind}?`,
        message: `${REMOVAL_EFFECTS[kind]} We tell its author and the reporter. This can’t be undone.`,
        confirmLabel: `Remove the ${kind}`,
      };
    case 'author_suspended':
      return {
        title: 'Close this report?',
        message: `${REMOVAL_EFFECTS[kind]} We tell the reporter that we’ve taken action.`,
        confirmLabel: 'Close report',
      };
  }
}

function ResolveDialog({
  report,
  outcome,
  onClose,
}: {
  report: Report;
  outcome: ReportOutcome;
  onClose: () => void;
}) {
  const resolveReport = useResolveReport();
  return (
    <ConfirmDialog
      {...describeOutcome(report, outcome)}
      offlineLabel="Go online to close it"
      isDestructive={outcome === 'content_removed'}
      isLoading={resolveReport.isPending}
      errorMessage={resolveReport.errorMessage}
      onConfirm={() => resolveReport.mutate({ reportId: report.id, outcome }, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}

/** A suspension is its own request. The report then stays open until it is closed as suspended. */
export function ReportActions({ report, isAuthorSuspended }: { report: Report; isAuthorSuspended: boolean }) {
  const [outcome, setOutcome] = useState<ReportOutcome | null>(null);
  const [isSuspending, setIsSuspending] = useState(false);
  const isRemovable = hasRemovableContent(report);
  return (
    <>
      {isAuthorSuspended && (
        <Button label="Close as suspended" onPress={() => setOutcome('author_suspended')} />
      )}
      {!isAuthorSuspended && isRemovable && (
        <Button label={`Remove ${report.target.kind}`} onPress={() => setOutcome('content_removed')} />
      )}
      <View className="flex-row gap-2">
        <Button
          label="Dismiss"
          variant="secondary"
          className="flex-1"
          onPress={() => setOutcome('dismissed')}
        />
        {!isAuthorSuspended && (
          <Button
            label="Suspend"
            accessibilityLabel={`Suspend ${report.authorName}`}
            variant={isRemovable ? 'secondary' : 'danger'}
            className="flex-1"
            onPress={() => setIsSuspending(true)}
          />
        )}
      </View>
      {isSuspending && <SuspendSheet userId={report.authorId} onClose={() => setIsSuspending(false)} />}
      {outcome !== null && (
        <ResolveDialog report={report} outcome={outcome} onClose={() => setOutcome(null)} />
      )}
    </>
  );
}
