import { screen } from '@testing-library/react-native';

import { createInvoice, createPayParties } from '../factories/pay';
import { press, setUpTestApp } from '../support/test-app';

const { server, renderApp } = setUpTestApp();

test('check 11: a declined card leaves the invoice issued and offers a retry', async () => {
  const parties = await createPayParties(server);
  const invoice = await createInvoice(server, parties);
  await renderApp({ user: parties.client, path: '/client/invoices' });

  await press(/HP-000001/);
  await press('Pay');
  await press(/ending 0002/, 'radio');
  await press('Pay £172.14');

  expect(await screen.findByText('Your card was declined')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  expect(await server.getDocument('invoices', invoice.id)).toMatchObject({ status: 'issued' });
});
