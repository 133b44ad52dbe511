/** Building the history and deleting an account take seconds, so each runs once and tests use the recorded states. */
import { WriteBatch } from 'firebase-admin/firestore';

import { completeDeletionContract } from '../../../domain/accounts/contracts';
import { createFullHistory, RECRUITER, requestDeletionAfterSupportChat } from '../../factories/full-history';
import { readState, writeState } from '../../support/server-state';

let historyState;
const deletionsByUserId = {};

export async function restoreState(server, state) {
  await server.clearProject();
  await writeState(server, state);
}

export function completeDeletion(server, user) {
  return server.invokeCallable(completeDeletionContract, RECRUITER, { userId: user.id });
}

/** Runs the Firestore and Auth writes of `action` one at a time, and returns the state after each. */
async function recordWriteStates(server, action) {
  const writeMethods = [
    [WriteBatch.prototype, 'commit'],
    [server.db, 'runTransaction'],
    [server.auth, 'updateUser'],
    [server.auth, 'deleteUser'],
  ];
  const states = [];
  let lastWrite = Promise.resolve();
  for (const [target, methodName] of writeMethods) {
    const write = target[methodName];
    jest.spyOn(target, methodName).mockImplementation(function (...writeArguments) {
      lastWrite = lastWrite.then(async () => {
        const result = await write.apply(this, writeArguments);
        states.push(await readState(server));
        return result;
      });
      return lastWrite;
    });
  }
  await action().finally(() => jest.restoreAllMocks());
  return states;
}

async function buildHistoryState(server) {
  await createFullHistory(server);
  return readState(server);
}

async function recordDeletion(server, user) {
  historyState ??= await buildHistoryState(server);
  await restoreState(server, historyState);
  await requestDeletionAfterSupportChat(server, user);
  const before = await readState(server);
  const { sentMails } = server.gateways.mail;
  sentMails.length = 0;
  const writeStates = await recordWriteStates(server, () => completeDeletion(server, user));
  return { before, writeStates, after: await readState(server), sentMails: sentMails.splice(0) };
}

/** Returns the states before, during and after the deletion of `user` from the full history, and its mails. */
export async function getRecordedDeletion(server, user) {
  deletionsByUserId[user.id] ??= await recordDeletion(server, user);
  return deletionsByUserId[user.id];
}
