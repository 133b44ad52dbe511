import {
  deleteBookingDraftContract,
  editBookingContract,
  postBookingContract,
  saveBookingDraftContract,
} from '../../../domain/bookings/contracts';
import { logInterviewContract } from '../../../domain/hiring/interview-contracts';
import { bindCallable } from '../core/callable';
import type { Feature } from '../core/feature';
import { logInterview } from '../hiring/log-interview';
import { deleteBookingDraft } from './delete-booking-draft';
import { editBooking } from './edit-booking';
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
