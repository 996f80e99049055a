import { listAccounts } from '../accounts/service';
import type { Environment } from '../platform/settings';
import { createServer, type Server } from '../server';
import { openProduction } from './context';
import { readProductionSettings } from './settings';

export async function startProduction(env: Environment): Promise<Server> {
  const settings = readProductionSettings(env);
  const ctx = await openProduction(settings);
  if (!ctx.processor) ctx.log.warn('Moyasar has no keys, so cards, Apple Pay and top-ups are off');
  if ((await listAccounts(ctx, 'staff')).length === 0)
    ctx.log.warn('Nobody is staff yet: run burger-ordering staff add PHONE');

  const server = await createServer(ctx);
  await server.listen(settings.HOST, settings.PORT);
  server.sweeper.start();
  return server;
}
