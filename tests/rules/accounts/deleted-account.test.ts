import { doc, getDoc, setDoc } from 'firebase/firestore';

import { expectDenied, setUpRules } from '../../support/test-rules';

const rules = setUpRules();

/** The test actor that has a valid ID token and no `users` document. */
const UID = 'removedRecruiter';

test.each([
  ['payStatements/retained', { chefId: UID }],
  ['invoices/retained', { clientId: UID }],
  ['documents/retained', { chefId: UID }],
  ['documents/retained/files/photo', { chefId: UID }],
])('a deleted account cannot read its record at %s', async (path, data) => {
  await rules.saveDocuments({ [path]: data });

  await expectDenied(getDoc(doc(rules.getDatabase(UID), path)));
});

test('a deleted account cannot store a push token', async () => {
  const reference = doc(rules.getDatabase(UID), `users/${UID}/pushTokens/phone`);

  await expectDenied(setDoc(reference, { id: 'phone', token: 'token', updatedAt: 1 }));
});
