import { formatCount } from '../../../domain/format-text';
import type { PayRunTotals } from '../../../domain/models/pay-run';
import { Card } from '../../shared/Card';
import { StatStrip } from '../../shared/StatStrip';
import { InvoiceBreakdown, StatementBreakdown } from '../Breakdown';

export function PayRunTotalsCards({ statementTotals, invoiceTotals }: PayRunTotals) {
  const { shiftCount, documentCount: chefCount } = statementTotals;
  return (
    <>
      <StatStrip
        stats={[
          { label: shiftCount === 1 ? 'Shift' : 'Shifts', value: String(shiftCount) },
          { label: chefCount === 1 ? 'Chef' : 'Chefs', value: String(chefCount) },
          { label: 'Hours', value: statementTotals.hours.toFixed(2) },
        ]}
      />
      <Card label={`To chefs · ${formatCount(statementTotals.documentCount, 'statement')}`}>
        <StatementBreakdown amounts={statementTotals} />
      </Card>
      <Card label={`From clients · ${formatCount(invoiceTotals.documentCount, 'invoice')}`}>
        <InvoiceBreakdown amounts={invoiceTotals} />
      </Card>
    </>
  );
}
