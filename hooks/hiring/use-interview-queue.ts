import { MAX_BADGE_COUNT } from '../../domain/core/limits';
import { logInterviewContract } from '../../domain/hiring/interview-contracts';
import { useGateways } from '../../lib/gateways/context';
import { buildApplicationInterviewQuery, buildInterviewQueueQuery } from '../../lib/queries/hiring';
import { useCallable } from '../core/use-callable';
import { useLiveQuery, usePagedQuery } from '../core/use-live-query';

export function useInterviewQueue({ isInterviewed }: { isInterviewed: boolean }) {
  const { db } = useGateways();
  return usePagedQuery(['interviewQueue', isInterviewed], (limitCount) =>
    buildInterviewQueueQuery(db, isInterviewed, limitCount),
  );
}

/** Counts the pending applicants who have not been interviewed. */
export function useInterviewCount(): number {
  const { db } = useGateways();
  const query = buildInterviewQueueQuery(db, false, MAX_BADGE_COUNT + 1);
  return useLiveQuery(['interviewCount'], query).data?.length ?? 0;
}

/** `data` holds the application's interview, or is empty while there is none. */
export function useApplicationInterviews(applicationId: string) {
  const { db } = useGateways();
  return useLiveQuery(
    ['applicationInterviews', applicationId],
    buildApplicationInterviewQuery(db, applicationId),
  );
}

export function useLogInterview() {
  return useCallable(logInterviewContract, { successMessage: 'Interview saved', errorDisplay: 'inline' });
}
