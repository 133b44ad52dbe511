import type { Position } from '../core/geo';

export const VENUE_TYPES = ['restaurant', 'hotel', 'pub', 'bistro', 'events', 'other'] as const;
export type VenueType = (typeof VENUE_TYPES)[number];

export const VENUE_TYPE_LABELS: Record<VenueType, string> = {
  restaurant: 'Restaurant',
  hotel: 'Hotel',
  pub: 'Pub',
  bistro: 'Bistro',
  events: 'Events',
  other: 'Other',
};

export const DEFAULT_GEOFENCE_M = 200;

/** How a chef gets in on the day. A part that the client left out is an empty string. */
export interface VenueAccess {
  /** The person whom a chef asks for on arrival. */
  contactName: string;
  /** E.164. */
  contactPhone: string;
  entryInstructions: string;
}

export const EMPTY_VENUE_ACCESS: VenueAccess = { contactName: '', contactPhone: '', entryInstructions: '' };

export interface Venue extends Position {
  id: string;
  clientId: string;
  name: string;
  type: VenueType;
  /** The street line. */
  address: string;
  /** The town or neighbourhood. */
  town: string;
  postcode: string;
  geofenceM: number;
  /** Never copied to a booking or shift: chefs get it from `getVenueAccess`. */
  access?: VenueAccess;
  /** True from an edit until every copy has been updated, so that a repeat of `saveVenue` resumes it. */
  hasStaleCopies?: boolean;
}

/** The venue's fields as bookings and shifts store them, because chefs cannot read `venues`. */
export interface VenueCopy extends Position {
  venueId: string;
  venueName: string;
  venueType: VenueType;
  venueAddress: string;
  venueTown: string;
  venuePostcode: string;
  geofenceM: number;
}

export function buildVenueCopy(venue: Venue): VenueCopy {
  return {
    venueId: venue.id,
    venueName: venue.name,
    venueType: venue.type,
    venueAddress: venue.address,
    venueTown: venue.town,
    venuePostcode: venue.postcode,
    lat: venue.lat,
    lng: venue.lng,
    geofenceM: venue.geofenceM,
  };
}

export function pickVenueCopy(source: VenueCopy): VenueCopy {
  const { venueId, venueName, venueType, venueAddress, venueTown, venuePostcode, lat, lng, geofenceM } =
    source;
  return { venueId, venueName, venueType, venueAddress, venueTown, venuePostcode, lat, lng, geofenceM };
}

/** Returns `12 Rivington Street, Shoreditch, EC2A 3DU`. */
export function formatVenueAddress({ venueAddress, venueTown, venuePostcode }: VenueCopy): string {
  return `${venueAddress}, ${venueTown}, ${venuePostcode}`;
}

/** Returns the area that a card names: `Shoreditch`, or `London EC2A` when the town is only `London`. */
export function formatVenueArea({
  venueTown,
  venuePostcode,
}: Pick<VenueCopy, 'venueTown' | 'venuePostcode'>): string {
  const [district] = venuePostcode.split(' ');
  return venueTown.toLowerCase() === 'london' ? `London ${district}` : venueTown;
}
