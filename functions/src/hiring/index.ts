import type { ChefProfile } from '../../../domain/chefs/chef-profile';
import {
  applyToBookingContract,
  cancelBookingContract,
  cancelShiftContract,
  contestNoShowContract,
  declineApplicantContract,
  endBookingContract,
  findCoverContract,
  hireApplicantContract,
  releaseChefContract,
  reportNoShowContract,
  withdrawApplicationContract,
  withdrawFromHireContract,
  withdrawFromShiftContract,
} from '../../../domain/hiring/contracts';
import { bindCallable } from '../core/callable';
import type { Feature } from '../core/feature';
import { bindWriteTrigger } from '../core/trigger';
import { applyToBooking } from './apply-to-booking';
import { cancelBooking } from './cancel-booking';
import { closeEndedBookings } from './close-ended-bookings';
import { cancelShift } from './cover/cancel-shift';
import { contestNoShow } from './cover/contest-no-show';
import { findCover } from './cover/find-cover';
import { reportNoShow } from './cover/report-no-show';
import { withdrawFromShift } from './cover/withdraw-from-shift';
import { declineApplicant } from './decline-applicant';
import { endBooking } from './end-booking';
import { hireApplicant } from './hire-applicant';
import { syncApplicant } from './refresh-applicant';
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
    bindCallable(withdrawFromShiftContract, withdrawFromShift),
    bindCallable(reportNoShowContract, reportNoShow),
    bindCallable(contestNoShowContract, contestNoShow),
    bindCallable(findCoverContract, findCover),
    bindCallable(cancelShiftContract, cancelShift),
  ],
  triggers: [bindWriteTrigger<ChefProfile>('syncApplicant', 'chefProfiles/{chefId}', syncApplicant)],
  scheduledJobs: [{ name: 'closeEndedBookings', handler: closeEndedBookings }],
};
