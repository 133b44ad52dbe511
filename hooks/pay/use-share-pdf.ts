import { exportInvoiceContract, exportStatementContract, type PdfFile } from '../../domain/pay/contracts';
import { formatInvoiceNumber, type Invoice } from '../../domain/pay/invoice';
import type { PayStatement } from '../../domain/pay/pay-statement';
import { invokeCallable } from '../../lib/callable-client';
import { useGateways } from '../../lib/gateways/context';
import type { SharedFile } from '../../lib/gateways/types';
import { useAction } from '../core/use-callable';

function buildSharedPdf(name: string, { pdfBase64 }: PdfFile): SharedFile {
  return { name: `${name}.pdf`, mimeType: 'application/pdf', content: pdfBase64, encoding: 'base64' };
}

export function useShareInvoice(invoice: Invoice) {
  const { functions, sharing } = useGateways();
  return useAction<void, void>(async () => {
    const pdf = await invokeCallable(functions, exportInvoiceContract, { invoiceId: invoice.id });
    await sharing.shareFile(buildSharedPdf(formatInvoiceNumber(invoice), pdf));
  });
}

export function useShareStatement({ id, weekStart }: PayStatement) {
  const { functions, sharing } = useGateways();
  return useAction<void, void>(async () => {
    const pdf = await invokeCallable(functions, exportStatementContract, { statementId: id });
    await sharing.shareFile(buildSharedPdf(`pay-statement-${weekStart}`, pdf));
  });
}
