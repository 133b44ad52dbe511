/** The signed-in chef's applications. */
import type { ApplicationStatus } from '../../domain/hiring/application';
import {
  applyToBookingContract,
  withdrawApplicationContract,
  withdrawFromHireContract,
} from '../../domain/hiring/contracts';
import { useGateways } from '../../lib/gateways/context';
import { buildChefApplicationsQuery, buildOwnApplicationQuery } from '../../lib/queries/hiring';
import { useUser } from '../auth/use-session';
import { useCallable } from '../core/use-callable';
import { useLiveQuery, usePagedQuery } from '../core/use-live-query';

export function useApplications(statuses: ApplicationStatus[]) {
  const { db } = useGateways();
  const chefId = useUser().id;
  return usePagedQuery(['chefApplications', chefId, statuses], (limitCount) =>
    buildChefApplicationsQuery(db, chefId, statuses, limitCount),
  );
}

/** `data` is null if the chef has not applied to the booking. */
export function useOwnApplication(bookingId: string) {
  const { db } = useGateways();
  const chefId = useUser().id;
  const applicationQuery = useLiveQuery(
    ['ownApplication', chefId, bookingId],
    buildOwnApplicationQuery(db, chefId, bookingId),
  );
  return { ...applicationQuery, data: applicationQuery.data && (applicationQuery.data[0] ?? null) };
}

export function useApplyToBooking() {
  return useCallable(applyToBookingContract, { successMessage: 'Application sent', errorDisplay: 'inline' });
}

export function useWithdrawApplication() {
  return useCallable(withdrawApplicationContract, {
    successMessage: 'Application withdrawn',
    errorDisplay: 'inline',
  });
}

export function useWithdrawFromHire() {
  return useCallable(withdrawFromHireContract, {
    successMessage: 'You’ve withdrawn. We’ve told the venue.',
    errorDisplay: 'inline',
  });
}
