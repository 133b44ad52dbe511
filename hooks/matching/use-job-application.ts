import type { Application } from '../../domain/hiring/application';
import { useGateways } from '../../lib/gateways/context';
import { buildJobApplicationsQuery, MAX_IN_VALUE_COUNT } from '../../lib/queries/matching';
import { useUser } from '../auth/use-session';
import { useLiveQuery } from '../core/use-live-query';

/** Returns the ids of the group of `jobs` that contains `index`. One query covers a group. */
export function listGroupJobIds(jobs: readonly { id: string }[], index: number): string[] {
  const startIndex = index - (index % MAX_IN_VALUE_COUNT);
  return jobs.slice(startIndex, startIndex + MAX_IN_VALUE_COUNT).map(({ id }) => id);
}

/**
 * Returns the chef's application to `bookingId`, which is one of `groupJobIds`. The cards of a group build
 * equal queries, which the SDK sends once. The key has only `bookingId`, so a result outlasts its group.
 */
export function useJobApplication(bookingId: string, groupJobIds: string[]): Application | undefined {
  const { db } = useGateways();
  const chefId = useUser().id;
  const { data: applications } = useLiveQuery(
    ['jobApplications', chefId, bookingId],
    buildJobApplicationsQuery(db, chefId, groupJobIds),
  );
  return applications?.find((application) => application.bookingId === bookingId);
}
