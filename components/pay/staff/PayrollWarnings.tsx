import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Landmark from 'lucide-react-native/icons/landmark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { getLondonDate } from '../../../domain/core/london-time';
import { formatPence } from '../../../domain/core/money';
import { formatDate } from '../../../domain/core/text/format-dates';
import { formatCount } from '../../../domain/core/text/format-text';
import { MAX_LISTED_COUNT, type PayRun } from '../../../domain/pay/pay-run';
import type { StatementStatus } from '../../../domain/pay/pay-statement';
import { useStatement } from '../../../hooks/pay/use-earnings';
import { useBankChangeStatements } from '../../../hooks/pay/use-pay-runs';
import { MenuGroup, MenuRow } from '../../shared/controls/MenuGroup';
import { SectionHeading } from '../../shared/layout/SectionHeading';
import { CaptionedHeading } from './CaptionedHeading';

const OMITTED_STATUS_TEXT: Record<StatementStatus, string> = {
  draft: 'to settle directly',
  sent: 'was in an earlier file',
  paid: 'is paid',
};

/** Lists the chefs whom the run would be the first to pay at changed bank details. */
export function BankChanges({ payRunId }: { payRunId: string }) {
  const statements = useBankChangeStatements(payRunId).data;
  if (!statements?.length) return null;
  return (
    <>
      <SectionHeading title="Check before you pay" />
      <MenuGroup>
        {statements.map(({ id, chefId, chefFullName, bankDetailsChangedAt = 0 }) => (
          <MenuRow
            key={id}
            icon={Landmark}
            tone="warning"
            title={chefFullName}
            description={`Bank details changed on ${formatDate(getLondonDate(bankDetailsChangedAt), 'd MMM')}`}
            onPress={() => router.navigate(`/staff/person/${chefId}`)}
          />
        ))}
      </MenuGroup>
    </>
  );
}

function OmittedStatementRow({ statementId }: { statementId: string }) {
  const statement = useStatement(statementId).data;
  const isPaid = statement?.status === 'paid';
  return (
    <MenuRow
      icon={isPaid ? Check : TriangleAlert}
      tone={isPaid ? 'success' : 'danger'}
      title={statement?.chefFullName ?? 'Statement'}
      description={
        statement
          ? `${formatPence(statement.totalPence)} ${OMITTED_STATUS_TEXT[statement.status]}`
          : undefined
      }
      onPress={() => router.navigate(`/staff/statement/${statementId}`)}
    />
  );
}

export function OmittedStatements({ omittedStatementIds = [] }: Pick<PayRun, 'omittedStatementIds'>) {
  if (omittedStatementIds.length === 0) return null;
  const listedIds = omittedStatementIds.slice(0, MAX_LISTED_COUNT);
  return (
    <>
      <CaptionedHeading
        title="Not in the payroll file"
        caption={`${formatCount(omittedStatementIds.length, 'statement')} without bank details`}
        listedCount={listedIds.length}
        totalCount={omittedStatementIds.length}
      />
      <MenuGroup>
        {listedIds.map((statementId) => (
          <OmittedStatementRow key={statementId} statementId={statementId} />
        ))}
      </MenuGroup>
    </>
  );
}
