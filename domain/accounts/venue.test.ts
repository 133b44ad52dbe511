import { formatVenueArea } from './venue';

test.each([
  ['Shoreditch', 'Shoreditch'],
  ['London', 'London EC2A'],
])('formats the area of a venue in %s as %s', (venueTown, expectedArea) => {
  expect(formatVenueArea({ venueTown, venuePostcode: 'EC2A 3DU' })).toBe(expectedArea);
});
