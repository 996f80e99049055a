import { z } from 'zod';
import { SetupError } from './errors';

export type Environment = Record<string, string | undefined>;

const notPort = 'must be a number from 0 to 65535';

export const databaseUrl = z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://');

export const listenSettings = {
  PORT: z.coerce.number(notPort).int(notPort).min(0, notPort).max(65_535, notPort).default(3000),
  HOST: z.string().default('127.0.0.1'),
};

export const logLevel = z.enum(
  ['debug', 'info', 'warn', 'error', 'silent'],
  'must be debug, info, warn, error or silent',
);

/** Names every missing or wrong setting at once, and never repeats a value. An empty one counts as unset. */
export function readSettings<Schema extends z.ZodType>(schema: Schema, env: Environment): z.output<Schema> {
  const given = Object.fromEntries(
    Object.entries(env).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : [])),
  );
  const result = schema.safeParse(given);
  if (result.success) return result.data;

  const lines = result.error.issues.map(({ path: [name], message, code }) => {
    const isUnset = !(String(name) in given) && code !== 'custom';
    return `  ${String(name)} ${isUnset ? 'is not set' : message}`;
  });
  throw new SetupError(['Fix these settings (see docs/operating.md):', ...new Set(lines)].join('\n'));
}
