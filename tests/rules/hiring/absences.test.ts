import { getDocsFromServer } from 'firebase/firestore';

import { buildChefAbsencesQuery, buildNextHireShiftsQuery } from '../../../lib/queries/hiring';
import { setUpRules } from '../../support/test-rules';

const { listAllowedActors } = setUpRules();

test('only the chef and staff can list a chef’s absences', async () => {
  const readers = await listAllowedActors((db) => getDocsFromServer(buildChefAbsencesQuery(db, 'chef', 5)));

  expect(readers).toEqual(['chef', 'recruiter']);
});

test('only the parties and staff can list a hire’s next shifts', async () => {
  const hire = { bookingId: 'open', chefId: 'chef', clientId: 'client' };

  const readers = await listAllowedActors((db) => getDocsFromServer(buildNextHireShiftsQuery(db, hire, 0)));

  expect(readers).toEqual(['chef', 'client', 'recruiter']);
});
