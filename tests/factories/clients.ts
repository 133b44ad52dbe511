import { randomUUID } from 'node:crypto';

export function buildBusinessValues(overrides = {}) {
  return {
    businessName: 'Quince Tree Ltd',
    contactName: 'Zofia Brandreth',
    phone: '07700 900456',
    billingEmail: 'ledger@quincetree.example',
    billingAddress: '7 Counting House Yard',
    billingTown: 'Manchester',
    billingPostcode: 'm11ae',
    ...overrides,
  };
}

export function buildVenueValues(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'The Medlar Room',
    type: 'bistro',
    address: '9 Orchard Passage',
    town: 'Covent Garden',
    postcode: 'wc2r0ez',
    pin: null,
    access: { contactName: '', contactPhone: '', entryInstructions: '' },
    ...overrides,
  };
}
