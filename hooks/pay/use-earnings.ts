import { forecastPay } from '../../domain/pay/pay-forecast';
import type { PayStatement } from '../../domain/pay/pay-statement';
import { useGateways } from '../../lib/gateways/context';
import { buildChefStatementsQuery, buildNextPayShiftsQuery } from '../../lib/queries/pay';
import { useUser } from '../auth/use-session';
import { useLiveDocument } from '../core/use-live-document';
import { useLiveQuery, usePagedQuery } from '../core/use-live-query';
import { useToday } from '../core/use-now';
import { useOpenAdjustments } from './use-adjustments';
import { useAgencyTerms } from './use-agency-terms';

/** This limit covers over half a year of daily shifts without a pay run. */
const MAX_NEXT_PAY_SHIFT_COUNT = 200;

/** `forecast` is undefined until `statements` and its other inputs have loaded. */
export function usePayForecast(statements: PayStatement[] | undefined) {
  const { db } = useGateways();
  const chefId = useUser().id;
  const shifts = useLiveQuery(
    ['nextPayShifts', chefId],
    buildNextPayShiftsQuery(db, chefId, MAX_NEXT_PAY_SHIFT_COUNT),
  );
  const adjustments = useOpenAdjustments(chefId);
  const terms = useAgencyTerms();
  const today = useToday();
  return {
    forecast:
      shifts.data &&
      adjustments.data &&
      statements &&
      terms.data &&
      forecastPay({
        shifts: shifts.data,
        adjustments: adjustments.data,
        statements,
        payWeekday: terms.data.payWeekday,
        today,
      }),
    isError: shifts.isError || adjustments.isError || terms.isError,
    retry: () => {
      shifts.retry();
      adjustments.retry();
      void terms.refetch();
    },
  };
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
