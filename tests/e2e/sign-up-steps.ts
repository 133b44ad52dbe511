import { MAX_RADIUS_KM, MIN_RADIUS_KM } from '../../domain/core/limits';

const SLIDER_THUMB_SIZE = 24;

export async function signUpClient(client) {
  await client.signIn('I need chefs');
  await client.fill({ 'Business name': 'Quince Tree Ltd' });
  await client.press('Continue');
  await client.fill({ 'Contact name': 'Zofia Brandreth', Phone: '07700 900456' });
  await client.press('Continue');
  await client.fill({
    'Billing address': '7 Counting House Yard',
    'Town or city': 'London',
    'Billing postcode': 'wc2r0ez',
  });
  await client.press('Continue');
  await client.fill({
    'Venue name': 'The Medlar Room',
    'Street address': '9 Orchard Passage',
    'Town or area': 'Covent Garden',
    Postcode: 'WC2R 0EZ',
  });
  await client.findControl('Use my position').waitFor();
  await client.press('Continue', 'Finish setup');
  await client.waitForText('No bookings – post your first one');
}

async function setRadius(chef, radiusKm) {
  const slider = chef.findControl('Travel up to', 'slider');
  // The slider's web build loses its x position if it renders during layout. It measures again after a resize event.
  await chef.page.evaluate(() => window.dispatchEvent(new Event('resize')));
  const { width, height } = await slider.boundingBox();
  const fraction = (radiusKm - MIN_RADIUS_KM) / (MAX_RADIUS_KM - MIN_RADIUS_KM);
  await slider.click({
    position: { x: SLIDER_THUMB_SIZE / 2 + (width - SLIDER_THUMB_SIZE) * fraction, y: height / 2 },
  });
  await chef.waitForText(new RegExp(`^${radiusKm} km$`));
}

/** Signs up a sous chef with a 10 km radius and a £17 minimum. */
export async function signUpChef(chef, { fullName, postcode }) {
  await chef.signIn('I’m a chef');
  await chef.fill({ 'Full name': fullName, 'Phone number': '07700 900987' });
  await chef.press('Continue');
  await chef.selectOption('Sous chef');
  await chef.selectOption('French', 'checkbox');
  await chef.selectOption('Grill', 'checkbox');
  await chef.press('Continue');
  await chef.fill({ 'Home postcode': postcode, 'Minimum rate': '17' });
  await setRadius(chef, 10);
  await chef.press('Continue', 'Take a photo with the camera');
  await chef.page.getByLabel('Right to work, new photo').first().waitFor();
  await chef.press('Continue');
  await chef.fill({
    'Name on the account': fullName,
    'Sort code': '04-00-04',
    'Account number': '0012 5678',
  });
  await chef.press('Submit for verification');
  await chef.waitForText('Verification pending – you can browse but not apply.');
}
