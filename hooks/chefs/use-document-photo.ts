import { useMutation, useQuery } from '@tanstack/react-query';
import { doc, getDocFromServer, type Bytes } from 'firebase/firestore';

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

export function usePickPhoto() {
  const { photos } = useGateways();
  return useMutation({ mutationFn: (source: PhotoSource) => photos.pickPhoto(source) });
}
