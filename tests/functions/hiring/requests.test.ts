import {
  applyToBookingContract,
  cancelBookingContract,
  declineApplicantContract,
  endBookingContract,
  hireApplicantContract,
  releaseChefContract,
  withdrawApplicationContract,
  withdrawFromHireContract,
} from '../../../domain/hiring/contracts';
import { createChef, createClient } from '../../factories/accounts';
import {
  createApplicant,
  createPostedBooking,
  expectRefusal,
  hireApplication,
  readHiringState,
  startFirstShift,
} from '../../factories/hiring';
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
];
const APPLY_CASE = { contract: applyToBookingContract, callerRole: 'chef', stage: 'applied' };

async function prepareRequest({ callerRole, stage }) {
  const { client, booking } = await createPostedBooking(server, { chefsNeeded: 2 });
  const { chef, applicationId } = await createApplicant(server, booking);
  if (stage !== 'applied') await hireApplication(server, booking, applicationId);
  if (stage === 'started') await startFirstShift(server, booking, chef);
  return {
    owner: callerRole === 'chef' ? chef : client,
    data: { bookingId: booking.id, applicationId, reason: 'Unwell' },
  };
}

test.each([APPLY_CASE, ...REQUEST_CASES])('repeating $contract.name changes nothing', async (requestCase) => {
  const { owner, data } = await prepareRequest(requestCase);
  await server.call(requestCase.contract, owner, data);
  const stateBefore = await readHiringState(server);
  server.now += 1000;

  await server.call(requestCase.contract, owner, data);

  expect(await readHiringState(server)).toEqual(stateBefore);
});

test.each(REQUEST_CASES)('$contract.name refuses another $callerRole', async (requestCase) => {
  const { data } = await prepareRequest(requestCase);
  const otherUser = await (requestCase.callerRole === 'chef' ? createChef(server) : createClient(server));

  await expectRefusal(server.call(requestCase.contract, otherUser, data), 'not_found');
});
