import { buildNewApplication, type Application } from '../../domain/models/application';
import type { Booking } from '../../domain/models/booking';
import type { ChefProfile } from '../../domain/models/chef-profile';

/** Defaults to an `applied` application, made when the booking was created. */
export function buildApplication(
  booking: Booking,
  chef: ChefProfile,
  overrides: Partial<Application> = {},
): Application {
  return { ...buildNewApplication(booking, chef, booking.createdAt), ...overrides };
}
