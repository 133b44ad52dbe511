import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { Client } from '../../../../domain/accounts/client';
import { DELETED_VENUE_NAME } from '../../../../domain/accounts/deletion';
import { formatVenueAddress } from '../../../../domain/accounts/venue';
import { addDays } from '../../../../domain/core/calendar';
import { getLondonDate } from '../../../../domain/core/london-time';
import { MAX_LINE_COUNT } from '../../../../domain/pay/document-drafts';
import type { Invoice, InvoiceParty } from '../../../../domain/pay/invoice';
import { addToTotals, calculateInvoiceAmounts } from '../../../../domain/pay/pay-documents';
import type { Shift } from '../../../../domain/shifts/shift';
import type { ServerContext } from '../../core/context';
import { getCollection, listData } from '../../core/firestore';
import { addNotification } from '../../notifications/add-notification';
import { readAgencyTerms } from '../agency-terms';
import { buildInvoiceIssuedNotification } from '../pay-notifications';
import { readDocumentsById } from '../read-documents';
import { readCounter } from './counters';
import { readInvoiceLines } from './party-lines';
import {
  draftPage,
  readClaimedAdjustments,
  releaseUnusedAdjustments,
  type StepHandler,
} from './pay-run-step';

/**
 * A clock event that syncs late can reopen a cancelled shift after its client's account is deleted.
 * The chef must still be paid, so that invoice is addressed to the venue of `shift`.
 */
function buildCustomer(client: Client | undefined, shift: Shift | undefined): InvoiceParty {
  if (!client) {
    return { name: shift?.venueName ?? DELETED_VENUE_NAME, address: shift ? formatVenueAddress(shift) : '' };
  }
  const { businessName, billingAddress, billingTown, billingPostcode } = client;
  return { name: businessName, address: `${billingAddress}, ${billingTown}, ${billingPostcode}` };
}

/** Returns the fields that have the same values on every invoice issued at `context.now`. */
function buildCommonFields(context: ServerContext) {
  const { agencyName, agencyAddress, agencyVatNumber } = context.gateways.getSettings();
  const { paymentTermsDays, transferAccount } = readAgencyTerms(context);
  const issueDate = getLondonDate(context.now);
  return {
    issueDate,
    dueDate: addDays(issueDate, paymentTermsDays),
    transferAccount,
    supplier: { name: agencyName, address: agencyAddress, vatNumber: agencyVatNumber },
    paymentMethod: null,
    paymentRef: null,
    paidAt: null,
    paymentLockExpiresAt: null,
    reversals: [],
    emailedAt: null,
    overdueRemindedAt: null,
    createdAt: context.now,
  } satisfies Partial<Invoice>;
}

/** Every claimed shift already has a `statementId`, so its `invoiceId` and `paid` status are set together. */
function saveInvoice(transaction: Transaction, db: Firestore, invoice: Invoice): void {
  const invoiceId = invoice.id;
  transaction.create(getCollection(db, 'invoices').doc(invoiceId), invoice);
  for (const { shiftId, adjustment } of invoice.lines) {
    if (adjustment) {
      transaction.update(getCollection(db, 'adjustments').doc(adjustment.id), {
        invoiceId,
        status: 'issued',
      });
    } else {
      transaction.update(getCollection(db, 'shifts').doc(shiftId), { invoiceId, status: 'paid' });
    }
  }
}

export const issueInvoices: StepHandler = async (transaction, context, payRun) => {
  const { db } = context;
  const counter = await readCounter(transaction, db, 'invoices');
  const shiftsQuery = getCollection(db, 'shifts')
    .where('payRunId', '==', payRun.id)
    .where('invoiceId', '==', null)
    .orderBy('clientId')
    .orderBy('date')
    .limit(MAX_LINE_COUNT);
  const shifts = listData(await transaction.get(shiftsQuery));
  const adjustments = await readClaimedAdjustments(transaction, db, { payRunId: payRun.id, party: 'client' });
  const { drafts, isLastPage } = draftPage(
    await readInvoiceLines(db, shifts, transaction),
    await readInvoiceLines(db, adjustments, transaction),
  );
  const clientIds = drafts.map(({ partyId }) => partyId);
  const clients = await readDocumentsById(db, 'clients', clientIds, transaction);

  const commonFields = buildCommonFields(context);
  const invoices = drafts.map(({ partyId: clientId, lines }, index): Invoice => {
    const amounts = calculateInvoiceAmounts(lines);
    const firstShift = shifts.find((shift) => shift.clientId === clientId);
    return {
      ...commonFields,
      id: `${payRun.id}_${payRun.invoiceTotals.documentCount + index + 1}`,
      payRunId: payRun.id,
      clientId,
      number: counter.value + index + 1,
      weekStart: payRun.weekStart,
      isSupplementary: payRun.isSupplementary,
      customer: buildCustomer(clients.get(clientId), firstShift),
      lines,
      ...amounts,
      status: amounts.totalPence === 0 ? 'paid' : 'issued',
    };
  });

  counter.setValue(counter.value + invoices.length);
  for (const invoice of invoices) {
    saveInvoice(transaction, db, invoice);
    addNotification(transaction, context, buildInvoiceIssuedNotification(invoice));
  }
  if (isLastPage) releaseUnusedAdjustments(transaction, db, adjustments, drafts);
  return {
    status: isLastPage ? 'issued' : 'issuing_invoices',
    invoiceTotals: addToTotals(payRun.invoiceTotals, invoices),
  };
};
