import { readFileSync } from 'node:fs';
import path from 'node:path';
import { preprocess } from './mirroredStyles';
import { substituteFor, substitutes } from './substitutes';

const root = path.join(__dirname, '..', '..');

test.each(substitutes)('$importer still makes the import that is replaced', ({ importer, requests }) => {
  const file = path.join(root, importer.startsWith('app/') ? '' : 'node_modules', importer);
  const source = readFileSync(file, 'utf8').replaceAll('"', "'");
  for (const request of requests) {
    expect(source).toContain(`'${request}'`);
    expect(substituteFor(file, request)).toBeDefined();
  }
});

test("left and right become the browser's start and end", () => {
  expect(preprocess({ left: 1, marginRight: 2, borderTopLeftRadius: 3, top: 4, textAlign: 'left' })).toEqual({
    insetInlineStart: 1,
    marginInlineEnd: 2,
    borderStartStartRadius: 3,
    top: 4,
    textAlign: 'start',
  });
  expect(preprocess({ textAlign: 'right' })).toEqual({ textAlign: 'right' });
});
