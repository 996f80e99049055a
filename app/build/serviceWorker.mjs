import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { generateSW } from 'workbox-build';

const pictures = {
  urlPattern: /\/api\/media\//,
  handler: 'CacheFirst',
  options: {
    cacheName: 'pictures',
    expiration: { maxEntries: 900, purgeOnQuotaError: true },
    plugins: [
      {
        // Chat photos are private, and must not outlive a sign-out.
        cacheWillUpdate: async ({ response }) =>
          response.ok && !response.headers.get('Cache-Control')?.includes('private') ? response : null,
      },
    ],
  },
};

/** A page that stayed open across a release asks for files that the server no longer has. */
const earlierReleases = {
  urlPattern: /\/(_expo|assets)\//,
  handler: async ({ request }) => (await caches.match(request, { ignoreVary: true })) ?? fetch(request),
};

/**
 * Each release has a cache of its own, named after its page, which names every other file by content.
 * @param {string} folder
 */
export async function writeServiceWorker(folder) {
  await generateSW({
    swDest: path.join(folder, 'sw.js'),
    cacheId: hash('sha1', await readFile(path.join(folder, 'index.html'))),
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico,wav,mp3}'],
    // Metro files fonts under assets/node_modules, which Workbox skips by default.
    globIgnores: [],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}/,
    maximumFileSizeToCacheInBytes: 8_000_000,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api|socket\.io|sandbox|docs|\.well-known)(\/|$)/],
    runtimeCaching: [pictures, earlierReleases],
  });
}
