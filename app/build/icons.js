// The icon font holds 7,000 icons in 1.3 MB. The web build keeps those whose names appear as strings in the source.
const fs = require('node:fs/promises');
const path = require('node:path');

const appDir = path.dirname(require.resolve('../package.json'));
const subsetDir = path.join(appDir, 'build', 'dist');
const packageDir = (name) => path.dirname(require.resolve(`${name}/package.json`));

const FONT = 'MaterialCommunityIcons.ttf';
const GLYPHS = 'MaterialCommunityIcons.json';

async function quotedWords(dir) {
  const files = (await fs.readdir(dir, { recursive: true })).filter((file) => /\.tsx?$/.test(file));
  const sources = await Promise.all(files.map((file) => fs.readFile(path.join(dir, file), 'utf8')));
  return sources.flatMap((source) => source.match(/(?<=['"`])[a-z0-9-]+(?=['"`])/g) ?? []);
}

async function writeIconSubset() {
  const subsetFont = require('subset-font');
  const vendor = path.join(packageDir('@expo/vector-icons'), 'build', 'vendor', 'react-native-vector-icons');
  const roots = [appDir, packageDir('react-native-paper'), packageDir('react-native-paper-dates')];
  const words = new Set((await Promise.all(roots.map((root) => quotedWords(path.join(root, 'src'))))).flat());
  const glyphs = Object.entries(require(path.join(vendor, 'glyphmaps', GLYPHS))).filter(([name]) =>
    words.has(name),
  );

  const characters = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint));
  const font = await subsetFont(await fs.readFile(path.join(vendor, 'Fonts', FONT)), characters);
  await fs.mkdir(subsetDir, { recursive: true });
  await fs.writeFile(path.join(subsetDir, FONT), font);
  await fs.writeFile(path.join(subsetDir, GLYPHS), JSON.stringify(Object.fromEntries(glyphs)));
}

function iconSubsetFor(request) {
  const file = path.basename(request);
  return file === FONT || file === GLYPHS ? path.join(subsetDir, file) : undefined;
}

module.exports = { writeIconSubset, iconSubsetFor };
