import { z } from 'zod';
import { SetupError } from './errors';

export type Environment = Record<string, string | undefined>;

const notPort = 'must be a number from 0 to 65535';

export const databaseUrl = z
  .string()
  .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
  // The address of a Unix socket has no host.
  .refine(
    (url) => URL.canParse(url.replace('@/', '@localhost/')),
    'must be a URL, with any symbol in its password percent-encoded',
  );

export const listenSettings = {
  PORT: z.coerce.number(notPort).int(notPort).min(0, notPort).max(65_535, notPort).default(3000),
  HOST: z.string().default('127.0.0.1'),
};

export const logLevel = z.enum(
  ['debug', 'info', 'warn', 'error', 'silent'],
  'must be debug, info, warn, error or silent',
);

/**
 * Names every missing or wrong setting at once, and never repeats a value. An empty one counts as unset.
 * Each of `allOrNone` is a set of optional settings that only work together.
 */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  env: Environment,
  allOrNone: string[][] = [],
): z.output<Schema> {
  const given = Object.fromEntries(
    Object.entries(env).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : [])),
  );
  const result = schema.safeParse(given);
  const faults = new Map(result.error?.issues.map(({ path, message }) => [String(path[0]), message]));
  for (const names of allOrNone.filter((set) => set.some((name) => name in given))) {
    for (const name of names) if (!(name in given)) faults.set(name, '');
  }
  if (result.success && faults.size === 0) return result.data;

  const lines = [...faults].map(([name, fault]) => `  ${name} ${name in given ? fault : 'is not set'}`);
  throw new SetupError(['Fix these settings (see docs/operating.md):', ...lines].join('\n'));
}
