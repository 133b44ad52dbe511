import { screen, waitFor } from '@testing-library/react-native';

import { DEV_MAIL_COLLECTION } from '../../dev/dev-collections';
import { createClientWithVenue } from '../factories/accounts';
import { createBooking } from '../factories/bookings';
import {
  completeBankStep,
  completeDetailsStep,
  completeExperienceStep,
  completePreferencesStep,
  completeRightToWorkStep,
} from '../support/chef-setup-steps';
import { press, setUpTestApp, typeText } from '../support/test-app';

const { server, renderApp } = setUpTestApp();

function waitForSignInCode(email) {
  return waitFor(async () => {
    const mails = await server.listDocuments(DEV_MAIL_COLLECTION, { to: email });
    expect(mails).toHaveLength(1);
    return mails[0].subject.match(/\d{6}/)[0];
  });
}

test('check 1: a new chef signs up and completes the profile, is pending and cannot apply', async () => {
  await renderApp();

  await press(/^I’m a chef/, 'radio');
  await typeText('Email', 'sam@example.com');
  await press('Email me a code');
  await typeText('Six-digit code', await waitForSignInCode('sam@example.com'));
  await completeDetailsStep();
  await completeExperienceStep();
  await completePreferencesStep();
  await completeRightToWorkStep();
  await completeBankStep();

  expect(await screen.findByText('Verification pending – you can browse but not apply.')).toBeOnTheScreen();
  expect(await server.listDocuments('chefProfiles')).toMatchObject([
    { fullName: 'Sam Rivera', verification: 'pending' },
  ]);

  const { venue } = await createClientWithVenue(server);
  await createBooking(server, venue);
  await press(/The Copper Larder/);

  expect(await screen.findByText('You can apply once verified')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Apply' })).not.toBeOnTheScreen();
});
