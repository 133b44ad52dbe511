import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

function buildUpdateThatFailsOnce(message) {
  const error = Object.assign(new Error(`3 INVALID_ARGUMENT: ${message}`), { code: 3 });
  return jest.fn().mockRejectedValueOnce(error).mockResolvedValue('committed');
}

test('a transaction that the emulator has closed is retried', async () => {
  const update = buildUpdateThatFailsOnce('Transaction is invalid or closed.');

  expect(await server.db.runTransaction(update)).toBe('committed');
});

test('a transaction with another invalid argument is not retried', async () => {
  const update = buildUpdateThatFailsOnce('Document is too large.');

  await expect(server.db.runTransaction(update)).rejects.toThrow('Document is too large.');
});
