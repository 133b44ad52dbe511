import { doc, updateDoc } from 'firebase/firestore';

import { setUpRules } from '../../support/test-rules';

const { saveDocuments, listAllowedActors } = setUpRules();

test('nobody can remove a suspension from the app', async () => {
  await saveDocuments({
    'users/chef': {
      role: 'chef',
      notificationsEnabled: true,
      suspension: { reason: 'Abuse', suspendedAt: 1 },
    },
  });

  expect(await listAllowedActors((db) => updateDoc(doc(db, 'users/chef'), { suspension: null }))).toEqual([]);
});
