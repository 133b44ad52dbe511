import { useMutation, useQuery } from '@tanstack/react-query';
import { doc, getDocFromServer, type Bytes } from 'firebase/firestore';
import { useEffect } from 'react';

import { getDocumentPhotoPath, type DocumentFile } from '../../domain/chefs/chef-document';
import { useGateways } from '../../lib/gateways/context';
import type { PhotoSource } from '../../lib/gateways/types';

/** Returns a stored photo in base64. It is never persisted, and leaves the cache when no screen shows it. */
export function useDocumentPhoto(documentId: string) {
  const { db } = useGateways();
  return useQuery({
    queryKey: ['documentPhoto', documentId],
    async queryFn() {
      // The rules deny a missing photo, so a resolved snapshot has data.
      const snapshot = await getDocFromServer(doc(db, getDocumentPhotoPath(documentId)));
      return (snapshot.data() as DocumentFile<Bytes>).jpegBytes.toBase64();
    },
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Calls `onPicked` with each picked photo, and on mount with one that was taken before Android closed the app. */
export function usePickPhoto(onPicked: (jpegBase64: string) => void) {
  const { photos } = useGateways();
  const mutation = useMutation({
    mutationFn: (source: PhotoSource | 'pending') =>
      source === 'pending' ? photos.recoverPhoto() : photos.pickPhoto(source),
    onSuccess(result) {
      if (result.status === 'picked') onPicked(result.jpegBase64);
    },
  });
  const { mutate } = mutation;
  useEffect(() => mutate('pending'), [mutate]);
  return mutation;
}
