import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { root, run, step } from './run.js';

export const serverProgram = path.join(root, 'dist/server/js/cli.js');

const notSource = /^(\..*|node_modules|dist|ios|android|testing)$|\.(test\.tsx?|tsbuildinfo)$/;

/**
 * @param {string} place
 * @returns {string[]}
 */
function filesIn(place) {
  if (!statSync(place).isDirectory()) return [place];
  const names = readdirSync(place).filter((name) => !notSource.test(name));
  return names.sort().flatMap((name) => filesIn(path.join(place, name)));
}

/** @param {string[]} sources */
function fingerprintOf(sources) {
  const hash = createHash('sha256');
  for (const file of sources.flatMap((source) => filesIn(path.join(root, source)))) {
    hash.update(path.relative(root, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/**
 * The stamp is written last and lies inside the output, so a build that was cut short or deleted is made again.
 * @param {{ title: string, output: string, sources: string[], build: (folder: string) => Promise<unknown> }} target
 */
async function buildIfStale({ title, output, sources, build }) {
  const folder = path.join(root, output);
  const stamp = path.join(folder, '.built-from');
  const fingerprint = fingerprintOf([...sources, 'packages', 'package-lock.json', 'scripts/lib/build.js']);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;

  rmSync(folder, { recursive: true, force: true });
  await step(title, () => build(folder));
  writeFileSync(stamp, fingerprint);
}

/** @param {string} outdir */
async function bundleServer(outdir) {
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(readFileSync(path.join(root, 'package.json'), 'utf8'));
  await build({
    absWorkingDir: root,
    entryPoints: ['server/src/cli.ts', 'server/src/media/render-process.js'],
    entryNames: '[name]',
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // The root's dependencies are those that read files of their own, and so can't be bundled.
    external: Object.keys(dependencies),
    banner: { js: "const require = (await import('node:module')).createRequire(import.meta.url);" },
  });
}

/** @returns {Promise<void>} */
export const ensureServerBuilt = () =>
  buildIfStale({
    title: 'Building the server',
    output: 'dist/server/js',
    sources: ['server/src'],
    build: bundleServer,
  });

/** @returns {Promise<void>} */
export const ensureWebBuilt = () =>
  buildIfStale({
    title: 'Building the web app',
    output: 'dist/web',
    sources: ['app'],
    // The web app talks to the server that serves it, whatever address phone builds are given.
    build: () => run([process.execPath, 'app/build/web.mjs'], { env: { EXPO_PUBLIC_SERVER_URL: '' } }),
  });
