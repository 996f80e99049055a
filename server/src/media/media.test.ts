import { DAY, HOUR, limits } from '@burger/domain';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { canvas, upload, uploadPhoto } from '../testing/photos';
import { startTestServer, type TestServer, type TestUser } from '../testing/server';
import { renderUpload } from './pictures';

let server: TestServer;
let staff: TestUser;
beforeAll(async () => {
  server = await startTestServer();
  staff = await server.signIn('staff');
});
afterAll(() => server.close());

async function putOnMenu(photoKey: string) {
  const [item] = (await server.anonymous.get('/menu')).body.items;
  return staff.patch(`/staff/items/${item.id}`, { photoKey });
}

test('a menu photo is upright WebP without metadata, cached for good', async () => {
  const sideways = canvas(1600, 800)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N' } });
  const { key } = (await upload(staff, await sideways.jpeg().toBuffer())).body;
  expect((await server.anonymous.get(`/media/${key}`)).status).toBe(404);
  await putOnMenu(key);

  for (const [size, width, height] of [
    ['list', 200, 400],
    ['detail', 600, 1200],
  ]) {
    const response = await fetch(`${server.url}/api/media/${key}?size=${size}`);
    const picture = await sharp(Buffer.from(await response.arrayBuffer())).metadata();
    expect(response.headers.get('cache-control')).toContain('immutable');
    expect(picture).toMatchObject({ format: 'webp', width, height });
    expect(picture.exif).toBeUndefined();
  }
});

/** A small JPEG whose header claims 20,000 pixels a side. */
async function claimingToBeHuge() {
  const bytes = await canvas(8, 8).jpeg().toBuffer();
  const frame = bytes.indexOf('ffc0', 0, 'hex');
  bytes.writeUInt16BE(20_000, frame + 5);
  bytes.writeUInt16BE(20_000, frame + 7);
  return bytes;
}

test.each([
  ['text', 'photo_invalid', () => Buffer.from('hello')],
  ['an empty file', 'photo_invalid', () => Buffer.alloc(0)],
  [
    'SVG',
    'photo_invalid',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ['a cut-off PNG', 'photo_invalid', async () => (await canvas(99, 99).png().toBuffer()).subarray(0, 70)],
  ['too many bytes', 'photo_too_large', () => Buffer.alloc(limits.photoBytes + 1)],
  ['too many pixels', 'photo_too_large', claimingToBeHuge],
])('%s is refused with %s', async (_name, code, file) => {
  expect((await upload(staff, await file())).body.error.code).toBe(code);
});

test('with little memory free, only a photo that must be decoded whole is refused', async () => {
  const free = vi.spyOn(process, 'availableMemory').mockReturnValue(0);
  onTestFinished(() => free.mockRestore());
  const [progressive, plain] = await Promise.all(
    [true, false].map((progressive) => canvas(3000, 2000).jpeg({ progressive }).toBuffer()),
  );
  expect((await upload(staff, progressive)).body.error.code).toBe('photo_too_heavy');
  expect((await upload(staff, plain)).status).toBe(200);
  free.mockReturnValue(2 ** 30);
  expect((await upload(staff, progressive)).status).toBe(200);
});

test('uploads that wait their turn hold at most 60 MB', async () => {
  const file = Buffer.concat([await canvas(8, 8).jpeg().toBuffer()], limits.photoBytes);
  const outcomes = await Promise.allSettled(Array.from({ length: 5 }, () => renderUpload(file)));
  expect(outcomes.map(({ reason }) => reason?.code ?? 'done')).toEqual([
    ...Array(4).fill('done'),
    'too_many_photos',
  ]);
  expect(await renderUpload(file)).toHaveProperty('detail');
});

test('a request without a file is refused', async () => {
  for (const body of [{}, new FormData()])
    expect((await staff.post('/media', body)).body.error.code).toBe('photo_invalid');
});

test("an upload is its owner's alone, and is dropped if it stays unused", async () => {
  const customer = await server.signIn();
  const [unused, used] = [await uploadPhoto(customer), await uploadPhoto(staff)];
  expect((await customer.get(`/media/${unused}`)).status).toBe(200);
  expect((await staff.get(`/media/${unused}`)).status).toBe(404);
  expect((await putOnMenu(unused)).status).toBe(404);

  await putOnMenu(used);
  await server.advance(DAY + HOUR);
  expect((await customer.get(`/media/${unused}`)).status).toBe(404);
  expect((await customer.get(`/media/${used}`)).status).toBe(200);
});

test("a customer's uploads are capped by the hour", async () => {
  const customer = await server.signIn();
  for (let sent = 0; sent < limits.hourlyPhotos; sent++) await uploadPhoto(customer);
  expect((await upload(customer, await canvas(8, 8).png().toBuffer())).status).toBe(429);
  await server.advance(HOUR);
  expect(await uploadPhoto(customer)).toBeDefined();
});
