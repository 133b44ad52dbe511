import {
  applyToBookingContract,
  cancelBookingContract,
  declineApplicantContract,
  endBookingContract,
  hireApplicantContract,
  releaseChefContract,
  withdrawApplicationContract,
  withdrawFromHireContract,
} from '../../../domain/hiring/contracts';
import { bindCallable } from '../core/callable';
import type { Feature } from '../core/feature';
import { applyToBooking } from './apply-to-booking';
import { cancelBooking } from './cancel-booking';
import { closeEndedBookings } from './close-ended-bookings';
import { declineApplicant } from './decline-applicant';
import { endBooking } from './end-booking';
import { hireApplicant } from './hire-applicant';
import { releaseChef } from './release-chef';
import { withdrawApplication } from './withdraw-application';
import { withdrawFromHire } from './withdraw-from-hire';

export const hiringFeature: Feature = {
  callables: [
    bindCallable(applyToBookingContract, applyToBooking),
    bindCallable(withdrawApplicationContract, withdrawApplication),
    bindCallable(withdrawFromHireContract, withdrawFromHire),
    bindCallable(hireApplicantContract, hireApplicant),
    bindCallable(declineApplicantContract, declineApplicant),
    bindCallable(releaseChefContract, releaseChef),
    bindCallable(cancelBookingContract, cancelBooking),
    bindCallable(endBookingContract, endBooking),
  ],
  scheduledJobs: [{ name: 'closeEndedBookings', handler: closeEndedBookings }],
};
