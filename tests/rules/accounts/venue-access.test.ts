import { doc, getDocFromServer } from 'firebase/firestore';

import { setUpRules } from '../../support/test-rules';

const { saveDocuments, listAllowedActors } = setUpRules();

test('a chef with a scheduled shift cannot read the venue that holds the access details', async () => {
  await saveDocuments({
    'venues/venue': { clientId: 'client', access: { entryInstructions: 'Code 4471' } },
    'shifts/shift': { chefId: 'chef', clientId: 'client', venueId: 'venue', status: 'scheduled' },
  });

  expect(await listAllowedActors((db) => getDocFromServer(doc(db, 'venues/venue')))).toEqual([
    'client',
    'recruiter',
  ]);
});
