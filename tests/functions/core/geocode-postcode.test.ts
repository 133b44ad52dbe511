import { geocodePostcodeContract } from '../../../domain/core/postcode-contracts';
import { createChef } from '../../factories/accounts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

test('returns the position of a postcode typed without a space', async () => {
  const chef = await createChef(server);

  const position = await server.invokeCallable(geocodePostcodeContract, chef, { postcode: 'e83ph' });

  expect(position).toMatchObject({ postcode: 'E8 3PH', precision: 'unit' });
});

test('refuses a postcode in an area that does not exist', async () => {
  const chef = await createChef(server);

  await expect(
    server.invokeCallable(geocodePostcodeContract, chef, { postcode: 'QQ1 1AA' }),
  ).rejects.toMatchObject({
    reason: 'postcode_not_found',
  });
});
