import type { Transaction } from 'firebase-admin/firestore';

import type { Booking } from '../../../domain/bookings/booking';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import { readAgencyTerms } from './agency-terms';

/** Stores the current fee for the booking. Call it in the transaction that posts the booking; it only writes. */
export function saveBookingFee(
  transaction: Transaction,
  context: ServerContext,
  { id, clientId }: Pick<Booking, 'id' | 'clientId'>,
): void {
  const { feeBasisPoints } = readAgencyTerms(context);
  transaction.set(getCollection(context.db, 'bookingFees').doc(id), { id, clientId, feeBasisPoints });
}
