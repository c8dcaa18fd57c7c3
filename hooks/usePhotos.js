import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useMe } from './useMe';
import { fetchOwnPhotos, sendPhoto } from '@/src/api/photos';
import { toUploadableJpeg } from '@/src/services/photos';

const UPLOAD_KEY = ['photo-upload'];

export function usePhotosUploading() {
  return useIsMutating({ mutationKey: UPLOAD_KEY }) > 0;
}

/** `waiting` lists the photos not yet on the server, as `{ uri, error }`. They go up one at a time, in order. */
export function usePhotoUploads({ onUploaded }) {
  const [waiting, setWaiting] = useState([]);
  const [justSent, setJustSent] = useState({});
  const { profile } = useMe();
  const own = useQuery({ queryKey: ['own-photos'], queryFn: fetchOwnPhotos });

  const discard = (uri) => setWaiting((photos) => photos.filter((photo) => photo.uri !== uri));
  const { mutate } = useMutation({
    mutationKey: UPLOAD_KEY,
    scope: { id: UPLOAD_KEY[0] },
    mutationFn: async (uri) => sendPhoto(await toUploadableJpeg(uri)),
    onSuccess({ photoKey, url }, uri) {
      setJustSent((urls) => ({ ...urls, [photoKey]: url }));
      discard(uri);
      onUploaded(photoKey);
      own.refetch();
    },
    onError: (error, uri) =>
      setWaiting((photos) => photos.map((photo) => (photo.uri === uri ? { uri, error } : photo))),
  });

  function upload(uri) {
    discard(uri);
    setWaiting((photos) => [...photos, { uri }]);
    mutate(uri);
  }
  const urlOf = (key) =>
    justSent[key] ??
    own.data?.photos.find((photo) => photo.photoKey === key)?.url ??
    profile?.photoUrls[profile.photoKeys.indexOf(key)];

  return { waiting, upload, discard, urlOf };
}
