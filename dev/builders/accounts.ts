/** Builds documents with defaults, for the seed data, tests and benchmarks. All names are fictional. */
import { randomUUID } from 'node:crypto';

import type { Client } from '../../domain/accounts/client';
import { buildNewUser, type User } from '../../domain/accounts/user';
import { DEFAULT_GEOFENCE_M, type Venue } from '../../domain/accounts/venue';
import { deriveMatchFields, type ChefProfile } from '../../domain/chefs/chef-profile';

const DEFAULT_CREATED_AT = Date.UTC(2026, 0, 5, 9);

export function buildUser(overrides: Partial<User> = {}): User {
  const { id = randomUUID(), role = 'chef' } = overrides;
  return {
    ...buildNewUser({ id, role, email: `${id}@example.com`, createdAt: DEFAULT_CREATED_AT }),
    phone: '+447700900123',
    hasCompletedSetup: true,
    ...overrides,
  };
}

/** Defaults to a verified sous chef in Hackney who matches `buildBooking()`. */
export function buildChefProfile(overrides: Partial<ChefProfile> = {}): ChefProfile {
  const { id = randomUUID(), level = 'sous', lat = 51.541, lng = -0.058, radiusKm = 10 } = overrides;
  return {
    id,
    fullName: 'Amara Okafor',
    level,
    cuisines: ['Modern British'],
    skills: ['Grill'],
    minRatePence: 1500,
    workTypes: ['temp'],
    postcode: 'E8 3PH',
    lat,
    lng,
    radiusKm,
    ...deriveMatchFields({ level, lat, lng, radiusKm }),
    verification: 'verified',
    rejectReason: null,
    submittedAt: DEFAULT_CREATED_AT,
    rightToWorkDocumentId: `right-to-work-${id}`,
    foodHygieneDocumentId: null,
    receivesJobAlerts: true,
    ratingAvg: 0,
    ratingCount: 0,
    ratingScoreTotal: 0,
    shiftsCompleted: 0,
    bankRef: `bank-${id}`,
    bankAccountLastDigits: '5678',
    ...overrides,
  };
}

export function buildClient(overrides: Partial<Client> = {}): Client {
  const { id = randomUUID() } = overrides;
  return {
    id,
    ownerUserId: id,
    businessName: 'Copper Larder Ltd',
    contactName: 'Priya Shah',
    billingEmail: `accounts-${id}@example.com`,
    billingAddress: '4 Ledger Row',
    billingTown: 'London',
    billingPostcode: 'WC2R 0EZ',
    ...overrides,
  };
}

export function buildVenue(overrides: Partial<Venue> = {}): Venue {
  return {
    id: randomUUID(),
    clientId: 'client',
    name: 'The Copper Larder',
    type: 'restaurant',
    address: '12 Saffron Passage',
    town: 'Covent Garden',
    postcode: 'WC2R 0EZ',
    lat: 51.511,
    lng: -0.119,
    geofenceM: DEFAULT_GEOFENCE_M,
    ...overrides,
  };
}
