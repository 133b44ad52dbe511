import { limit, orderBy, query, where, type Firestore } from 'firebase/firestore';

import { UNPAID_INVOICE_STATUSES, type InvoiceStatus } from '../../domain/pay/invoice';
import { getCollection } from './collections';

/** Selects the chef's approved shifts that are on no statement yet. */
export function buildNextPayShiftsQuery(db: Firestore, chefId: string, limitCount: number) {
  return query(
    getCollection(db, 'shifts'),
    where('chefId', '==', chefId),
    where('status', '==', 'approved'),
    where('statementId', '==', null),
    limit(limitCount),
  );
}

export function buildChefStatementsQuery(db: Firestore, chefId: string, limitCount: number) {
  return query(
    getCollection(db, 'payStatements'),
    where('chefId', '==', chefId),
    orderBy('weekStart', 'desc'),
    orderBy('createdAt', 'desc'),
    limit(limitCount),
  );
}

export function buildPayRunStatementsQuery(db: Firestore, payRunId: string, limitCount: number) {
  return query(
    getCollection(db, 'payStatements'),
    where('payRunId', '==', payRunId),
    orderBy('chefFullName'),
    limit(limitCount),
  );
}

export function buildClientInvoicesQuery(db: Firestore, clientId: string, limitCount: number) {
  return query(
    getCollection(db, 'invoices'),
    where('clientId', '==', clientId),
    orderBy('number', 'desc'),
    limit(limitCount),
  );
}

export function buildClientUnpaidInvoicesQuery(db: Firestore, clientId: string, limitCount: number) {
  return query(
    getCollection(db, 'invoices'),
    where('clientId', '==', clientId),
    where('status', 'in', UNPAID_INVOICE_STATUSES),
    orderBy('number', 'desc'),
    limit(limitCount),
  );
}

export function buildInvoicesByStatusQuery(db: Firestore, statuses: InvoiceStatus[], limitCount: number) {
  return query(
    getCollection(db, 'invoices'),
    where('status', 'in', statuses),
    orderBy('number', 'desc'),
    limit(limitCount),
  );
}

export function buildPayRunsQuery(db: Firestore, limitCount: number) {
  return query(getCollection(db, 'payRuns'), orderBy('number', 'desc'), limit(limitCount));
}
