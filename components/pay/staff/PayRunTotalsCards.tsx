import { formatCount } from '../../../domain/format-text';
import type { PayRunTotals } from '../../../domain/models/pay-run';
import { Card } from '../../shared/Card';
import { StatStrip } from '../../shared/StatStrip';
import { InvoiceBreakdown, StatementBreakdown } from '../Breakdown';

export function PayRunTotalsCards({ statementTotals, invoiceTotals }: PayRunTotals) {
  return (
    <>
      <StatStrip
        stats={[
          { label: 'Shifts', value: String(statementTotals.shiftCount) },
          { label: 'Chefs', value: String(statementTotals.documentCount) },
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
