import { screen, waitFor } from '@testing-library/react-native';

import { createChef, createRecruiter } from '../../factories/accounts';
import { createModule } from '../../factories/messages';
import { press, setUpTestApp, typeText } from '../../support/test-app';

const { server, renderApp } = setUpTestApp();

test('counts a completed module in the chef’s progress over published modules', async () => {
  const chef = await createChef(server);
  await createModule(server, { title: 'Knife care' });
  await createModule(server, { title: 'Stock' });
  await createModule(server, { title: 'Costing', isPublished: false });
  await renderApp({ user: chef, path: '/chef/learning' });

  await press(/Knife care/);
  await press('Mark as complete');
  await screen.findByText('Badge added to your profile');
  await press('Back');

  expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
});

test('publishes a module that a recruiter writes', async () => {
  await renderApp({ user: await createRecruiter(server), path: '/staff/modules' });

  await press('Write a module');
  await typeText('Title', 'Stock');
  await typeText('Text', 'Skim it often.');
  await press('Published', 'switch');
  await press('Save and publish');

  await screen.findByText('Module saved');
  expect(await server.listDocuments('modules')).toMatchObject([
    { title: 'Stock', body: 'Skim it often.', isPublished: true },
  ]);
});

test('unpublishes a module', async () => {
  const { id } = await createModule(server);
  await renderApp({ user: await createRecruiter(server), path: '/staff/modules' });

  await press(/Knife care/);
  await press('Published', 'switch');
  await press('Save and unpublish');

  await waitFor(async () => expect((await server.getDocument('modules', id)).isPublished).toBe(false));
});

test('removes a retired module from the staff list', async () => {
  await createModule(server);
  await renderApp({ user: await createRecruiter(server), path: '/staff/modules' });

  await press(/Knife care/);
  await press('Retire module');
  await press('Retire');

  expect(await screen.findByText('No modules yet')).toBeOnTheScreen();
});
