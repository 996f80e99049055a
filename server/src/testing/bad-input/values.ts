import fc from 'fast-check';
import { awkwardDates, awkwardText, junk } from './junk';

export type Schema = {
  type?: string | string[];
  enum?: unknown[];
  anyOf?: Schema[];
  oneOf?: Schema[];
  properties?: Record<string, Schema>;
  required?: string[];
  items?: Schema;
  minimum?: number;
  maximum?: number;
  format?: string;
};

/** Values that the server will recognise, by the name of their field. `id` has every record's id. */
export type Known = Record<string, unknown[]>;

function numberIn({ minimum: min = -1e6, maximum: max = 1e6 }: Schema, isWhole: boolean) {
  const inside = isWhole ? fc.integer({ min, max }) : fc.double({ min, max, noNaN: true });
  return fc.oneof(fc.constantFrom(min, max), inside);
}

function textIn({ format }: Schema, known: Known) {
  if (format === 'uuid') return fc.constantFrom(...known.id!);
  return format?.startsWith('date')
    ? awkwardDates
    : fc.oneof(
        awkwardText,
        awkwardText.map((text) => `Plain ${text} text`),
      );
}

function shapedLike(schema: Schema, name: string, known: Known): fc.Arbitrary<unknown> {
  const { type, properties = {}, required = [], items = {} } = schema;
  const choices =
    schema.anyOf ?? schema.oneOf ?? (Array.isArray(type) && type.map((one) => ({ ...schema, type: one })));
  if (choices) return fc.oneof(...choices.map((choice) => shapedLike(choice, name, known)));
  if (schema.enum) return fc.constantFrom(...schema.enum);

  switch (type) {
    case 'object': {
      const fields = Object.entries(properties).map(([field, part]) => [field, fitting(part, field, known)]);
      return fc.record<Record<string, unknown>, string>(Object.fromEntries(fields), {
        requiredKeys: required,
        noNullPrototype: true,
      });
    }
    case 'array':
      return fc.array(fitting(items, name.replace(/s$/, ''), known), { maxLength: 3 });
    case 'integer':
    case 'number':
      return numberIn(schema, type === 'integer');
    case 'string':
      return textIn(schema, known);
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return junk;
  }
}

/** Has the schema's shape and mostly names real records, so it gets past validation to the service. */
export function fitting(schema: Schema, name: string, known: Known): fc.Arbitrary<unknown> {
  const shaped = shapedLike(schema, name, known);
  const real = known[name];
  return real ? fc.oneof({ weight: 4, arbitrary: fc.constantFrom(...real) }, shaped) : shaped;
}

/** Follows the turns into the value, and puts junk where they end. */
function spoil(value: unknown, [turn, ...turns]: number[], replacement: unknown): unknown {
  const keys = value && typeof value === 'object' ? Object.keys(value) : [];
  if (turn === undefined || keys.length === 0) return replacement;
  const key = keys[turn % keys.length]!;
  const copy = Object.assign(Array.isArray(value) ? [] : {}, value) as Record<string, unknown>;
  return Object.assign(copy, { [key]: spoil(copy[key], turns, replacement) });
}

/** As it came, or with one part spoilt. */
export const nearly = (sound: fc.Arbitrary<unknown>): fc.Arbitrary<unknown> =>
  fc.oneof(
    sound,
    fc
      .tuple(sound, fc.array(fc.nat(), { maxLength: 5 }), fc.oneof(awkwardText, junk))
      .map((parts) => spoil(...parts)),
  );
