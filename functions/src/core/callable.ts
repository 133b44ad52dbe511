import * as z from 'zod';

import type { Role, User } from '../../../domain/accounts/user';
import type { CallableContract } from '../../../domain/core/contract';
import type { CallerContext, PublicContext, ServerContext } from './context';
import { getCollection } from './firestore';
import { consumeRateLimit } from './rate-limit';
import { RefusalError } from './refusal';

export interface Callable {
  contract: CallableContract;
  /** `uid` is null for a signed-out request. */
  execute: (
    data: unknown,
    uid: string | null,
    context: ServerContext,
    ipAddress?: string,
  ) => Promise<unknown>;
}

function parseRequest<Schema extends z.ZodType>(schema: Schema, data: unknown): z.output<Schema> {
  const result = schema.safeParse(data);
  if (!result.success) throw new RefusalError('invalid_request', z.prettifyError(result.error));
  return result.data;
}

/** Reads the role from `users/{uid}`, because an ID token stays valid for an hour after removal. */
async function authorizeCaller(
  uid: string | null,
  roles: readonly Role[],
  { db }: ServerContext,
): Promise<User> {
  if (uid === null) throw new RefusalError('signed_out', 'The request has no ID token');
  const caller = (await getCollection(db, 'users').doc(uid).get()).data();
  if (!caller || !roles.includes(caller.role)) {
    throw new RefusalError(
      'forbidden',
      `User ${uid} has role ${caller?.role}; expected ${roles.join(' or ')}`,
    );
  }
  if (caller.deletionStartedAt) {
    throw new RefusalError('account_disabled', `The deletion of user ${uid} has started`);
  }
  return caller;
}

/** Wraps `handler` with authentication, the role check, request parsing and the rate limit. */
export function bindCallable<Schema extends z.ZodType, Response>(
  contract: CallableContract<Schema, Response>,
  handler: (request: z.output<Schema>, context: CallerContext) => Promise<Response>,
): Callable {
  const { name, access, schema } = contract;
  if (access === 'public') throw new TypeError(`Callable ${name} is public: use bindPublicCallable`);
  return {
    contract,
    async execute(data, uid, context) {
      const caller = await authorizeCaller(uid, access, context);
      const request = parseRequest(schema, data);
      await consumeRateLimit(context, contract, caller.id);
      return handler(request, { ...context, caller });
    },
  };
}

/** Wraps `handler` with request parsing only. */
export function bindPublicCallable<Schema extends z.ZodType, Response>(
  contract: CallableContract<Schema, Response>,
  handler: (request: z.output<Schema>, context: PublicContext) => Promise<Response>,
): Callable {
  return {
    contract,
    execute: async (data, _uid, context, ipAddress = 'unknown') =>
      handler(parseRequest(contract.schema, data), { ...context, ipAddress }),
  };
}
