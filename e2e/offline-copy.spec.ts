import { once } from 'node:events';
import { cpSync, existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, request as forward } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { writeServiceWorker } from '../app/build/serviceWorker.mjs';
import { webFolder } from '../server/src/platform/paths';
import { expect, test } from './testing';

/** This build with its scripts under other names, as an earlier release would have them. */
async function earlierRelease(folder: string) {
  cpSync(webFolder, folder, { recursive: true, filter: (file) => !/(\.br|\.gz|sw\.js)$/.test(file) });
  const renamed = (text: string) => text.replace(/-(?=[0-9a-f]{32}\.js)/g, '-earlier-');
  for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
    if (!/\.(js|html)$/.test(name)) continue;
    const text = readFileSync(path.join(folder, name), 'utf8');
    rmSync(path.join(folder, name));
    writeFileSync(path.join(folder, renamed(name)), renamed(text));
  }
  await writeServiceWorker(folder);
  return folder;
}

/** Serves one release at a time before the API. It allows no HTTP caching, so only the offline copy can help. */
async function startHost(apiUrl: string, folder: string) {
  const types = { '.html': 'text/html', '.js': 'text/javascript' };
  const server = createServer((request, response) => {
    const { url = '/', method, headers } = request;
    if (url.startsWith('/api/')) {
      const call = forward(apiUrl + url, { method, headers }, (answer) => {
        answer.pipe(
          response.writeHead(answer.statusCode!, { ...answer.headers, 'cache-control': 'no-store' }),
        );
      });
      return request.pipe(call.on('error', () => response.destroy()));
    }
    const file = path.join(folder, new URL(url, apiUrl).pathname.replace(/\/$/, '/index.html'));
    if (!existsSync(file)) return response.writeHead(404).end();
    const type = types[path.extname(file)] ?? 'application/octet-stream';
    response.writeHead(200, { 'content-type': type, 'cache-control': 'no-store' }).end(readFileSync(file));
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://127.0.0.1:${port}`,
    deploy: (release: string) => (folder = release),
    stop: () => server.close().closeAllConnections(),
  };
}

const filesFetchedBy = (page: Page) =>
  page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .map(({ name }) => name)
      .join(),
  );

test('a new release replaces the offline copy, spares an open page, and opens offline with its pictures', async ({
  openAs,
  demo,
}, testInfo) => {
  const { categories, items, offers } = (await demo.anonymous.get('/menu')).body;
  const host = await startHost(demo.url, await earlierRelease(testInfo.outputPath('earlier')));
  const page = await openAs('visitor', { baseURL: host.url, path: '/?as=customer' });
  await expect
    .poll(() => page.evaluate(async () => (await (await caches.open('pictures')).keys()).length))
    .toBe([...items, ...offers].filter(({ photoKey }) => photoKey).length);

  // A new tab is signed out, and so has fetched none of the later screens.
  const leftOpen = await page.context().newPage();
  await leftOpen.goto('/');
  await expect(leftOpen.getByRole('button', { name: /Controls/ })).toBeVisible();
  expect(await filesFetchedBy(leftOpen)).not.toContain('deferredParts');

  const earlierWorker = await leftOpen.evaluateHandle(() => navigator.serviceWorker.controller);
  host.deploy(webFolder);
  await page.reload();
  // The visit ends here, since a request made while the workers swap delays the swap by five minutes.
  await page.goto('about:blank');
  await expect
    .poll(() => earlierWorker.evaluate((earlier) => navigator.serviceWorker.controller !== earlier))
    .toBe(true);
  await page.goto('/');
  expect(await filesFetchedBy(page)).toMatch(/runtime-[0-9a-f]{32}/);

  await leftOpen.getByRole('button', { name: /Controls/ }).click();
  await expect(leftOpen.getByRole('dialog')).toBeVisible();
  expect(await filesFetchedBy(leftOpen)).toContain('deferredParts-earlier');

  host.stop();
  await page.context().setOffline(true);
  await page.reload();
  const last = items.findLast(({ photoKey }) => photoKey);
  await page.getByRole('radio', { name: categories.find(({ id }) => id === last.categoryId).nameEn }).click();
  const picture = page.locator(`img[src*="${last.photoKey}"]`);
  await expect
    .poll(() => picture.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
});
