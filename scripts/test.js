// Runs every stage, or those named: npm test -- lint server. --ci adds its own stages and fails on a skip.
import { parseArgs } from 'node:util';
import { ensureInstalled } from './lib/install.js';
import { quit } from './lib/run.js';

const { values, positionals } = parseArgs({ options: { ci: { type: 'boolean' } }, allowPositionals: true });
// Exit handlers, which stop the throw-away database, don't run after a signal by themselves.
process.on('SIGINT', () => process.exit(130)).on('SIGTERM', () => process.exit(143));

await ensureInstalled().catch(quit);
const { stages, ciStages } = await import('./lib/stages.js');
const known = { ...stages, ...ciStages };
const names = positionals.length > 0 ? positionals : Object.keys(values.ci ? known : stages);
const chosen = names.map((name) => ({
  name,
  stage:
    known[name] ??
    quit(new Error(`There is no stage "${name}". Choose from: ${Object.keys(known).join(', ')}.`)),
}));

const total = { passed: 0, failed: 0 };
const summary = [];
for (const { name, stage } of chosen) {
  console.log(`\n── ${name} ──`);
  const started = Date.now();
  const tally = await stage().catch((error) => ({ passed: 0, failed: 1, skipped: 0, note: error.message }));
  const failed = tally.failed + (values.ci ? tally.skipped : 0);
  total.passed += tally.passed;
  total.failed += failed;

  const verdict = failed > 0 ? 'FAIL' : tally.passed > 0 ? 'ok' : 'skip';
  const counts = `${tally.passed}/${tally.passed + tally.failed + tally.skipped}`;
  const seconds = `${Math.round((Date.now() - started) / 1000)} s`;
  summary.push(
    `${verdict.padEnd(5)}${name.padEnd(9)}${counts.padStart(9)}${seconds.padStart(7)}  ${tally.note ?? ''}`,
  );
}

console.log(`\n${summary.join('\n')}\n\n${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed > 0 ? 1 : 0;
