import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { MOYASAR_URL } from '../payments/moyasar';
import { appLinkSettings } from '../platform/http/app-links';
import { databaseUrl, type Environment, listenSettings, logLevel, readSettings } from '../platform/settings';

/** Reads a setting with a function that throws on a bad one. */
const parsedWith = <T>(parse: (text: string) => T, fault: string): z.ZodType<T, string> =>
  z.string().transform((text, check) => {
    try {
      return parse(text);
    } catch {
      check.addIssue(fault);
      return z.NEVER;
    }
  });

const file = parsedWith((path) => readFileSync(path, 'utf8'), 'must name a file that can be read');
const certificateFile = file.pipe(
  parsedWith((pem) => new X509Certificate(pem).toString(), 'must name a certificate in PEM form'),
);
const jsonObject = parsedWith(
  (text) => z.record(z.string(), z.json()).parse(JSON.parse(text)),
  'must be a JSON object',
);
const headers = parsedWith((text) => new Headers(JSON.parse(text)), 'must be a JSON object of headers');
const count = z.coerce
  .number('must be a whole number')
  .int('must be a whole number')
  .min(2, 'must be 2 or more');

/** Secrets travel to these addresses, so plain http is only for a relay on this machine. */
const serviceUrl = z
  .string()
  .refine(
    (url) =>
      URL.canParse(url) &&
      !new URL(url).username &&
      /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$))/.test(url),
    'must be an https:// address with no password in it',
  );

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]);

const schema = z.object({
  ...listenSettings,
  LOG_LEVEL: logLevel.default('info'),
  DATABASE_URL: databaseUrl,
  SIGNING_SECRET: z.string().min(32, 'must be 32 characters or more'),
  PUBLIC_URL: z
    .string()
    .refine(
      (url) => URL.canParse(url) && /^https:\/\/[^/?#]+\/?$/.test(url),
      'must be an https:// address with no path',
    )
    .transform((url) => new URL(url).origin),
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list.split(',').every((entry) => proxy.safeParse(entry.trim()).success),
      'must list IP addresses or ranges, or be loopback',
    )
    .default('loopback'),

  CODE_GATEWAY_URL: serviceUrl,
  CODE_GATEWAY_HEADERS: headers.optional(),
  CODE_GATEWAY_BODY: jsonObject
    .refine((body) => /\{(message|code)\}/.test(JSON.stringify(body)), 'must hold {message} or {code}')
    .refine((body) => /\{(phone|digits)\}/.test(JSON.stringify(body)), 'must hold {phone} or {digits}')
    .default({ to: '{phone}', text: '{message}' }),
  CODE_GATEWAY_FORMAT: z.enum(['json', 'form'], 'must be json or form').default('json'),
  CODE_DAILY_CAP: count.default(2000),
  CODE_HOURLY_CAP_PER_ADDRESS: count.default(100),

  MOYASAR_URL: serviceUrl.default(MOYASAR_URL),
  MOYASAR_SECRET_KEY: z.string().startsWith('sk_', 'must start with sk_').optional(),
  // This one is handed to every app, so a secret key put here by mistake must not pass.
  MOYASAR_PUBLISHABLE_KEY: z.string().startsWith('pk_', 'must start with pk_').optional(),
  MOYASAR_WEBHOOK_SECRET: z.string().min(16, 'must be 16 characters or more').optional(),
  APPLE_PAY_DOMAIN_FILE: file.optional(),

  ...appLinkSettings,

  PASS_TYPE_ID: z.string().optional(),
  PASS_TEAM_ID: z.string().optional(),
  PASS_CERTIFICATE_FILE: certificateFile.optional(),
  PASS_KEY_FILE: file.optional(),
  PASS_KEY_PASSPHRASE: z.string().optional(),
  PASS_APPLE_CERTIFICATE_FILE: certificateFile.optional(),
});

/** A `_FILE` setting holds the file's contents. */
export type Settings = z.output<typeof schema>;

function passKeyFits({
  PASS_CERTIFICATE_FILE: certificate,
  PASS_KEY_FILE: key,
  PASS_KEY_PASSPHRASE: passphrase,
}: Settings): boolean {
  if (!certificate || !key) return true;
  try {
    return new X509Certificate(certificate).checkPrivateKey(createPrivateKey({ key, passphrase }));
  } catch {
    return false;
  }
}

const withPassKey = schema.refine(passKeyFits, {
  path: ['PASS_KEY_FILE'],
  error: "must name the certificate's own key in PEM form, with PASS_KEY_PASSPHRASE if it has one",
});

export const readProductionSettings = (env: Environment): Settings =>
  readSettings(withPassKey, env, [
    ['MOYASAR_SECRET_KEY', 'MOYASAR_PUBLISHABLE_KEY', 'MOYASAR_WEBHOOK_SECRET'],
    ['ANDROID_APP_ID', 'ANDROID_APP_SHA256'],
    ['PASS_TYPE_ID', 'PASS_TEAM_ID', 'PASS_CERTIFICATE_FILE', 'PASS_KEY_FILE', 'PASS_APPLE_CERTIFICATE_FILE'],
  ]);
