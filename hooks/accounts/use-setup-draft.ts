import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSessionStore } from '../../stores/session-store';
import { useUser } from '../auth/use-session';

/** Change the version when a draft's shape changes. */
const getStorageKey = (userId: string) => `hotpass.setupDraft.v1.${userId}`;

/** Returns the stored answers: undefined while they load, and null if there are none or they are unreadable. */
export function useStoredSetupDraft<Draft>(): Draft | null | undefined {
  const storageKey = getStorageKey(useUser().id);
  const { data, isError } = useQuery({
    queryKey: [storageKey],
    queryFn: async () => JSON.parse((await AsyncStorage.getItem(storageKey)) ?? 'null') as Draft | null,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });
  return isError ? null : data;
}

/** Stores `draft` whenever it changes, and removes it once setup is complete or the user has signed out. */
export function useSetupDraftSync(draft: object): void {
  const userId = useUser().id;
  const draftJson = JSON.stringify(draft);
  const { mutate: storeDraft } = useMutation({
    mutationFn: (json: string | null) =>
      json === null
        ? AsyncStorage.removeItem(getStorageKey(userId))
        : AsyncStorage.setItem(getStorageKey(userId), json),
  });

  useEffect(() => storeDraft(draftJson), [storeDraft, draftJson]);
  useEffect(
    () => () => {
      const { user } = useSessionStore.getState();
      if (user?.id !== userId || user.hasCompletedSetup) storeDraft(null);
    },
    [storeDraft, userId],
  );
}
