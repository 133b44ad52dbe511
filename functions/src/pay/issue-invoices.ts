import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { formatVenueAddress } from '../../../domain/accounts/venue';
import { getLondonDate } from '../../../domain/core/london-time';
import type { Invoice, InvoiceParty } from '../../../domain/pay/invoice';
import { addToTotals, buildInvoiceLine, calculateInvoiceAmounts } from '../../../domain/pay/pay-documents';
import type { Shift } from '../../../domain/shifts/shift';
import { getCollection } from '../core/firestore';
import { addNotification } from '../notifications/add-notification';
import { readCounter } from './counters';
import { buildInvoiceIssuedNotification } from './pay-notifications';
import { readShiftGroups, type StepHandler } from './pay-run-step';

/**
 * A clock event that syncs late can reopen a cancelled shift after its client's account is deleted.
 * The chef must still be paid, so that invoice is addressed to the venue.
 */
async function readCustomer(transaction: Transaction, db: Firestore, shift: Shift): Promise<InvoiceParty> {
  const client = (await transaction.get(getCollection(db, 'clients').doc(shift.clientId))).data();
  if (!client) return { name: shift.venueName, address: formatVenueAddress(shift) };
  const { businessName, billingAddress, billingTown, billingPostcode } = client;
  return { name: businessName, address: `${billingAddress}, ${billingTown}, ${billingPostcode}` };
}

/** Every claimed shift is on a statement by now, so joining an invoice is what makes it `paid`. */
export const issueInvoices: StepHandler = async (transaction, context, payRun) => {
  const { db, now, gateways } = context;
  const { agencyName, agencyAddress, agencyVatNumber } = gateways.getSettings();
  const counter = await readCounter(transaction, db, 'invoices');
  const { groups, isLastPage } = await readShiftGroups(
    transaction,
    getCollection(db, 'shifts')
      .where('payRunId', '==', payRun.id)
      .where('invoiceId', '==', null)
      .orderBy('clientId')
      .orderBy('date'),
    'clientId',
  );
  const invoices = await Promise.all(
    groups.map(async (shifts, index): Promise<Invoice> => {
      const lines = shifts.map(buildInvoiceLine);
      const amounts = calculateInvoiceAmounts(lines);
      const isNothingDue = amounts.totalPence === 0;
      return {
        id: `${payRun.id}_${payRun.invoiceTotals.documentCount + index + 1}`,
        payRunId: payRun.id,
        clientId: shifts[0].clientId,
        number: counter.value + index + 1,
        issueDate: getLondonDate(now),
        weekStart: payRun.weekStart,
        isSupplementary: payRun.isSupplementary,
        supplier: { name: agencyName, address: agencyAddress, vatNumber: agencyVatNumber },
        customer: await readCustomer(transaction, db, shifts[0]),
        lines,
        ...amounts,
        status: isNothingDue ? 'paid' : 'issued',
        paymentMethod: null,
        paymentRef: null,
        paidAt: null,
        paymentLockExpiresAt: null,
        reversals: [],
        emailedAt: null,
        createdAt: now,
      };
    }),
  );

  counter.setValue(counter.value + invoices.length);
  for (const invoice of invoices) {
    transaction.create(getCollection(db, 'invoices').doc(invoice.id), invoice);
    for (const { shiftId } of invoice.lines) {
      transaction.update(getCollection(db, 'shifts').doc(shiftId), { invoiceId: invoice.id, status: 'paid' });
    }
    addNotification(transaction, context, buildInvoiceIssuedNotification(invoice));
  }
  return {
    status: isLastPage ? 'issued' : 'issuing_invoices',
    invoiceTotals: addToTotals(payRun.invoiceTotals, invoices),
  };
};
