/** The applicants and hired chefs of the signed-in client's bookings. */
import type { Booking } from '../../domain/bookings/booking';
import type { Application, Interview } from '../../domain/hiring/application';
import {
  cancelBookingContract,
  declineApplicantContract,
  endBookingContract,
  hireApplicantContract,
  releaseChefContract,
} from '../../domain/hiring/contracts';
import { useGateways } from '../../lib/gateways/context';
import { buildApplicantInterviewQuery, buildBookingApplicationsQuery } from '../../lib/queries/hiring';
import { useCallable } from '../core/use-callable';
import { useLiveQuery, usePagedQuery } from '../core/use-live-query';

const APPLICANT_PAGE_SIZE = 10;

export function useApplicants(booking: Booking, status: 'applied' | 'shortlisted') {
  const { db } = useGateways();
  return usePagedQuery(
    ['bookingApplications', booking.id, status],
    (limitCount) => buildBookingApplicationsQuery(db, booking, status, limitCount),
    { pageSize: APPLICANT_PAGE_SIZE },
  );
}

export function useHiredApplications(booking: Booking) {
  const { db } = useGateways();
  return useLiveQuery(
    ['bookingApplications', booking.id, 'hired'],
    buildBookingApplicationsQuery(db, booking, 'hired', booking.chefsNeeded),
  );
}

export function useApplicantInterview(application: Application): Interview | undefined {
  const { db } = useGateways();
  return useLiveQuery(['applicantInterview', application.id], buildApplicantInterviewQuery(db, application))
    .data?.[0];
}

export function useHireApplicant(chefName: string) {
  return useCallable(hireApplicantContract, {
    successMessage: `${chefName} is hired`,
    errorDisplay: 'inline',
  });
}

export function useDeclineApplicant() {
  return useCallable(declineApplicantContract, {
    successMessage: 'Applicant declined',
    errorDisplay: 'inline',
  });
}

export function useReleaseChef() {
  return useCallable(releaseChefContract, {
    successMessage: 'Chef released. The job is open again.',
    errorDisplay: 'inline',
  });
}

export function useCancelBooking() {
  return useCallable(cancelBookingContract, { successMessage: 'Booking cancelled', errorDisplay: 'inline' });
}

export function useEndBooking() {
  return useCallable(endBookingContract, { successMessage: 'Booking ended', errorDisplay: 'inline' });
}
