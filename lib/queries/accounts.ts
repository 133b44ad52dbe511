import { limit, orderBy, query, where, type Firestore } from 'firebase/firestore';

import { OUTSTANDING_SHIFT_STATUSES, OUTSTANDING_STATEMENT_STATUSES } from '../../domain/accounts/deletion';
import { MAX_VENUE_COUNT } from '../../domain/core/limits';
import { UNPAID_INVOICE_STATUSES } from '../../domain/pay/invoice';
import { getCollection } from './collections';

export function buildRecruitersQuery(db: Firestore, limitCount: number) {
  return query(
    getCollection(db, 'users'),
    where('role', '==', 'recruiter'),
    orderBy('email'),
    limit(limitCount),
  );
}

export function buildDeletionRequestsQuery(db: Firestore, limitCount: number) {
  return query(
    getCollection(db, 'users'),
    where('deletionRequestedAt', '>', 0),
    orderBy('deletionRequestedAt'),
    limit(limitCount),
  );
}

export function buildOutstandingChefShiftsQuery(db: Firestore, chefId: string, limitCount: number) {
  return query(
    getCollection(db, 'shifts'),
    where('chefId', '==', chefId),
    where('status', 'in', OUTSTANDING_SHIFT_STATUSES),
    orderBy('startsAt'),
    limit(limitCount),
  );
}

export function buildOutstandingClientShiftsQuery(db: Firestore, clientId: string, limitCount: number) {
  return query(
    getCollection(db, 'shifts'),
    where('clientId', '==', clientId),
    where('status', 'in', OUTSTANDING_SHIFT_STATUSES),
    orderBy('startsAt'),
    limit(limitCount),
  );
}

export function buildOutstandingStatementsQuery(db: Firestore, chefId: string, limitCount: number) {
  return query(
    getCollection(db, 'payStatements'),
    where('chefId', '==', chefId),
    where('status', 'in', OUTSTANDING_STATEMENT_STATUSES),
    limit(limitCount),
  );
}

export function buildOutstandingInvoicesQuery(db: Firestore, clientId: string, limitCount: number) {
  return query(
    getCollection(db, 'invoices'),
    where('clientId', '==', clientId),
    where('status', 'in', UNPAID_INVOICE_STATUSES),
    limit(limitCount),
  );
}

export function buildVenuesQuery(db: Firestore, clientId: string) {
  return query(
    getCollection(db, 'venues'),
    where('clientId', '==', clientId),
    orderBy('name'),
    limit(MAX_VENUE_COUNT),
  );
}
