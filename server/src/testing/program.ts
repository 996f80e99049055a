import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { serverProgram } from '../../../scripts/lib/build.js';

/** Runs the built `burger-ordering`, or an installed one, with these settings and no others. */
export function runProgram(args: string[], env: Record<string, string>, program = serverProgram) {
  const child = spawn(process.execPath, [program, ...args], { env: { PORT: '0', ...env } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));

  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return ended;
  }

  /** The address that a server prints once it is ready. */
  const listening = () =>
    new Promise<string>((resolve, reject) => {
      child.stdout.on('data', function look() {
        const address = /(?:running|listening) at (http:\/\/[\d.:]+)[\s"]/.exec(output)?.[1];
        if (!address) return;
        child.stdout.off('data', look);
        resolve(address);
      });
      void ended.then(() => reject(new Error(`The server ended:\n${output}`)));
    });

  return { pid: child.pid!, ended, stop, listening, output: () => output };
}
