#!/usr/bin/env node
import { program } from 'commander';
import { SetupError } from './platform/errors';

/** Requests under way are finished first. A launcher may pass a signal on, so repeats are ignored. */
function closeOnSignal(running: { close(): Promise<void> }): void {
  let closing: Promise<void> | undefined;
  const close = (): void => void (closing ??= running.close().then(() => process.exit(0)));
  process.on('SIGINT', close).on('SIGTERM', close);
}

program
  .name('burger-ordering')
  .description('Ordering server for one burger restaurant. Settings come from the environment.');

program
  .command('demo')
  .description('run with a sample menu, a test bank and sign-in codes on screen')
  .action(async () => {
    const { startDemo } = await import('./demo/start');
    closeOnSignal(await startDemo(process.env));
  });

await program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
