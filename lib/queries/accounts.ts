import { limit, orderBy, query, where, type Firestore } from 'firebase/firestore';

import { OUTSTANDING_SHIFT_STATUSES } from '../../domain/accounts/deletion';
import { MAX_VENUE_COUNT } from '../../domain/core/limits';
import { UNPAID_INVOICE_STATUSES } from '../../domain/pay/invoice';
import { UNPAID_STATEMENT_STATUSES } from '../../domain/pay/pay-statement';
import type { ShiftStatus } from '../../domain/shifts/shift';
import { getCollection } from './collections';

const UPCOMING_STATUSES: ShiftStatus[] = ['scheduled', 'clocked_in'];
const WORKED_STATUSES: ShiftStatus[] = ['clocked_out', 'approved', 'disputed', 'paid'];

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

export function buildUnadjustedChefShiftsQuery(db: Firestore, chefId: string, limitCount: number) {
  return query(
    getCollection(db, 'shifts'),
    where('chefId', '==', chefId),
    where('status', '==', 'paid'),
    where('isAwaitingAdjustment', '==', true),
    limit(limitCount),
  );
}

export function buildUnadjustedClientShiftsQuery(db: Firestore, clientId: string, limitCount: number) {
  return query(
    getCollection(db, 'shifts'),
    where('clientId', '==', clientId),
    where('status', '==', 'paid'),
    where('isAwaitingAdjustment', '==', true),
    limit(limitCount),
  );
}

export function buildOutstandingStatementsQuery(db: Firestore, chefId: string, limitCount: number) {
  return query(
    getCollection(db, 'payStatements'),
    where('chefId', '==', chefId),
    where('status', 'in', UNPAID_STATEMENT_STATUSES),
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

export function buildAllPeopleQuery(db: Firestore, limitCount: number) {
  return query(getCollection(db, 'people'), orderBy('name'), limit(limitCount));
}

export function buildPeopleSearchQuery(db: Firestore, searchKey: string, limitCount: number) {
  return query(
    getCollection(db, 'people'),
    where('searchKeys', 'array-contains', searchKey),
    orderBy('name'),
    limit(limitCount),
  );
}

export function buildUpcomingChefShiftsQuery(
  db: Firestore,
  chefId: string,
  minEndsAt: number,
  limitCount: number,
) {
  return query(
    getCollection(db, 'shifts'),
    where('chefId', '==', chefId),
    where('status', 'in', UPCOMING_STATUSES),
    where('endsAt', '>=', minEndsAt),
    orderBy('endsAt', 'asc'),
    limit(limitCount),
  );
}

export function buildWorkedChefShiftsQuery(db: Firestore, chefId: string, limitCount: number) {
  return query(
    getCollection(db, 'shifts'),
    where('chefId', '==', chefId),
    where('status', 'in', WORKED_STATUSES),
    orderBy('endsAt', 'desc'),
    limit(limitCount),
  );
}

export function buildUpcomingClientShiftsQuery(
  db: Firestore,
  clientId: string,
  minEndsAt: number,
  limitCount: number,
) {
  return query(
    getCollection(db, 'shifts'),
    where('clientId', '==', clientId),
    where('status', 'in', UPCOMING_STATUSES),
    where('endsAt', '>=', minEndsAt),
    orderBy('endsAt', 'asc'),
    limit(limitCount),
  );
}

export function buildWorkedClientShiftsQuery(db: Firestore, clientId: string, limitCount: number) {
  return query(
    getCollection(db, 'shifts'),
    where('clientId', '==', clientId),
    where('status', 'in', WORKED_STATUSES),
    orderBy('endsAt', 'desc'),
    limit(limitCount),
  );
}

export function buildClientVacanciesQuery(db: Firestore, clientId: string, limitCount: number) {
  return query(
    getCollection(db, 'bookings'),
    where('clientId', '==', clientId),
    where('acceptsApplications', '==', true),
    orderBy('startsAt', 'asc'),
    limit(limitCount),
  );
}
