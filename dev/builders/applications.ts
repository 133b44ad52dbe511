import type { Booking } from '../../domain/bookings/booking';
import type { ChefProfile } from '../../domain/chefs/chef-profile';
import { buildNewApplication, type Application } from '../../domain/hiring/application';

/** Defaults to an `applied` application, made when the booking was created. */
export function buildApplication(
  booking: Booking,
  chef: ChefProfile,
  overrides: Partial<Application> = {},
): Application {
  return { ...buildNewApplication(booking, chef, booking.createdAt), ...overrides };
}
