import { createFunctions } from './create-functions';

const listEndpoints = (options) =>
  Object.entries(createFunctions({}, options)).map(([name, { __endpoint }]) => ({ name, ...__endpoint }));

test('keeps only sign-in, apply and clocking warm', () => {
  const warmEndpoints = listEndpoints({ warmInstanceCount: 2 }).filter(
    ({ minInstances }) => minInstances === 2,
  );

  expect(warmEndpoints.map(({ name }) => name).sort()).toEqual([
    'applyToBooking',
    'recordClockEvent',
    'requestCode',
    'verifyCode',
  ]);
});
