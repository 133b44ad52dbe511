import { WriteBatch } from 'firebase-admin/firestore';
import { doc, getDocFromServer } from 'firebase/firestore';

/** Resolves once the emulator has each listener that `appDb` has added or removed: a read follows them on one stream. */
export function flushListenerChanges(appDb) {
  return getDocFromServer(doc(appDb, 'denied/document')).catch(() => undefined);
}

/**
 * Makes each write through `serverDb` wait for the listeners of `getAppDb()`, which is undefined while no app runs.
 * The emulator never sends a listener a write that it committed while adding that listener.
 */
export function flushListenersBeforeWrites(serverDb, getAppDb) {
  const writeMethods = [
    [WriteBatch.prototype, 'commit'],
    [serverDb, 'runTransaction'],
  ];
  for (const [target, methodName] of writeMethods) {
    const write = target[methodName];
    target[methodName] = async function (...writeArguments) {
      const appDb = getAppDb();
      if (appDb) await flushListenerChanges(appDb);
      return write.apply(this, writeArguments);
    };
  }
}
