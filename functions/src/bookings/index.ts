import {
  deleteBookingDraftContract,
  editBookingContract,
  postBookingContract,
  saveBookingDraftContract,
} from '../../../domain/callables/bookings';
import { logInterviewContract } from '../../../domain/callables/interviews';
import { bindCallable } from '../core/callable';
import type { Feature } from '../core/feature';
import { deleteBookingDraft } from './delete-booking-draft';
import { editBooking } from './edit-booking';
import { logInterview } from './log-interview';
import { postBooking } from './post-booking';
import { saveBookingDraft } from './save-booking-draft';

export const bookingsFeature: Feature = {
  callables: [
    bindCallable(postBookingContract, postBooking),
    bindCallable(saveBookingDraftContract, saveBookingDraft),
    bindCallable(deleteBookingDraftContract, deleteBookingDraft),
    bindCallable(editBookingContract, editBooking),
    bindCallable(logInterviewContract, logInterview),
  ],
};
