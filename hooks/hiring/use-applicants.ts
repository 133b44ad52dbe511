/** The applicants and hired chefs of the signed-in client's bookings. */
import type { Booking } from '../../domain/bookings/booking';
import { MAX_CHEF_COUNT } from '../../domain/bookings/booking-limits';
import type { Application, Interview } from '../../domain/hiring/application';
import {
  cancelBookingContract,
  declineApplicantContract,
  endBookingContract,
  hireApplicantContract,
  releaseChefContract,
} from '../../domain/hiring/contracts';
import { useGateways } from '../../lib/gateways/context';
import {
  buildApplicantInterviewQuery,
  buildBookingApplicationsQuery,
  buildEndedHiresQuery,
} from '../../lib/queries/hiring';
import { mergeLiveData } from '../core/merge-live-data';
import { useCallable } from '../core/use-callable';
import type { LiveData } from '../core/use-live-data';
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

function useHiredApplications(booking: Booking) {
  const { db } = useGateways();
  return useLiveQuery(
    ['bookingApplications', booking.id, 'hired'],
    buildBookingApplicationsQuery(db, booking, 'hired', MAX_CHEF_COUNT),
  );
}

/** Returns the booking's current hires, followed by those that have ended. */
export function useHires(booking: Booking): LiveData<Application[]> {
  const { db } = useGateways();
  const currentHires = useHiredApplications(booking);
  const endedHires = useLiveQuery(
    ['bookingApplications', booking.id, 'ended'],
    booking.endedHireCount ? buildEndedHiresQuery(db, booking, MAX_CHEF_COUNT) : null,
  );
  if (!booking.endedHireCount) return currentHires;
  // The two listeners update separately, so a hire that has just ended can be in both.
  return mergeLiveData(currentHires, { ...endedHires, data: endedHires.data ?? [] }, (current, ended) => [
    ...current.filter(({ id }) => !ended.some((other) => other.id === id)),
    ...ended,
  ]);
}

export function useApplicantInterview(application: Application): Interview | undefined {
  const { db } = useGateways();
  const query = application.isInterviewed ? buildApplicantInterviewQuery(db, application) : null;
  return useLiveQuery(['applicantInterview', application.id], query).data?.[0];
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
    successMessage: 'Chef released',
    errorDisplay: 'inline',
  });
}

export function useCancelBooking() {
  return useCallable(cancelBookingContract, { successMessage: 'Booking cancelled', errorDisplay: 'inline' });
}

export function useEndBooking() {
  return useCallable(endBookingContract, { successMessage: 'Booking ended', errorDisplay: 'inline' });
}
