import { runInNewContext } from 'node:vm';
import { splitScript } from './splitScript';

const runtime = `var ran = [], known = {};
function __d(factory, id, needs) { known[id] = { factory, needs } }
function __r(id) { if (!known[id].done) { known[id].done = true; known[id].factory(known[id].needs) } }
`;
const define = (id: number, needs: number[]) =>
  `__d(function(d){\nd.forEach(__r);ran.push(${id})},${id},[${needs}]);\n`;

test("the entry's first import runs without the rest, and the order stays the same", () => {
  const modules = [define(0, [1, 3]), define(1, [2]), define(2, []), define(3, [2]), define(4, [])];
  const whole = `${runtime}${modules.join('')}__r(4);\n__r(0);`;
  const [early, rest] = splitScript(whole);
  const order = (script: string) => runInNewContext(`${script};ran.join()`);

  expect(order(early)).toBe('4,2,1');
  expect(early).not.toContain('ran.push(3)');
  expect(order(early + rest)).toBe(order(whole));
});
