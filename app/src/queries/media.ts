import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { uploadPhoto } from '../api/media';
import type { PickedPhoto } from '../device/photos';
import type { Mutation } from './client';

export type PhotoUpload = Mutation<PickedPhoto, string> & { progress: number };

const mutationKey = ['photoUpload'];

export const useIsUploadingPhoto = (): boolean => useIsMutating({ mutationKey }) > 0;

/** Answers with the photo's key. After a failure `variables` still holds the photo, for another try. */
export function useUploadPhoto(): PhotoUpload {
  const [progress, setProgress] = useState(0);
  const upload = useMutation({
    mutationKey,
    mutationFn: (photo: PickedPhoto) => uploadPhoto(photo, setProgress),
    onMutate: () => setProgress(0),
  });
  return { ...upload, progress };
}
