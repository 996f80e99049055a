import { hash } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { splitScript } from './splitScript.js';

const SCRIPT_TAG = /<script src="([^"]+)" defer><\/script>/g;

/** These arrive beside the scripts, instead of being asked for once those have run. */
const preloads = ['menu', 'branch'].map(
  (name) => `<link rel="preload" href="/api/${name}" as="fetch" crossorigin/>`,
);

/**
 * Rewrites the exported page and its scripts so that downloading and running overlap.
 * @param {string} folder
 */
export async function arrangeFirstLoad(folder) {
  const pageFile = path.join(folder, 'index.html');
  const page = await readFile(pageFile, 'utf8');
  const urls = [...page.matchAll(SCRIPT_TAG)].map(([, url]) => url);
  const scripts = await Promise.all(urls.map((url) => readFile(path.join(folder, url), 'utf8')));
  await Promise.all(urls.map((url) => rm(path.join(folder, url))));

  const tags = [...preloads];
  for (const [index, part] of splitScript(scripts.join('\n')).entries()) {
    const url = `${path.posix.dirname(urls[0])}/start${index}-${hash('md5', part)}.js`;
    await writeFile(path.join(folder, url), part);
    tags.push(`<script src="${url}" defer></script>`);
  }
  await writeFile(pageFile, page.replace(SCRIPT_TAG, '').replace('</head>', `${tags.join('')}</head>`));
}
