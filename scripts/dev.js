// The demo server restarts when its code changes, and Expo's own server refreshes the app.
import path from 'node:path';
import { ensureInstalled } from './lib/install.js';
import { expoSettings, quit, root, succeeds } from './lib/run.js';

await ensureInstalled().catch(quit);

const { PORT = '3000', APP_PORT = '8081', EXPO_PUBLIC_SERVER_URL = `http://127.0.0.1:${PORT}` } = process.env;
// Headless, Expo downloads no debugger. It also has no QR code or keys, which someone at a terminal wants.
const { EXPO_UNSTABLE_HEADLESS = process.stdout.isTTY ? '0' : '1' } = process.env;
const stop = new AbortController();
process.on('SIGTERM', () => stop.abort());

await Promise.race([
  succeeds(
    [
      process.execPath,
      'node_modules/tsx/dist/cli.mjs',
      'watch',
      '--clear-screen=false',
      'server/src/cli.ts',
      'demo',
    ],
    {
      env: { PORT, APP_URL: `http://localhost:${APP_PORT}` },
      stdio: ['ignore', 'inherit', 'inherit'],
      signal: stop.signal,
    },
  ),
  succeeds(
    [process.execPath, '../node_modules/expo/bin/cli', 'start', '--port', APP_PORT, ...process.argv.slice(2)],
    {
      cwd: path.join(root, 'app'),
      env: { ...expoSettings, EXPO_PUBLIC_SERVER_URL, EXPO_UNSTABLE_HEADLESS },
      signal: stop.signal,
    },
  ),
]);
stop.abort();
