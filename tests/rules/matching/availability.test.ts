import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  updateDoc,
  where,
} from 'firebase/firestore';

import { buildChefProfile } from '../../../dev/builders/accounts';
import { buildPublicChefProfile } from '../../../domain/chefs/chef-profile';
import { DAY_OFF } from '../../factories/alerts';
import { setUpRules } from '../../support/test-rules';

const { saveDocuments, listAllowedActors } = setUpRules();

const PROFILE = buildChefProfile({
  id: 'chef',
  ...DAY_OFF,
  heldIntervals: { shift: { bookingId: 'booking', date: '2027-01-13', startsAt: 1, endsAt: 2 } },
});

beforeEach(() => saveDocuments({ 'chefProfiles/chef': PROFILE }));

test('only the chef and staff can read a chef’s days off', async () => {
  const readProfile = (db) => getDocFromServer(doc(db, 'chefProfiles/chef'));

  expect(await listAllowedActors(readProfile)).toEqual(['chef', 'recruiter']);
});

test('only staff can query chefs by a day off', async () => {
  const listChefsOff = (db) =>
    getDocsFromServer(
      query(collection(db, 'chefProfiles'), where('availability.datesOff', 'array-contains', '2027-01-12')),
    );

  expect(await listAllowedActors(listChefsOff)).toEqual(['recruiter']);
});

test.each(['availability', 'heldIntervals', 'alertPreference'])(
  'nobody can write %s directly',
  async (field) => {
    const clearField = (db) => updateDoc(doc(db, 'chefProfiles/chef'), { [field]: null });

    expect(await listAllowedActors(clearField)).toEqual([]);
  },
);

test('the profile that clients can read has no date from the calendar', () => {
  expect(JSON.stringify(buildPublicChefProfile(PROFILE, [], []))).not.toContain('2027-01');
});
