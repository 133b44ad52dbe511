import { screen } from '@testing-library/react-native';

import { rateShiftContract } from '../../domain/shifts/contracts';
import { createTimesheet } from '../factories/shifts';
import { press, setUpTestApp } from '../support/test-app';

const { server, renderApp } = setUpTestApp();

test('check 9: rating an approved shift 5 and 4 counts once, and a second rating is blocked', async () => {
  const { chef, client, shift } = await createTimesheet(server, { status: 'approved' });
  await renderApp({ user: client, path: `/client/timesheet/${shift.id}` });

  await press('Rate this shift');
  await press('Performance, 5 stars', 'radio');
  await press('Punctuality, 4 stars', 'radio');
  await press('Send rating');

  await screen.findByLabelText('Punctuality: 4 out of 5');
  expect(screen.queryByRole('button', { name: 'Rate this shift' })).not.toBeOnTheScreen();
  const secondRating = { shiftId: shift.id, performance: 1, punctuality: 1, comment: '' };
  await expect(server.invokeCallable(rateShiftContract, client, secondRating)).rejects.toMatchObject({
    reason: 'already_rated',
  });
  expect(await server.getDocument('chefProfiles', chef.id)).toMatchObject({ ratingCount: 1, ratingAvg: 4.5 });
});
