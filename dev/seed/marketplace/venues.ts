/** Invented venues, at the approximate centres of real neighbourhoods and towns. */
import type { Client } from '../../../domain/accounts/client';
import type { Venue, VenueType } from '../../../domain/accounts/venue';
import { buildClient, buildVenue } from '../../builders/accounts';

type VenueRow = [name: string, type: VenueType, town: string, postcode: string, lat: number, lng: number];

const LONDON_ROWS: VenueRow[] = [
  ['Ember & Rye', 'restaurant', 'Shoreditch', 'EC2A 3AY', 51.5255, -0.0785],
  ['The Alderney Hotel', 'hotel', 'Clerkenwell', 'EC1R 0AT', 51.5234, -0.1054],
  ['The Tinker’s Arms', 'pub', 'Stoke Newington', 'N16 0AS', 51.5617, -0.0762],
  ['Petit Clou', 'bistro', 'Islington', 'N1 2XD', 51.5412, -0.1028],
  ['Gasholder Hall', 'events', 'King’s Cross', 'N1C 4AA', 51.5358, -0.1253],
  ['Saltmarsh', 'restaurant', 'Borough', 'SE1 9AL', 51.5054, -0.0911],
  ['The Lantern Rooms', 'hotel', 'Mayfair', 'W1K 2HP', 51.5098, -0.1496],
  ['The Meridian Tap', 'pub', 'Greenwich', 'SE10 9NN', 51.4812, 0.0009],
  ['Casa Nespola', 'restaurant', 'Soho', 'W1D 4EG', 51.5136, -0.1319],
  ['Quince & Clove', 'bistro', 'Peckham', 'SE15 4ST', 51.4699, -0.0695],
  [
    'The Worshipful Company of Spicers Banqueting Hall',
    'events',
    'City of London',
    'EC2V 7HH',
    51.5155,
    -0.0922,
  ],
  ['Northlight Studios Canteen', 'other', 'Stratford', 'E15 2GW', 51.5393, 0.0012],
  ['The Otter & Oar', 'pub', 'Battersea', 'SW11 1TN', 51.4641, -0.1672],
  ['Kewfield Lodge', 'hotel', 'Richmond', 'TW9 1DN', 51.4613, -0.3037],
];

const REGIONAL_ROWS: VenueRow[] = [
  ['Loom & Ladle', 'restaurant', 'Manchester', 'M4 1HN', 53.4842, -2.2361],
  ['The Cottonmill Hotel', 'hotel', 'Manchester', 'M3 4LZ', 53.4768, -2.2532],
  ['Foundry Social', 'events', 'Birmingham', 'B3 1RB', 52.4856, -1.9068],
  ['Gannet & Gorse', 'restaurant', 'Edinburgh', 'EH6 6QU', 55.9762, -3.1701],
  ['The Kelvin Stag', 'pub', 'Glasgow', 'G3 8AG', 55.8656, -4.2853],
  ['Tŷ Halen', 'bistro', 'Cardiff', 'CF10 1BH', 51.4793, -3.1772],
  ['The Linen Yard', 'hotel', 'Belfast', 'BT1 2LB', 54.6019, -5.9272],
  ['Ropewalk Kitchen', 'restaurant', 'Bristol', 'BS1 6UY', 51.4463, -2.5981],
  ['The Shingle House', 'bistro', 'Brighton', 'BN1 1HJ', 50.8213, -0.1412],
  ['Keelman’s Rest', 'pub', 'Newcastle', 'NE1 3RN', 54.9692, -1.6048],
  ['Dockside Assembly', 'events', 'Liverpool', 'L3 4AF', 53.4004, -2.9923],
  ['The Peerie Table', 'restaurant', 'Lerwick', 'ZE1 0LL', 60.1546, -1.1441],
];

/** Each is 15–25 km from Ripon, where `hannah` lives. */
const NEAR_RIPON_ROWS: VenueRow[] = [
  ['The Stray Gardens Hotel', 'hotel', 'Harrogate', 'HG1 2SY', 53.9921, -1.5462],
  ['The Drover’s Halt', 'pub', 'Thirsk', 'YO7 1LB', 54.2327, -1.3421],
  ['Millrace', 'bistro', 'Northallerton', 'DL7 8LW', 54.3402, -1.4341],
];

function buildVenues(rows: VenueRow[], idPrefix: string): Venue[] {
  const streets = ['Coopers Yard', 'Tanner Street', 'Orchard Row', 'Bell Lane', 'Maltings Walk'];
  return rows.map(([name, type, town, postcode, lat, lng], index) =>
    buildVenue({
      id: `${idPrefix}-venue-${index}`,
      clientId: `${idPrefix}-client-${index}`,
      address: `${3 + index * 4} ${streets[index % streets.length]}`,
      name,
      type,
      town,
      postcode,
      lat,
      lng,
    }),
  );
}

export const LONDON_VENUES = buildVenues(LONDON_ROWS, 'london');
export const REGIONAL_VENUES = buildVenues(REGIONAL_ROWS, 'regional');
export const NEAR_RIPON_VENUES = buildVenues(NEAR_RIPON_ROWS, 'ripon');

export function buildVenueOwner(venue: Venue): Client {
  return buildClient({
    id: venue.clientId,
    businessName: `${venue.name} Ltd`,
    contactName: 'Sam Carter',
    billingAddress: venue.address,
    billingTown: venue.town,
    billingPostcode: venue.postcode,
  });
}
