import { exportInvoiceContract, exportStatementContract } from '../../../domain/pay/contracts';
import { emailInvoice } from '../../../functions/src/pay/invoices/email-invoice';
import { buildInvoiceContent, buildStatementContent } from '../../../functions/src/pay/pdf/pdf-content';
import { splitIntoFontRuns } from '../../../functions/src/pay/pdf/pdf-fonts';
import { createChef, createClientWithVenue } from '../../factories/accounts';
import {
  adjustShift,
  createPaidShift,
  createPayParties,
  createPayRun,
  FIRST_RUN_ID,
  SECOND_RUN_ID,
} from '../../factories/pay';
import { FORMAT_1_DOCUMENTS, loadFormat1 } from '../../support/format-1';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

const exportInvoice = (caller, invoiceId = `${FIRST_RUN_ID}_1`) =>
  server.invokeCallable(exportInvoiceContract, caller, { invoiceId });
const exportStatement = (caller, statementId = `${FIRST_RUN_ID}_1`) =>
  server.invokeCallable(exportStatementContract, caller, { statementId });
const readHeader = ({ pdfBase64 }) => Buffer.from(pdfBase64, 'base64').toString('latin1', 0, 5);

describe('an issued document', () => {
  let parties;
  let shift;

  beforeEach(async () => {
    parties = await createPayParties(server);
    shift = await createPaidShift(server, parties);
  });

  test.each(['client', 'recruiter'])('the %s exports the invoice', async (role) => {
    expect(readHeader(await exportInvoice(parties[role]))).toBe('%PDF-');
  });

  test.each(['chef', 'recruiter'])('the %s exports the statement', async (role) => {
    expect(readHeader(await exportStatement(parties[role]))).toBe('%PDF-');
  });

  test('an invoice of 500 lines exports', async () => {
    const invoice = await server.getDocument('invoices', `${FIRST_RUN_ID}_1`);
    await server.saveDocument('invoices', { ...invoice, lines: Array(500).fill(invoice.lines[0]) });

    expect(readHeader(await exportInvoice(parties.client))).toBe('%PDF-');
  });

  test('another client cannot export the invoice', async () => {
    const { client } = await createClientWithVenue(server);

    await expect(exportInvoice(client)).rejects.toMatchObject({ reason: 'not_found' });
  });

  test('another chef cannot export the statement', async () => {
    await expect(exportStatement(await createChef(server))).rejects.toMatchObject({ reason: 'not_found' });
  });

  test('a later export is the file that was attached to the email', async () => {
    await emailInvoice({ data: { id: `${FIRST_RUN_ID}_1` } }, server);
    const [attachment] = server.gateways.mail.sentMails[0].attachments;
    server.now += 86_400_000;

    const { pdfBase64 } = await exportInvoice(parties.client);

    expect(attachment.filename).toBe('HP-000001.pdf');
    expect(pdfBase64).toBe(attachment.content.toString('base64'));
  });

  test('the invoice has its due date and transfer reference', async () => {
    const { details, transferRows } = buildInvoiceContent(
      await server.getDocument('invoices', `${FIRST_RUN_ID}_1`),
    );

    expect(details).toContainEqual({ label: 'Due', value: '25 January 2027' });
    expect(transferRows).toContainEqual({ label: 'Reference', value: 'HP-000001' });
  });

  test('an adjustment’s line is labelled, with its reason', async () => {
    await adjustShift(server, parties, shift, 10);
    await createPayRun(server, parties, { payRunId: SECOND_RUN_ID });

    const { lines } = buildStatementContent(await server.getDocument('payStatements', `${SECOND_RUN_ID}_1`));

    expect(lines).toMatchObject([
      {
        title: 'Correction: The Copper Larder',
        description: 'Chef de partie\nAgreed by phone',
        amount: '£32.00',
      },
    ]);
  });
});

describe('stored format 1', () => {
  test('an invoice keeps its total, and gains no fee, due date or transfer details', () => {
    const { details, subtotals, total, transferRows } = buildInvoiceContent(
      FORMAT_1_DOCUMENTS['invoices/week-2_1'],
    );

    expect(total.value).toBe('£1,158.42');
    expect([...details, ...subtotals, ...transferRows].map(({ label }) => label)).toEqual([
      'Week',
      'Issued',
      'Wages',
      'Holiday pay (12.07%)',
      'Total before VAT',
      'VAT (20%)',
    ]);
  });

  test('a statement keeps its total', () => {
    expect(buildStatementContent(FORMAT_1_DOCUMENTS['payStatements/week-2_1']).total.value).toBe('£642.59');
  });

  test('an invoice and a statement export', async () => {
    await loadFormat1(server);

    const files = [
      await exportInvoice({ id: 'priya' }, 'week-2_1'),
      await exportStatement({ id: 'amara' }, 'week-2_1'),
    ];

    expect(files.map(readHeader)).toEqual(['%PDF-', '%PDF-']);
  });
});

describe('fonts', () => {
  test.each([
    ['Łukasz Żółć', 'PlusJakartaSans'],
    ['Nguyễn Thị Ưởng', 'PlusJakartaSans'],
    ['Σοφία', 'NotoSans'],
    ['金龍軒饺子馆', 'NotoSansSC'],
  ])('%s is printed whole in %s', (text, font) => {
    expect(splitIntoFontRuns(text)).toEqual([{ text, font }]);
  });

  test('a word that no font has becomes a mark, and the other words stay', () => {
    expect(splitIntoFontRuns('مطعم Beirut')).toEqual([{ text: '[…] Beirut', font: 'PlusJakartaSans' }]);
  });
});
