/** Seed data: the invented people and venues that every feature's seed refers to. */
import type { ServerContext } from '../../functions/src/core/context';
import { buildChefProfile, buildClient, buildUser, buildVenue } from '../builders/accounts';
import { saveAccount } from '../builders/save-account';
import { saveChef, saveClient, saveDocuments } from './writers/document-writers';

export const SEED_CHEFS = {
  amara: buildChefProfile({
    id: 'amara',
    fullName: 'Amara Okafor',
    radiusKm: 15,
    minRatePence: 1700,
    cuisines: ['Modern British', 'West African', 'French'],
    skills: ['Grill', 'Sauces', 'Fish', 'Allergen management'],
    ratingAvg: 4.9,
    ratingCount: 20,
    ratingScoreTotal: 98,
    shiftsCompleted: 26,
  }),
  tomasz: buildChefProfile({
    id: 'tomasz',
    fullName: 'Tomasz Kowalski',
    postcode: 'SE1 7PB',
    lat: 51.503,
    lng: -0.119,
    workTypes: ['temp', 'perm'],
    skills: ['Grill', 'Butchery'],
    ratingAvg: 4.8,
    ratingCount: 35,
    ratingScoreTotal: 168,
    shiftsCompleted: 41,
  }),
  leila: buildChefProfile({
    id: 'leila',
    fullName: 'Leila Mansour',
    level: 'cdp',
    postcode: 'N16 0AS',
    lat: 51.562,
    lng: -0.076,
    cuisines: ['Middle Eastern'],
    skills: ['Pastry', 'Larder'],
    shiftsCompleted: 2,
  }),
  maximilian: buildChefProfile({
    id: 'maximilian',
    fullName: 'Maximilian-Alexander Featherstonehaugh-Ó Súilleabháin',
    level: 'head',
    postcode: 'SW11 1TN',
    lat: 51.464,
    lng: -0.167,
    radiusKm: 25,
    minRatePence: 2200,
    workTypes: ['temp', 'perm'],
    skills: ['Menu planning', 'Banqueting'],
    ratingAvg: 4.5,
    ratingCount: 8,
    ratingScoreTotal: 36,
    shiftsCompleted: 12,
  }),
  callum: buildChefProfile({ id: 'callum', fullName: 'Callum Reid', level: 'cdp', verification: 'pending' }),
  hannah: buildChefProfile({
    id: 'hannah',
    fullName: 'Hannah Whitaker',
    level: 'cdp',
    postcode: 'HG4 1AA',
    lat: 54.136,
    lng: -1.524,
    minRatePence: 1700,
  }),
};

const SEED_CLIENTS = {
  priya: buildClient({ id: 'priya', billingEmail: 'accounts@copperlarder.example' }),
  owen: buildClient({
    id: 'owen',
    businessName: 'Harbour Light Ltd',
    contactName: 'Owen Pryce',
    billingEmail: 'owen@example.com',
  }),
};

export const SEED_VENUES = {
  copperLarder: buildVenue({
    id: 'copper-larder',
    clientId: 'priya',
    access: {
      contactName: 'Marta',
      contactPhone: '+442079460654',
      entryInstructions: 'Staff door in the alley, past the bins.',
    },
  }),
  marloweHouse: buildVenue({
    id: 'marlowe-house',
    clientId: 'priya',
    name: 'Marlowe House',
    type: 'hotel',
    address: '3 Quill Square',
    town: 'Bloomsbury',
    postcode: 'WC1B 3DG',
    lat: 51.519,
    lng: -0.127,
    access: {
      contactName: 'Dev',
      contactPhone: '+442079460321',
      entryInstructions: 'Green door in Quill Mews. Ring twice.',
    },
  }),
  wrenAndAnchor: buildVenue({
    id: 'wren-and-anchor',
    clientId: 'priya',
    name: 'The Wren & Anchor',
    type: 'pub',
    address: '88 Towpath Lane',
    town: 'Haggerston',
    postcode: 'E2 8AA',
    lat: 51.531,
    lng: -0.074,
  }),
  harbourLight: buildVenue({
    id: 'harbour-light',
    clientId: 'owen',
    name: 'Harbour Light',
    type: 'bistro',
    address: '2 Chandlers Quay',
    town: 'Bristol',
    postcode: 'BS1 4RN',
    lat: 51.449,
    lng: -2.597,
  }),
};

export async function seedCoreAccounts(context: ServerContext): Promise<void> {
  await Promise.all([
    ...Object.values(SEED_CHEFS).map((chef) => saveChef(context, chef)),
    ...Object.values(SEED_CLIENTS).map((client) => saveClient(context, client)),
    saveDocuments(context, 'venues', Object.values(SEED_VENUES)),
    saveAccount(context, buildUser({ id: 'grace', role: 'recruiter', phone: null })),
    saveAccount(context, buildUser({ id: 'new-chef', role: 'chef', phone: null, hasCompletedSetup: false })),
    saveAccount(
      context,
      buildUser({ id: 'new-client', role: 'client', phone: null, hasCompletedSetup: false }),
    ),
  ]);
}
