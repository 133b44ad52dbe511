/** `PROPERTY_RUNS=100 PROPERTY_SEED=7 npm test -- marketplace` runs more sequences, or different ones. */
import fc from 'fast-check';

import { DEV_SERVER_SETTINGS } from '../../../dev/server-settings';
import { MINUTE_MS } from '../../../domain/core/durations';
import { RefusalError } from '../../../functions/src/core/refusal';
import { scheduledJobs } from '../../../functions/src/features';
import { confirmPayRunRequest } from '../../factories/pay';
import { DEFAULT_NOW, setUpTestServer } from '../../support/test-server';
import { ACTIONS } from './actions';
import { listViolations } from './invariants';
import {
  createParticipants,
  expectCurrentState,
  readMarketplaceState,
  spyOnWrites,
} from './marketplace-state';

const RUN_COUNT = Number(process.env.PROPERTY_RUNS ?? 4);
const SEED = Number(process.env.PROPERTY_SEED ?? 1);
/** Most commands have no call in their state, and are skipped. */
const MAX_COMMAND_COUNT = 1200;
/** Ends the shrinking of a failed sequence. */
const TIME_LIMIT_MS = (4 + RUN_COUNT) * MINUTE_MS;
const AGENCY_TERMS = { ...DEV_SERVER_SETTINGS.agencyTerms, AGENCY_FEE_PERCENT: '15' };

const hasDispute = (source) => (state) => state.shifts.some(({ disputeSource }) => disputeSource === source);
const hasIssuedAdjustment = (sign) => (state) =>
  state.adjustments.some(({ status, hours }) => status === 'issued' && Math.sign(hours) === sign);

/** The sequences must reach each of these states, or the invariants would hold trivially. */
const DEEP_STATES = {
  'a replacement is hired': ({ bookings }) =>
    bookings.some((booking) => booking.endedHireCount && booking.hiredCount),
  'cover is hired': ({ bookings }) => bookings.some((booking) => booking.isCover && booking.hiredCount),
  'a missed clock-out is disputed': hasDispute('no_clock_out'),
  'a cancelled shift is clocked': hasDispute('cancelled_shift'),
  'a corrected shift is paid': ({ shifts }) =>
    shifts.some(({ status, correction }) => status === 'paid' && correction),
  'an increase is issued': hasIssuedAdjustment(1),
  'a reduction is issued': hasIssuedAdjustment(-1),
};

const server = setUpTestServer();
const takeWrittenPaths = spyOnWrites();
const reachedNames = new Set();

/** Returns `accepted`, or the reason of an expected refusal. */
async function executeCall({ name, callerId, request, sentAt = 0 }) {
  server.now = Math.max(server.now, sentAt);
  const payload = name === 'runPayRun' ? await confirmPayRunRequest(server, request) : request;
  try {
    if (name === 'runScheduledJobs') for (const { handler } of scheduledJobs) await handler(server);
    else await server.invokeCallable({ name }, { id: callerId }, payload);
    return 'accepted';
  } catch (error) {
    if (error instanceof RefusalError) return error.reason;
    throw error;
  }
}

/** A `stateAge` above 0 takes the call from an earlier state, as a user with an outdated screen does. */
function createCommand({ actionName, callIndex, stateAge, ...randomValues }) {
  function selectCall({ states }) {
    const calls = ACTIONS[actionName].listCalls(states.at(-1 - stateAge) ?? states[0], randomValues);
    return calls[callIndex % calls.length];
  }

  async function run(model) {
    const call = selectCall(model);
    const outcome = await executeCall(call);
    model.log.push(`${new Date(server.now).toISOString()} ${JSON.stringify(call)}: ${outcome}`);
    if (outcome === 'accepted') {
      model.acceptedCalls.push(call);
      reachedNames.add(actionName);
    }
    const state = await readMarketplaceState(
      server,
      takeWrittenPaths(),
      model.acceptedCalls,
      model.states.at(-1),
    );
    model.states.push(state);
    for (const [name, isReached] of Object.entries(DEEP_STATES)) if (isReached(state)) reachedNames.add(name);

    const violations = listViolations(state);
    if (violations.length > 0)
      throw new Error([...violations, 'After these calls:', ...model.log].join('\n'));
  }

  return { check: (model) => selectCall(model) !== undefined, run, toString: () => actionName };
}

const commandArbitrary = fc
  .record({
    actionName: fc.mapToConstant(
      ...Object.entries(ACTIONS).map(([name, { weight }]) => ({ num: weight, build: () => name })),
    ),
    stateAge: fc.constantFrom(0, 0, 0, 0, 0, 0, 0, 0, 2, 8),
    callIndex: fc.nat(9999),
    variant: fc.nat(9999),
    id: fc.uuid({ version: 4 }),
  })
  .map(createCommand);

async function createInitialModel() {
  await server.clearProject();
  server.now = DEFAULT_NOW;
  server.gateways.getSettings = () => ({ ...DEV_SERVER_SETTINGS, agencyTerms: AGENCY_TERMS });
  await createParticipants(server);
  const states = [await readMarketplaceState(server, takeWrittenPaths(), [])];
  return { states, acceptedCalls: [], log: [] };
}

async function runSequence(commands) {
  const model = await createInitialModel();
  await fc.asyncModelRun(() => ({ model, real: server }), commands);
  await expectCurrentState(server, model.states.at(-1));
}

test(
  'the invariants hold after each step of random sequences, which reach every action and deep state',
  async () => {
    const commandsArbitrary = fc.commands([fc.noShrink(commandArbitrary)], {
      maxCommands: MAX_COMMAND_COUNT,
      size: 'max',
    });

    await fc.assert(fc.asyncProperty(commandsArbitrary, runSequence), {
      seed: SEED,
      numRuns: RUN_COUNT,
      unbiased: true,
      skipAllAfterTimeLimit: TIME_LIMIT_MS,
      includeErrorInReport: true,
    });

    const expectedNames = [...Object.keys(ACTIONS), ...Object.keys(DEEP_STATES)];
    expect(expectedNames.filter((name) => !reachedNames.has(name))).toEqual([]);
  },
  2 * TIME_LIMIT_MS,
);
