#!/usr/bin/env node
import './platform/memory';
import { program } from 'commander';
import { version } from '../../package.json';
import { SetupError } from './platform/errors';
import { addStaff, audit, listStaff, removeStaff } from './production/commands';
import { startProduction } from './production/start';

/** Requests under way are finished first. A launcher may pass a signal on, so repeats are ignored. */
function closeOnSignal(running: { close(): Promise<void> }): void {
  let closing: Promise<void> | undefined;
  const close = (): void => void (closing ??= running.close().then(() => process.exit(0)));
  process.on('SIGINT', close).on('SIGTERM', close);
}

function finish(message: string, exitCode = 0): void {
  process.stdout.write(`${message}\n`, () => process.exit(exitCode));
}

program
  .name('burger-ordering')
  .version(version)
  .description('Ordering server for one burger restaurant. Settings come from the environment.');

program
  .command('demo')
  .description('run with a sample menu, a test bank and sign-in codes on screen')
  .action(async () => {
    const { startDemo } = await import('./demo/start');
    closeOnSignal(await startDemo(process.env));
  });

program
  .command('serve')
  .description('run for real customers')
  .action(async () => closeOnSignal(await startProduction(process.env)));

const staff = program.command('staff').description('say who works the staff board');
staff
  .command('list')
  .description('show the numbers that are staff')
  .action(async () => finish(await listStaff(process.env)));
staff
  .command('add <phone...>')
  .description('make a number staff, creating its account if needed')
  .action(async (phone: string[]) => finish(await addStaff(process.env, phone.join(' '))));
staff
  .command('remove <phone...>')
  .description('make a staff number a customer again')
  .action(async (phone: string[]) => finish(await removeStaff(process.env, phone.join(' '))));

program
  .command('audit')
  .description('check that orders, payments, refunds and balances add up')
  .action(async () => {
    const faults = await audit(process.env);
    finish(faults.join('\n') || 'The money adds up.', faults.length > 0 ? 1 : 0);
  });

await program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
