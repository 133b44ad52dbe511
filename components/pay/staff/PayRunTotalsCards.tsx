import { formatCount } from '../../../domain/core/text/format-text';
import type { PayRunTotals } from '../../../domain/pay/pay-run';
import { Card } from '../../shared/layout/Card';
import { StatStrip } from '../../shared/layout/StatStrip';
import { InvoiceBreakdown, StatementBreakdown } from '../Breakdown';

export function PayRunTotalsCards({ statementTotals, invoiceTotals }: PayRunTotals) {
  const { shiftCount, documentCount: chefCount, hours } = statementTotals;
  // The maximum value length per column is six characters on a narrow screen.
  const maximumFractionDigits = hours < 1000 ? 2 : 0;
  return (
    <>
      <StatStrip
        stats={[
          { label: shiftCount === 1 ? 'Shift' : 'Shifts', value: shiftCount.toLocaleString('en-GB') },
          { label: chefCount === 1 ? 'Chef' : 'Chefs', value: chefCount.toLocaleString('en-GB') },
          { label: 'Hours', value: hours.toLocaleString('en-GB', { maximumFractionDigits }) },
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
