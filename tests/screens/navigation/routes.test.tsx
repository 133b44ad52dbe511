import { deleteApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { createEmulatorAdminApp } from '../../../dev/admin-app';
import { writeSeedData } from '../../../dev/seed/seed-emulators';
import { expectLoadedScreen, getRoutePattern, ROUTE_FILES } from '../../support/routes';
import { setUpAppWithSharedData } from '../../support/shared-data';

const { server, renderApp } = setUpAppWithSharedData(async () => {
  const app = createEmulatorAdminApp();
  await writeSeedData();
  await getFirestore(app).terminate();
  await deleteApp(app);
});

/** The seeded user who can open each group of routes. */
const USER_IDS = {
  '(auth)/': null,
  '(shared)/': 'amara',
  'setup/chef': 'new-chef',
  'setup/client': 'new-client',
  'chef/': 'amara',
  'client/': 'priya',
  'staff/': 'grace',
};

/** The collection and filter that find a seeded document for each route parameter. */
const PARAMETER_SOURCES = {
  applicationId: ['applications', { status: 'applied' }],
  bookingId: ['bookings', { clientId: 'priya', status: 'open' }],
  chefId: ['chefProfiles', { id: 'tomasz' }],
  invoiceId: ['invoices', { clientId: 'priya' }],
  moduleId: ['modules', { isPublished: true }],
  payRunId: ['payRuns', {}],
  reportId: ['reports', { status: 'open' }],
  shiftId: ['shifts', { chefId: 'amara', clientId: 'priya', status: 'approved' }],
  statementId: ['payStatements', { chefId: 'amara' }],
  threadId: ['threads', { id: 'support_amara' }],
  userId: ['users', { id: 'dmitri' }],
  venueId: ['venues', { clientId: 'priya' }],
};

const QUERY_STRINGS = { '/verify-code': '?email=sam@example.com&role=chef' };

async function buildPath(fileName) {
  const path = getRoutePattern(fileName);
  const [placeholder, parameterName] = /\[(\w+)]/.exec(path) ?? [];
  if (!placeholder) return path;
  const [document] = await server.listDocuments(...PARAMETER_SOURCES[parameterName]);
  return path.replace(placeholder, document.id);
}

test.each(ROUTE_FILES)('renders %s with seed data', async (fileName) => {
  const [, userId] = Object.entries(USER_IDS).find(([prefix]) => fileName.startsWith(prefix));
  const path = await buildPath(fileName);

  await renderApp({ user: userId && { id: userId }, path: path + (QUERY_STRINGS[path] ?? '') });

  await expectLoadedScreen(path);
});
