import { once } from 'node:events';
import { limits, photoSizes } from '@burger/domain';
import { idSchema } from '@burger/domain/schemas';
import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/errors';
import { isPublic, type Routes } from '../platform/http';
import { refuseUnreadable } from './pictures';
import { type PhotoAccess, readPhoto, uploadPhoto } from './service';

export type PrivatePhotoGuard = (
  ctx: Context,
  request: FastifyRequest,
  photo: PhotoAccess,
) => Promise<boolean>;

async function uploadedFile(request: FastifyRequest): Promise<Buffer> {
  const part = (await request.file().catch(refuseUnreadable)) ?? refuseUnreadable();
  // The rest of a file that is too large is not waited for.
  const tooLarge = once(part.file, 'limit').then(() => null);
  const bytes = await Promise.race([part.toBuffer(), tooLarge]).catch(() => null);
  if (part.file.truncated) throw new Refusal('photo_too_large');
  return bytes ?? refuseUnreadable();
}

export const mediaRoutes =
  (maySee: PrivatePhotoGuard): Routes =>
  async (api, ctx) => {
    await api.register(multipart, {
      limits: { fileSize: limits.photoBytes, files: 1, parts: 10, fieldSize: 1024 },
    });

    api.post(
      '/media',
      {
        schema: {
          summary: 'Upload a JPEG, PNG or WebP photo as the multipart field "file"',
          response: { 200: z.object({ key: z.string() }) },
        },
      },
      async (request) => ({ key: await uploadPhoto(ctx, request.caller, await uploadedFile(request)) }),
    );

    api.get(
      '/media/:key',
      {
        config: isPublic,
        schema: {
          summary: 'Read a photo as WebP. One that is not on the menu needs a token',
          params: z.object({ key: z.string() }),
          querystring: z.object({ size: z.enum(photoSizes).default('detail') }),
        },
      },
      async (request, reply) => {
        const photo = await readPhoto(
          ctx,
          found(idSchema.safeParse(request.params.key).data),
          request.query.size,
        );
        if (photo.audience === 'public')
          void reply.header('cache-control', 'public, max-age=31536000, immutable');
        else if (await maySee(ctx, request, photo))
          void reply.headers({ 'cache-control': 'private, max-age=86400', vary: 'authorization' });
        else throw new Refusal('not_found');
        return reply.type('image/webp').send(photo.bytes);
      },
    );
  };
