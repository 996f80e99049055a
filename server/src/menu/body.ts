import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { menuSchema } from '@burger/domain/schemas';
import type { CurrentMenu } from './service';

type MenuBody = { etag: string; plain: Buffer; gzipped: Buffer };

const bodies = new WeakMap<CurrentMenu, MenuBody>();

function serialise(menu: CurrentMenu): MenuBody {
  const plain = Buffer.from(JSON.stringify(menuSchema.parse(menu)));
  return { etag: `W/"${hash('sha1', plain, 'base64url')}"`, plain, gzipped: gzipSync(plain) };
}

/** The most requested answer, made once for each state of the menu. */
export function menuBody(menu: CurrentMenu): MenuBody {
  let body = bodies.get(menu);
  if (!body) bodies.set(menu, (body = serialise(menu)));
  return body;
}
