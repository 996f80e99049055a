import fc from 'fast-check';
import { asJson, brokenBody, junk } from './junk';
import { fitting, type Known, nearly, type Schema } from './values';

type Parameter = { in: string; name: string; schema: Schema };
type Operation = { parameters?: Parameter[]; requestBody?: { content: Record<string, { schema: Schema }> } };
export type Route = Operation & { method: string; path: string };
export type Request = { address: string; type?: string; text?: string };

/** Routes that spoil records for others wait their turn, in this order. */
const LATER = [
  /groups.*payments/,
  /participants/,
  /status|submit|cancel/,
  /^P.*staff/,
  /^DELETE (?!.*participants)/,
  /^DELETE \/api\/me$|sign-out|clock/,
];
const turnOf = ({ method, path }: Route) => LATER.findLastIndex((kind) => kind.test(`${method} ${path}`));

/** Read from the server's own API document, so a new route is covered without a word here. */
export function routesOf({ paths }: { paths: Record<string, Record<string, Operation>> }): Route[] {
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      path,
      method: method.toUpperCase(),
    })),
  );
  return routes.sort((first, second) => turnOf(first) - turnOf(second));
}

/** A lone surrogate cannot be encoded, so it goes as the broken bytes that stand for it. */
function inAddress(value: unknown): string {
  const text = typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
  return /\p{Cs}/u.test(text) ? '%ED%A0%80' : encodeURIComponent(text);
}

const sometimes = <T>(usual: fc.Arbitrary<T>, rare: fc.Arbitrary<T>) =>
  fc.oneof({ weight: 6, arbitrary: usual }, rare);

function addressOf({ path, parameters = [] }: Route, known: Known): fc.Arbitrary<string> {
  // The ids for /orders/{id} are known as "/orders".
  const segments = path.split('/').map((segment, place, all) => {
    if (!segment.startsWith('{')) return fc.constant(segment);
    return sometimes(fc.constantFrom(...(known[`/${all[place - 1]}`] ?? known.id!)), junk).map(inAddress);
  });
  const pairs = parameters
    .filter((parameter) => parameter.in === 'query')
    .map(({ name, schema }) =>
      nearly(fitting(schema, name, known)).map((value) => `${name}=${inAddress(value)}`),
    );
  const query = pairs.length > 0 ? fc.array(fc.oneof(...pairs), { maxLength: 3 }) : fc.constant([]);
  return fc
    .tuple(fc.tuple(...segments), query)
    .map(([parts, asked]) => `${parts.join('/')}?${asked.join('&')}`);
}

function bodyOf({ method, requestBody }: Route, known: Known): fc.Arbitrary<Omit<Request, 'address'>> {
  if (method === 'GET') return fc.constant({});
  const schema = requestBody?.content['application/json']?.schema;
  if (!schema)
    return fc.oneof(
      fc.constant({}),
      brokenBody,
      junk.map((value) => ({ type: 'application/json', text: asJson(value) })),
    );
  const json = nearly(fitting(schema, '', known)).map((value) => ({
    type: 'application/json',
    text: asJson(value),
  }));
  return sometimes<Omit<Request, 'address'>>(json, brokenBody);
}

export const requestsTo = (route: Route, known: Known): fc.Arbitrary<Request> =>
  fc.tuple(addressOf(route, known), bodyOf(route, known)).map(([address, body]) => ({ address, ...body }));
