import * as z from 'zod';

import { ROLES } from '../../../domain/accounts/user';
import { callables } from '../../../functions/src/features';
import { createUser } from '../../factories/accounts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
const OVERSIZED_TEXT = 'x'.repeat(2_000_000);
const contracts = callables.map(({ contract }) => contract);
const protectedContracts = contracts.filter(({ access }) => access !== 'public');

const expectRefusal = (request, reason) => expect(request).rejects.toMatchObject({ reason });
const getRequestSchema = ({ schema }) => z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });

function createAllowedCaller({ access }) {
  return access === 'public' ? null : createUser(server, { role: access[0] });
}

/** Returns the paths of the strings and arrays in a JSON Schema that have no upper bound. */
function listUnboundedPaths(schema, path) {
  const isBoundedString = ['maxLength', 'enum', 'const', 'pattern'].some((keyword) => keyword in schema);
  const isUnbounded =
    (schema.type === 'string' && !isBoundedString) || (schema.type === 'array' && !('maxItems' in schema));
  const children = [
    ...Object.entries(schema.properties ?? {}).map(([name, child]) => [child, `${path}.${name}`]),
    ...[schema.items ?? [], schema.anyOf ?? [], schema.oneOf ?? [], schema.allOf ?? []]
      .flat()
      .map((child) => [child, path]),
  ];
  return [
    ...(isUnbounded ? [path] : []),
    ...children.flatMap(([child, childPath]) => listUnboundedPaths(child, childPath)),
  ];
}

test('only the sign-in callables are public', () => {
  expect(contracts.filter(({ access }) => access === 'public').map(({ name }) => name)).toEqual([
    'requestCode',
    'verifyCode',
  ]);
});

test('no two callables share a name', () => {
  expect(new Set(contracts.map(({ name }) => name)).size).toBe(contracts.length);
});

test('every string and array of every request has a size limit', () => {
  expect(
    contracts.flatMap((contract) => listUnboundedPaths(getRequestSchema(contract), contract.name)),
  ).toEqual([]);
});

describe.each(protectedContracts)('$name', (contract) => {
  test('refuses a signed-out request', async () => {
    await expectRefusal(server.call(contract, null), 'signed_out');
  });

  test('refuses a removed account', async () => {
    await expectRefusal(server.call(contract, { id: 'removed' }), 'forbidden');
  });

  for (const role of ROLES.filter((role) => !contract.access.includes(role))) {
    test(`refuses a ${role}`, async () => {
      await expectRefusal(server.call(contract, await createUser(server, { role })), 'forbidden');
    });
  }
});

describe.each(contracts)('$name', (contract) => {
  const fieldNames = Object.keys(getRequestSchema(contract).properties ?? {});

  test('refuses a malformed request', async () => {
    await expectRefusal(
      server.call(contract, await createAllowedCaller(contract), ['malformed']),
      'invalid_request',
    );
  });

  test('refuses an oversized request', async () => {
    const request =
      fieldNames.length > 0
        ? Object.fromEntries(fieldNames.map((name) => [name, OVERSIZED_TEXT]))
        : OVERSIZED_TEXT;

    await expectRefusal(
      server.call(contract, await createAllowedCaller(contract), request),
      'invalid_request',
    );
  });
});
