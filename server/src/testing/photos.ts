import sharp from 'sharp';
import type { Client } from './client';

export const canvas = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'orange' } });

export function upload(client: Client, bytes: Buffer) {
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), 'photo.jpg');
  return client.post('/media', form);
}

export const uploadPhoto = async (client: Client): Promise<string> =>
  (await upload(client, await canvas(8, 8).png().toBuffer())).body.key;
