import {
  applyToBookingContract,
  cancelBookingContract,
  contestNoShowContract,
  declineApplicantContract,
  endBookingContract,
  findCoverContract,
  hireApplicantContract,
  releaseChefContract,
  reportNoShowContract,
  withdrawApplicationContract,
  withdrawFromHireContract,
  withdrawFromShiftContract,
} from '../../../domain/hiring/contracts';
import { createChef, createClient } from '../../factories/accounts';
import {
  createApplicant,
  createPostedBooking,
  expectRefusal,
  hireApplication,
  readHiringState,
  reportNoShow,
  startFirstShift,
  THREE_DAY_TERMS,
} from '../../factories/hiring';
import { memoizeSetup } from '../../support/memoize-setup';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

/** Each callable, with the party that calls it and the state in which it succeeds. */
const REQUEST_CASES = [
  { contract: withdrawApplicationContract, callerRole: 'chef', stage: 'applied' },
  { contract: withdrawFromHireContract, callerRole: 'chef', stage: 'hired' },
  { contract: hireApplicantContract, callerRole: 'client', stage: 'applied' },
  { contract: declineApplicantContract, callerRole: 'client', stage: 'applied' },
  { contract: releaseChefContract, callerRole: 'client', stage: 'hired' },
  { contract: cancelBookingContract, callerRole: 'client', stage: 'hired' },
  { contract: endBookingContract, callerRole: 'client', stage: 'started' },
  { contract: withdrawFromShiftContract, callerRole: 'chef', stage: 'hired' },
  { contract: reportNoShowContract, callerRole: 'client', stage: 'late' },
  { contract: contestNoShowContract, callerRole: 'chef', stage: 'no_show' },
  { contract: findCoverContract, callerRole: 'client', stage: 'no_show' },
];
const APPLY_CASE = { contract: applyToBookingContract, callerRole: 'chef', stage: 'applied' };

const createApplicationAtStage = memoizeSetup(async (server, stage) => {
  const { client, booking } = await createPostedBooking(server, { ...THREE_DAY_TERMS, chefsNeeded: 2 });
  const { chef, applicationId } = await createApplicant(server, booking);
  if (stage !== 'applied') await hireApplication(server, booking, applicationId);
  if (stage === 'started') await startFirstShift(server, booking, chef);
  const shiftId = `${applicationId}_2027-01-12`;
  if (stage === 'late') server.now = Date.parse('2027-01-12T09:15Z');
  if (stage === 'no_show') await reportNoShow(server, await server.getDocument('shifts', shiftId));
  return { chef, client, data: { bookingId: booking.id, applicationId, shiftId, reason: 'Unwell' } };
});

async function prepareRequest({ callerRole, stage }) {
  const { chef, client, data } = await createApplicationAtStage(server, stage);
  return { owner: callerRole === 'chef' ? chef : client, data };
}

test.each([APPLY_CASE, ...REQUEST_CASES])('repeating $contract.name changes nothing', async (requestCase) => {
  const { owner, data } = await prepareRequest(requestCase);
  await server.invokeCallable(requestCase.contract, owner, data);
  const stateBefore = await readHiringState(server);
  server.now += 1000;

  await server.invokeCallable(requestCase.contract, owner, data);

  expect(await readHiringState(server)).toEqual(stateBefore);
});

test.each(REQUEST_CASES)('$contract.name refuses another $callerRole', async (requestCase) => {
  const { data } = await prepareRequest(requestCase);
  const otherUser = await (requestCase.callerRole === 'chef' ? createChef(server) : createClient(server));

  await expectRefusal(server.invokeCallable(requestCase.contract, otherUser, data), 'not_found');
});

test.each([
  { contract: withdrawFromHireContract, callerRole: 'chef', stage: 'hired', refusal: 'hire_already_ended' },
  { contract: releaseChefContract, callerRole: 'client', stage: 'hired', refusal: 'hire_already_ended' },
  {
    contract: withdrawFromShiftContract,
    callerRole: 'chef',
    stage: 'hired',
    refusal: 'shift_already_cancelled',
  },
  {
    contract: contestNoShowContract,
    callerRole: 'chef',
    stage: 'no_show',
    refusal: 'no_show_already_contested',
  },
])('$contract.name refuses a repeat with another reason', async (requestCase) => {
  const { owner, data } = await prepareRequest(requestCase);
  await server.invokeCallable(requestCase.contract, owner, data);

  await expectRefusal(
    server.invokeCallable(requestCase.contract, owner, { ...data, reason: 'Away' }),
    requestCase.refusal,
  );
});
