import fc from 'fast-check';

/** JSON that JSON.stringify cannot write. It stands in a value as a marked string until it is sent. */
const RAW_JSON = [
  '1e999',
  '-1e999',
  '1e-999',
  '-0',
  '9'.repeat(400),
  '['.repeat(50_000) + ']'.repeat(50_000),
];
const rawMark = (index: number) => `<raw ${index}>`;

export const asJson = (value: unknown): string | undefined =>
  JSON.stringify(value)?.replace(/"<raw (\d)>"/g, (_mark, index) => RAW_JSON[index]!);

/** Strings that pass for text, and that a database or a parser may choke on. */
export const awkwardText = fc.constantFrom(
  ...['', ' ', '\0', 'a\0b', '\ud800', 'a\udfffb', '\u202e\u200b', '%', '_', '\\', "'", '"', '{a,b}', '$1'],
  ...['٠٥٥', '🍔', `a${'\u0301'.repeat(50)}`, '__proto__', 'constructor', 'null', '9'.repeat(30)],
  ...['0', '2147483648', '24.7, 46.7', '99, 999'],
);

export const awkwardDates = fc.constantFrom(
  ...['0000-01-01', '2027-02-30', '2999-12-31', '9999-12-31', '2000-01-01'],
  ...[
    '0000-01-01T00:00:00Z',
    '2027-02-30T25:61:61Z',
    '2999-12-31T23:59:59.999999999-23:59',
    '+275760-09-13T00:00:00Z',
  ],
);

export const junk: fc.Arbitrary<unknown> = fc.oneof(
  awkwardText,
  awkwardDates,
  fc.constantFrom(-1, 0, 0.5, 2 ** 31, 2 ** 53, -(2 ** 63), 1e99, 5e-324),
  fc.nat(RAW_JSON.length - 1).map(rawMark),
  fc.constantFrom<unknown>(undefined, null, true, [], {}, [null], [[]], { toString: 1 }, 'x'.repeat(5000)),
  fc.constantFrom(
    '00000000-0000-0000-0000-000000000000',
    'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
    'not-an-id',
  ),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

const FORM = 'multipart/form-data; boundary=b';
const filePart = '--b\r\ncontent-disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';

/** Bodies that cannot be read at all, with the type that they claim. */
export const brokenBody = fc.constantFrom(
  ...['{', '{"a":', '\ufeff{}', '{"__proto__":{"role":"staff"}}', '\0'].map((text) => ({
    type: 'application/json',
    text,
  })),
  ...['', '--b\r\n', `${filePart}cut short`, `${filePart}\r\n--b--`].map((text) => ({ type: FORM, text })),
  ...['multipart/form-data', 'text/plain', 'application/xml', ';;'].map((type) => ({ type, text: 'a=1' })),
);
