import { MAX_BADGE_COUNT } from '../../domain/core/limits';
import { resolveReportContract, submitReportContract } from '../../domain/moderation/contracts';
import { useGateways } from '../../lib/gateways/context';
import { buildOpenReportsQuery, buildPersonReportsQuery } from '../../lib/queries/moderation';
import { useCallable } from '../core/use-callable';
import { useLiveQuery, usePagedQuery } from '../core/use-live-query';

const PERSON_REPORT_PAGE_SIZE = 5;

/** Returns the staff queue, oldest first. */
export function useOpenReports() {
  const { db } = useGateways();
  return usePagedQuery(['openReports'], (limitCount) => buildOpenReportsQuery(db, limitCount));
}

export function useOpenReportCount(): number {
  const { db } = useGateways();
  return useLiveQuery(['openReportCount'], buildOpenReportsQuery(db, MAX_BADGE_COUNT + 1)).data?.length ?? 0;
}

/** Returns the reports of a person and of their content, newest first. */
export function usePersonReports(userId: string) {
  const { db } = useGateways();
  return usePagedQuery(
    ['personReports', userId],
    (limitCount) => buildPersonReportsQuery(db, userId, limitCount),
    { pageSize: PERSON_REPORT_PAGE_SIZE },
  );
}

export function useSubmitReport() {
  return useCallable(submitReportContract, {
    successMessage: 'Reported. We’ll tell you what we decide.',
    errorDisplay: 'inline',
  });
}

export function useResolveReport() {
  return useCallable(resolveReportContract, {
    successMessage: 'Report closed. We’ve told the reporter.',
    errorDisplay: 'inline',
  });
}
