import { grantRecruiterContract, removeRecruiterContract } from '../../domain/accounts/contracts';
import { useGateways } from '../../lib/gateways/context';
import { buildRecruitersQuery } from '../../lib/queries/accounts';
import { useCallable } from '../core/use-callable';
import { usePagedQuery } from '../core/use-live-query';

export function useRecruiters() {
  const { db } = useGateways();
  return usePagedQuery(['recruiters'], (limitCount) => buildRecruitersQuery(db, limitCount));
}

export function useGrantRecruiter() {
  return useCallable(grantRecruiterContract, { errorDisplay: 'inline' });
}

export function useRemoveRecruiter() {
  return useCallable(removeRecruiterContract, {
    successMessage: 'Recruiter removed',
    errorDisplay: 'inline',
  });
}
