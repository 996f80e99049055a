import { createMoyasar } from '../payments/moyasar';
import type { Processor } from '../payments/processor';
import { systemClock } from '../platform/clock';
import type { Config } from '../platform/config';
import type { Context } from '../platform/context';
import { claimDatabase } from '../platform/installation';
import { createLog } from '../platform/log';
import { openPostgres } from '../platform/database/postgres';
import { createContext } from '../server';
import { createCodeGateway } from './code-gateway';
import type { Settings } from './settings';

function processorOf({
  MOYASAR_URL: baseUrl,
  MOYASAR_SECRET_KEY: secretKey,
  MOYASAR_PUBLISHABLE_KEY: publishableKey,
  MOYASAR_WEBHOOK_SECRET: webhookSecret,
}: Settings): Processor | null {
  if (!secretKey || !publishableKey || !webhookSecret) return null;
  return createMoyasar({ baseUrl, secretKey, publishableKey, webhookSecret });
}

function passOf({
  PASS_TYPE_ID: passTypeId,
  PASS_TEAM_ID: teamId,
  PASS_CERTIFICATE_FILE: certificate,
  PASS_KEY_FILE: key,
  PASS_KEY_PASSPHRASE: keyPassphrase,
  PASS_APPLE_CERTIFICATE_FILE: appleCertificate,
}: Settings): Config['pass'] {
  if (!passTypeId || !teamId || !certificate || !key || !appleCertificate) return null;
  return { passTypeId, teamId, certificate, key, keyPassphrase, appleCertificate };
}

export async function openProduction(settings: Settings): Promise<Context> {
  const log = createLog(settings.LOG_LEVEL);
  const database = await openPostgres(settings.DATABASE_URL, log);
  await claimDatabase(database, 'production');

  return createContext(database, {
    config: {
      mode: 'production',
      secret: settings.SIGNING_SECRET,
      publicUrl: settings.PUBLIC_URL,
      trustProxy: settings.TRUST_PROXY,
      codeCaps: { perAddressHourly: settings.CODE_HOURLY_CAP_PER_ADDRESS, daily: settings.CODE_DAILY_CAP },
      pass: passOf(settings),
      applePayDomainAssociation: settings.APPLE_PAY_DOMAIN_FILE ?? null,
      phoneApps: {
        iosId: settings.IOS_APP_ID,
        androidId: settings.ANDROID_APP_ID,
        androidFingerprints: settings.ANDROID_APP_SHA256,
      },
    },
    clock: systemClock,
    log,
    codeSender: createCodeGateway(settings),
    processor: processorOf(settings),
  });
}
