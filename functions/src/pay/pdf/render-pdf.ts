import type { Content, CustomTableLayout, StyleDictionary, TableCell } from 'pdfmake/interfaces';

import { light } from '../../../../domain/colors.json';
import type { LabelledValue } from '../../../../domain/pay/format-pay';
import type { PdfContent, PdfLine } from './pdf-content';
import { DEFAULT_FAMILY, FONT_FILES, splitIntoFontRuns, UNPRINTABLE_MARK } from './pdf-fonts';

/** In points. Every text column has a fixed width, because pdfmake widens a flexible one to fit a long word. */
const PAGE_MARGIN = 48;
const HALF_WIDTH = 238;
const COLUMN_GAP = 23;
const LINE_COLUMN_WIDTHS = [64, 240, 42, 50, 63];
const UNPRINTABLE_NOTE = `${UNPRINTABLE_MARK} stands for characters that this file can’t print. The Hotpass app shows them.`;

const STYLES: StyleDictionary = {
  wordmark: { fontSize: 22, bold: true, color: light.brandText },
  title: { fontSize: 16, bold: true, alignment: 'right', marginTop: 6 },
  label: { fontSize: 8, bold: true, color: light.textSecondary },
  strong: { bold: true },
  secondary: { color: light.textSecondary },
  amount: { alignment: 'right' },
  total: { fontSize: 12, bold: true, marginTop: 6 },
  note: { fontSize: 8, color: light.textSecondary },
};

const LINE_TABLE_LAYOUT: CustomTableLayout = {
  hLineWidth: (rowIndex) => (rowIndex === 0 ? 0 : 0.5),
  hLineColor: () => light.border,
  vLineWidth: () => 0,
  paddingLeft: (columnIndex) => (columnIndex === 0 ? 0 : 10),
  paddingRight: () => 0,
  paddingTop: () => 5,
  paddingBottom: () => 5,
};

const FONT_PATHS = Object.values(FONT_FILES).flatMap(({ normal, bold }) => [normal, bold]);

/** pdfmake has ESM-only dependencies, which a script that runs under tsx can load only through `import()`. */
async function loadPdfMake() {
  const { default: pdfMake } = await import('pdfmake');
  pdfMake.setFonts(FONT_FILES);
  pdfMake.setUrlAccessPolicy(() => false);
  pdfMake.setLocalAccessPolicy((path) => FONT_PATHS.includes(path));
  return pdfMake;
}

function buildText(text: string, ...style: string[]): Content {
  return { text: splitIntoFontRuns(text), style };
}

function buildValueRow(
  { label, value }: LabelledValue,
  labelStyle: string,
  ...valueStyle: string[]
): Content {
  return {
    columns: [
      { width: 115, stack: [buildText(label, labelStyle)] },
      { width: HALF_WIDTH - 115, stack: [buildText(value, 'amount', ...valueStyle)] },
    ],
    columnGap: 0,
    marginTop: 3,
  };
}

function buildHalves(halves: Content[][]): Content {
  return {
    columns: halves.map((stack) => ({ width: HALF_WIDTH, stack })),
    columnGap: COLUMN_GAP,
    marginTop: 20,
    unbreakable: true,
  };
}

function buildLinesTable(lines: PdfLine[]): Content {
  const header = [
    ...['DATE', 'WORK'].map((label) => buildText(label, 'label')),
    ...['HOURS', 'RATE', 'AMOUNT'].map((label) => buildText(label, 'label', 'amount')),
  ];
  const rows = lines.map(({ date, title, description, hours, rate, amount }): TableCell[] => [
    buildText(date),
    [buildText(title, 'strong'), buildText(description, 'secondary')],
    ...[hours, rate, amount].map((value) => buildText(value, 'amount')),
  ]);
  return {
    table: { headerRows: 1, dontBreakRows: true, widths: LINE_COLUMN_WIDTHS, body: [header, ...rows] },
    layout: LINE_TABLE_LAYOUT,
    marginTop: 24,
  };
}

function buildBody({
  title,
  details,
  parties,
  lines,
  subtotals,
  total,
  transferRows,
  note,
}: PdfContent): Content[] {
  const transferBlock = [
    buildText('PAY BY BANK TRANSFER', 'label'),
    ...transferRows.map((row) => buildValueRow(row, 'secondary', 'strong')),
  ];
  return [
    { columns: [buildText('Hotpass', 'wordmark'), buildText(title, 'title')] },
    buildHalves([[], details.map((row) => buildValueRow(row, 'secondary', 'strong'))]),
    buildHalves(
      parties.map((party) => [
        buildText(party.label.toUpperCase(), 'label'),
        buildText(party.name, 'strong'),
        buildText(party.details, 'secondary'),
      ]),
    ),
    buildLinesTable(lines),
    buildHalves([
      transferRows.length > 0 ? transferBlock : [buildText(note ?? '', 'secondary')],
      [...subtotals.map((row) => buildValueRow(row, 'secondary')), buildValueRow(total, 'total', 'total')],
    ]),
  ];
}

export async function renderPdf(content: PdfContent): Promise<Buffer> {
  const body = buildBody(content);
  const hasUnprintableText = JSON.stringify(body).includes(UNPRINTABLE_MARK);
  const pdfMake = await loadPdfMake();
  const pdf = pdfMake.createPdf({
    info: { title: content.title, author: 'Hotpass', creationDate: new Date(content.createdAt) },
    language: 'en-GB',
    pageSize: 'A4',
    pageMargins: [PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN, 60],
    defaultStyle: { font: DEFAULT_FAMILY, fontSize: 9.5, lineHeight: 1.1, color: light.textPrimary },
    styles: STYLES,
    content: body,
    footer: (pageNumber, pageCount) => ({
      stack: [
        buildText(`${content.title} · Page ${pageNumber} of ${pageCount}`, 'note'),
        buildText(hasUnprintableText ? UNPRINTABLE_NOTE : '', 'note'),
      ],
      margin: [PAGE_MARGIN, 14, PAGE_MARGIN, 0],
    }),
  });
  return pdf.getBuffer();
}
