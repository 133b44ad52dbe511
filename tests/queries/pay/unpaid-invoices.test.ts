import { getDocs } from 'firebase/firestore';

import { buildUnpaidInvoicesQuery } from '../../../lib/queries/pay';
import { setUpRules } from '../../support/test-rules';

const rules = setUpRules();

test('staff’s unpaid invoices are oldest first', async () => {
  await rules.saveDocuments({
    'invoices/a': { clientId: 'client', number: 10, status: 'issued' },
    'invoices/b': { clientId: 'client', number: 1, status: 'paid' },
    'invoices/c': { clientId: 'otherClient', number: 2, status: 'issued' },
    'invoices/d': { clientId: 'client', number: 3, status: 'failed' },
  });

  const { docs } = await getDocs(buildUnpaidInvoicesQuery(rules.getDatabase('recruiter'), 10));

  expect(docs.map((invoice) => invoice.data().number)).toEqual([2, 3, 10]);
});
