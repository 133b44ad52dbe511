import { screen } from '@testing-library/react-native';

import { press, typeText } from './test-app';

export async function completeDetailsStep() {
  await typeText('Full name', 'Sam Rivera');
  await typeText('Phone number', '07700 900456');
  await press('Continue');
}

export async function completeExperienceStep() {
  await press('Sous chef', 'radio');
  await press('French', 'checkbox');
  await press('Grill', 'checkbox');
  await press('Continue');
}

export async function completePreferencesStep(postcode = 'e83ph') {
  await typeText('Home postcode', postcode);
  await press('Continue');
}

export async function completeRightToWorkStep() {
  await press('Take a photo with the camera');
  await screen.findByLabelText('Right to work, new photo');
  await press('Continue');
}

export async function completeBankStep() {
  await typeText('Name on the account', 'S Rivera');
  await typeText('Sort code', '20-00-00');
  await typeText('Account number', '1234 5678');
  await press('Submit for verification');
}
