import { MINUTE } from '@burger/domain';
import { photoForm } from '../device/photoForm';
import type { PickedPhoto } from '../device/photos';
import { api } from './client';

/** Answers with the stored photo's key. `onProgress` gets a fraction from 0 to 1. */
export async function uploadPhoto(photo: PickedPhoto, onProgress: (sent: number) => void): Promise<string> {
  const { key } = await api.post<{ key: string }>('/media', await photoForm(photo.uri), {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: 2 * MINUTE,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return key;
}
