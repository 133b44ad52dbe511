import { useQueryClient } from '@tanstack/react-query';
import { onAuthStateChanged, signOut, type Auth } from 'firebase/auth';
import { onSnapshot, type DocumentSnapshot } from 'firebase/firestore';
import { useEffect, useState } from 'react';

import type { User } from '../../domain/accounts/user';
import { REFUSAL_MESSAGES } from '../../domain/core/refusals';
import { useGateways } from '../../lib/gateways/context';
import type { FirebaseConnection } from '../../lib/gateways/types';
import { subscribeWithBackoff } from '../../lib/live-subscription';
import { getDocumentReference } from '../../lib/queries/collections';
import { clearUserCache, persistUserCache } from '../../lib/query-cache';
import { clearMessageStore } from '../../stores/message-store';
import { useSessionStore } from '../../stores/session-store';
import { showToast } from '../../stores/toast-store';

export function useOptionalUser(): User | null {
  return useSessionStore((state) => state.user);
}

/** Returns the signed-in user. Only routes behind a sign-in guard can call it. */
export function useUser(): User {
  const user = useOptionalUser();
  if (!user) throw new Error('useUser was called while signed out');
  return user;
}

/** A user who leaves setup removes their own account, and needs no explanation. */
function endRemovedSession(auth: Auth): void {
  if (useSessionStore.getState().user?.hasCompletedSetup)
    showToast(REFUSAL_MESSAGES.account_disabled, 'danger');
  void signOut(auth);
}

/** Copies `users/{uid}` into the session store, and signs out if the account is removed. */
function subscribeToAccount({ auth, db }: FirebaseConnection, uid: string): () => void {
  return subscribeWithBackoff<DocumentSnapshot<User>>(
    (observer) =>
      onSnapshot(getDocumentReference(db, 'users', uid), { includeMetadataChanges: true }, observer),
    {
      next(snapshot) {
        if (snapshot.exists()) useSessionStore.setState({ user: snapshot.data() });
        else endRemovedSession(auth);
      },
      // The stored session stays valid while the listener resubscribes.
      error: () => undefined,
    },
  );
}

function subscribeToSession(firebase: FirebaseConnection): () => void {
  let unsubscribeAccount: (() => void) | undefined;
  const unsubscribeAuth = onAuthStateChanged(firebase.auth, (authUser) => {
    unsubscribeAccount?.();
    if (authUser?.uid !== useSessionStore.getState().user?.id) useSessionStore.setState({ user: null });
    unsubscribeAccount = authUser ? subscribeToAccount(firebase, authUser.uid) : undefined;
  });
  return () => {
    unsubscribeAuth();
    unsubscribeAccount?.();
  };
}

/** Persists the signed-in user's query cache, and clears it and their drafts when the session ends. */
function useUserCache(): void {
  const queryClient = useQueryClient();
  const userId = useOptionalUser()?.id;
  useEffect(() => {
    if (!userId) return;
    const isSignedIn = () => useSessionStore.getState().user?.id === userId;
    const stopPersisting = persistUserCache(queryClient, userId, isSignedIn);
    return () => {
      stopPersisting();
      if (isSignedIn()) return;
      clearMessageStore();
      void clearUserCache(queryClient, userId);
    };
  }, [queryClient, userId]);
}

/** Restores the stored session, without waiting for the network, and keeps it current. Returns true once restored. */
export function useSessionSync(): boolean {
  const gateways = useGateways();
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    void Promise.resolve(useSessionStore.persist.rehydrate()).then(() => setIsRestored(true));
  }, []);
  useEffect(() => (isRestored ? subscribeToSession(gateways) : undefined), [gateways, isRestored]);
  useUserCache();
  return isRestored;
}
