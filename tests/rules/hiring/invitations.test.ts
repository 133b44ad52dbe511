import { collection, getDocsFromServer, query, where } from 'firebase/firestore';

import {
  buildChefInvitationsQuery,
  buildClientInvitationsQuery,
  buildStaffInvitationsQuery,
} from '../../../lib/queries/hiring';
import { setUpRules } from '../../support/test-rules';

const { listAllowedActors } = setUpRules();

test.each([
  ['a chef’s invitations', (db) => buildChefInvitationsQuery(db, 'chef', 0), ['chef', 'recruiter']],
  [
    'a client’s own invitations',
    (db) => buildClientInvitationsQuery(db, 'client', 'open'),
    ['client', 'recruiter'],
  ],
  ['a booking’s invitations', (db) => buildStaffInvitationsQuery(db, 'open'), ['recruiter']],
  [
    'a client’s invitations with those from staff',
    (db) => query(collection(db, 'invitations'), where('clientId', '==', 'client')),
    ['recruiter'],
  ],
])('the readers of %s are exactly those expected', async (_description, buildQuery, expectedReaders) => {
  expect(await listAllowedActors((db) => getDocsFromServer(buildQuery(db)))).toEqual(expectedReaders);
});
