import {
  cancelShiftContract,
  contestNoShowContract,
  findCoverContract,
  reportNoShowContract,
  withdrawFromShiftContract,
} from '../../domain/hiring/contracts';
import { useGateways } from '../../lib/gateways/context';
import { buildChefAbsencesQuery } from '../../lib/queries/hiring';
import { useCallable } from '../core/use-callable';
import { usePagedQuery } from '../core/use-live-query';

const ABSENCE_PAGE_SIZE = 5;

export function useChefAbsences(chefId: string) {
  const { db } = useGateways();
  return usePagedQuery(
    ['chefAbsences', chefId],
    (limitCount) => buildChefAbsencesQuery(db, chefId, limitCount),
    {
      pageSize: ABSENCE_PAGE_SIZE,
    },
  );
}

export function useWithdrawFromShift() {
  return useCallable(withdrawFromShiftContract, {
    successMessage: 'Shift cancelled. We’ve told the venue.',
    errorDisplay: 'inline',
  });
}

export function useReportNoShow() {
  return useCallable(reportNoShowContract, { successMessage: 'No-show reported', errorDisplay: 'inline' });
}

export function useContestNoShow() {
  return useCallable(contestNoShowContract, {
    successMessage: 'Sent. Our team will look into it.',
    errorDisplay: 'inline',
  });
}

export function useFindCover() {
  return useCallable(findCoverContract, { successMessage: 'Cover posted', errorDisplay: 'inline' });
}

export function useCancelShift() {
  return useCallable(cancelShiftContract, { successMessage: 'Shift cancelled', errorDisplay: 'inline' });
}
