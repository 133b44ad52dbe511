import type { PdfFile } from '../../../../domain/pay/contracts';
import type { Invoice } from '../../../../domain/pay/invoice';
import type { CallerContext } from '../../core/context';
import { getCollection, requireData } from '../../core/firestore';
import { requireOwner } from '../../core/refusal';
import { buildInvoiceContent, buildStatementContent, type PdfContent } from './pdf-content';

/** The import is deferred, so that only the functions that render a PDF load pdfmake and the fonts. */
async function loadAndRenderPdf(content: PdfContent): Promise<Buffer> {
  const { renderPdf } = await import('./render-pdf');
  return renderPdf(content);
}

export function renderInvoicePdf(invoice: Invoice): Promise<Buffer> {
  return loadAndRenderPdf(buildInvoiceContent(invoice));
}

export async function exportInvoice(
  { invoiceId }: { invoiceId: string },
  { db, caller }: CallerContext,
): Promise<PdfFile> {
  const invoice = requireData(await getCollection(db, 'invoices').doc(invoiceId).get());
  if (caller.role !== 'recruiter') requireOwner(invoice.clientId, caller);
  return { pdfBase64: (await renderInvoicePdf(invoice)).toString('base64') };
}

export async function exportStatement(
  { statementId }: { statementId: string },
  { db, caller }: CallerContext,
): Promise<PdfFile> {
  const statement = requireData(await getCollection(db, 'payStatements').doc(statementId).get());
  if (caller.role !== 'recruiter') requireOwner(statement.chefId, caller);
  return { pdfBase64: (await loadAndRenderPdf(buildStatementContent(statement))).toString('base64') };
}
