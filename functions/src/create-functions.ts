import { getApp } from 'firebase-admin/app';
import { onCall } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type { Expression } from 'firebase-functions/params';
import { onSchedule } from 'firebase-functions/scheduler';

import { requestCodeContract, verifyCodeContract } from '../../domain/auth/contracts';
import type { CallableContract } from '../../domain/core/contract';
import { applyToBookingContract } from '../../domain/hiring/contracts';
import { recordClockEventContract } from '../../domain/shifts/contracts';
import { createServerContext } from './core/context';
import { RefusalError } from './core/refusal';
import { callables, scheduledJobs, triggers } from './features';
import type { ServerGateways } from './gateways/types';

const DEFAULT_TIMEOUT_SECONDS = 60;
const SCHEDULED_JOB_OPTIONS = { schedule: 'every 5 minutes', timeoutSeconds: 280, maxInstances: 1 };
/** The callables that are most sensitive to cold-start latency. */
const WARM_CONTRACTS: CallableContract[] = [
  requestCodeContract,
  verifyCodeContract,
  applyToBookingContract,
  recordClockEventContract,
];

/** Returns every Cloud Function by name. The entry point calls `initializeApp` and `setGlobalOptions` first. */
export function createFunctions(
  gateways: ServerGateways,
  { warmInstanceCount = 0 }: { warmInstanceCount?: number | Expression<number> } = {},
): Record<string, unknown> {
  const getContext = () => createServerContext(getApp(), gateways);
  const functions: Record<string, unknown> = {};
  for (const { contract, execute } of callables) {
    const timeoutSeconds = contract.timeoutSeconds ?? DEFAULT_TIMEOUT_SECONDS;
    const minInstances = WARM_CONTRACTS.includes(contract) ? warmInstanceCount : 0;
    functions[contract.name] = onCall(
      { timeoutSeconds, minInstances },
      async ({ data, auth, rawRequest }) => {
        // Google's front end appends the peer's address to X-Forwarded-For; the caller controls earlier entries.
        const ipAddress = rawRequest.ips.at(-1) ?? rawRequest.ip;
        try {
          return await execute(data, auth?.uid ?? null, getContext(), ipAddress);
        } catch (error) {
          if (error instanceof RefusalError) logger.info(`Refused with ${error.reason}: ${error.message}`);
          throw error;
        }
      },
    );
  }
  for (const { name, createFunction } of triggers) {
    functions[name] = createFunction(getContext);
  }
  for (const { name, handler } of scheduledJobs) {
    functions[name] = onSchedule(SCHEDULED_JOB_OPTIONS, () => handler(getContext()));
  }
  return functions;
}
