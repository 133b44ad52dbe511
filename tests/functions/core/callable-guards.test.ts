import * as z from 'zod';

import { callables } from '../../../functions/src/features';
import { createUser } from '../../factories/accounts';
import { setUpTestServer } from '../../support/test-server';
import { CALLABLE_ROLES } from './callable-roles';

const server = setUpTestServer({ isClearedBeforeEach: false });
const ROLES = ['chef', 'client', 'recruiter'];
const OVERSIZED_TEXT = 'x'.repeat(2_000_000);
const OVERSIZED_ARRAY = Array(5_000).fill(null);
const contracts = callables.map(({ contract }) => contract);

const expectRefusal = (request, reason) => expect(request).rejects.toMatchObject({ reason });
const getRequestSchema = ({ schema }) => z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });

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

/** Returns a value for each string and array in a JSON Schema, in which only that field is oversized. */
function listOversizedValues(schema, path = []) {
  if (schema.type === 'string') return [{ path, value: OVERSIZED_TEXT }];
  if (schema.type === 'array') {
    const itemCases = listOversizedValues(schema.items, [...path, 0]);
    return [{ path, value: OVERSIZED_ARRAY }, ...itemCases.map((item) => ({ ...item, value: [item.value] }))];
  }
  if (schema.type === 'object') {
    const properties = Object.entries(schema.properties ?? {});
    // A discriminated union checks no other field until its constant tag matches.
    const tags = Object.fromEntries(
      properties.filter(([, child]) => 'const' in child).map(([name, child]) => [name, child.const]),
    );
    return properties.flatMap(([name, child]) =>
      listOversizedValues(child, [...path, name]).map((field) => ({
        ...field,
        value: { ...tags, [name]: field.value },
      })),
    );
  }
  return (schema.anyOf ?? schema.oneOf ?? schema.allOf ?? []).flatMap((child) =>
    listOversizedValues(child, path),
  );
}

// Each user's id is their role.
beforeAll(() => Promise.all(ROLES.map((role) => createUser(server, { id: role, role }))));

test('the callables and their roles are those of CALLABLE_ROLES', () => {
  expect(Object.fromEntries(contracts.map(({ name, access }) => [name, access]))).toEqual(CALLABLE_ROLES);
});

test('no two callables share a name', () => {
  expect(new Set(contracts.map(({ name }) => name)).size).toBe(contracts.length);
});

test('every string and array of every request has a size limit', () => {
  expect(
    contracts.flatMap((contract) => listUnboundedPaths(getRequestSchema(contract), contract.name)),
  ).toEqual([]);
});

describe.each(contracts)('$name', (contract) => {
  const allowedRoles = CALLABLE_ROLES[contract.name] ?? [];
  const allowedCaller = allowedRoles === 'public' ? null : { id: allowedRoles[0] };

  if (allowedRoles !== 'public') {
    test('refuses a signed-out request', async () => {
      await expectRefusal(server.invokeCallable(contract, null), 'signed_out');
    });

    test('refuses a removed account', async () => {
      await expectRefusal(server.invokeCallable(contract, { id: 'removed' }), 'forbidden');
    });

    for (const role of ROLES.filter((role) => !allowedRoles.includes(role))) {
      test(`refuses a ${role}`, async () => {
        await expectRefusal(server.invokeCallable(contract, { id: role }), 'forbidden');
      });
    }
  }

  test('refuses a malformed request', async () => {
    await expectRefusal(server.invokeCallable(contract, allowedCaller, ['malformed']), 'invalid_request');
  });

  // The request omits its other fields, so the refusal must name the oversized one.
  for (const { path, value } of listOversizedValues(getRequestSchema(contract))) {
    const fieldPath = z.core.toDotPath(path);

    test(`refuses an oversized ${fieldPath}`, async () => {
      const refusal = await server.invokeCallable(contract, allowedCaller, value).catch((error) => error);

      expect(refusal.reason).toBe('invalid_request');
      expect(refusal.message.split('\n')).toContain(`  → at ${fieldPath}`);
    });
  }
});
