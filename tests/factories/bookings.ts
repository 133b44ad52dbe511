import { buildBooking, buildShift } from '../../dev/builders/bookings';

export function createBooking(server, venue, overrides = {}) {
  return server.saveDocument('bookings', buildBooking(venue, server.now, overrides));
}

export function createShift(server, booking, chef, overrides = {}) {
  return server.saveDocument('shifts', buildShift(booking, chef, overrides));
}
