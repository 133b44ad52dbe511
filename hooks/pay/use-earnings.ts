import { buildPayLine } from '../../domain/pay/pay-documents';
import { useGateways } from '../../lib/gateways/context';
import { buildChefStatementsQuery, buildNextPayShiftsQuery } from '../../lib/queries/pay';
import { useUser } from '../auth/use-session';
import { useLiveDocument } from '../core/use-live-document';
import { useLiveQuery, usePagedQuery } from '../core/use-live-query';

/** Over half a year of daily shifts without a pay run. */
const MAX_NEXT_PAY_SHIFT_COUNT = 200;

/** Returns the lines that the chef's next statement would have. */
export function useNextPayLines() {
  const { db } = useGateways();
  const chefId = useUser().id;
  const shifts = useLiveQuery(
    ['nextPayShifts', chefId],
    buildNextPayShiftsQuery(db, chefId, MAX_NEXT_PAY_SHIFT_COUNT),
  );
  return { ...shifts, data: shifts.data?.map(buildPayLine) };
}

export function useStatements() {
  const { db } = useGateways();
  const chefId = useUser().id;
  return usePagedQuery(['statements', chefId], (limitCount) =>
    buildChefStatementsQuery(db, chefId, limitCount),
  );
}

export function useStatement(statementId: string) {
  return useLiveDocument('payStatements', statementId);
}
