import type { FastifySchemaCompiler } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';

function dropNullAt(value: unknown, [key, ...rest]: PropertyKey[]): void {
  if (key === undefined || typeof value !== 'object' || value === null) return;
  const part: unknown = Reflect.get(value, key);
  if (part === null) Reflect.deleteProperty(value, key);
  else dropNullAt(part, rest);
}

/** Answers spell an absent value as null, so a request may too. A field that can hold null keeps it. */
export const compileValidator: FastifySchemaCompiler<ZodType> = (route) => {
  const validate = validatorCompiler(route);
  return (data: unknown) => {
    const parsed = route.schema.safeParse(data);
    if (parsed.success) return { value: parsed.data };
    for (const { path } of parsed.error.issues) dropNullAt(data, path);
    return validate(data);
  };
};
