import {
  deleteBookingDraftContract,
  editBookingContract,
  postBookingContract,
  saveBookingDraftContract,
} from '../../domain/bookings/contracts';
import { useGateways } from '../../lib/gateways/context';
import { buildLastPostedBookingQuery } from '../../lib/queries/bookings';
import { useUser } from '../auth/use-session';
import { useCallable } from '../core/use-callable';
import { useLiveQuery } from '../core/use-live-query';

/** Returns a list of at most one booking. */
export function useLastPostedBooking() {
  const { db } = useGateways();
  const clientId = useUser().id;
  return useLiveQuery(['lastPostedBooking', clientId], buildLastPostedBookingQuery(db, clientId));
}

export function usePostBooking() {
  return useCallable(postBookingContract, { successMessage: 'Booking posted', errorDisplay: 'inline' });
}

export function useSaveBookingDraft() {
  return useCallable(saveBookingDraftContract, { successMessage: 'Draft saved' });
}

export function useDeleteBookingDraft() {
  return useCallable(deleteBookingDraftContract, { successMessage: 'Draft deleted', errorDisplay: 'inline' });
}

export function useEditBooking() {
  return useCallable(editBookingContract, { successMessage: 'Booking updated', errorDisplay: 'inline' });
}
