import fc from 'fast-check';

const EXAMPLES_BY_FORMAT = {
  uuid: '00000000-0000-4000-8000-000000000000',
  date: '2027-01-09',
  'date-time': '2027-01-09T03:00:00Z',
  binary: Buffer.from('content'),
};

const MALFORMED_VALUES = [
  ...[undefined, null, true, [], [null], [[]], {}, { toString: null }],
  ...[0, -1, 0.5, 1e-320, 2 ** 31, 2 ** 63, 1e308],
  ...[
    '',
    ' ',
    '\0',
    '\ud800',
    "'",
    '\\',
    '%',
    '😀',
    'ㄱ',
    'constructor',
    '__proto__',
    'NaN',
    'Infinity',
  ],
  ...['00000', '99999', '0000-00-00', '2027-02-30', '1000-01-01', '2999-12-31', '24:00'],
  ...['2016-12-31T23:59:60Z', '2027-01-09T03:00:00+25:00', `urn:uuid:${EXAMPLES_BY_FORMAT.uuid}`],
  ...['null', '{}', '{"id":1,"createdAt":""}'].map((json) =>
    Buffer.from(json).toString('base64url'),
  ),
];

const MULTIPART_TYPE = 'multipart/form-data; boundary=b';
const PART_HEADER = '--b\r\nContent-Disposition: form-data; name="file"';

/** Bodies that no encoder produces, each with its headers. */
export const MALFORMED_PAYLOADS = [
  ['', 'application/json'],
  ['{"name":', 'application/json'],
  ['{"__proto__":{}}', 'application/json'],
  ['['.repeat(5000) + ']'.repeat(5000), 'application/json'],
  ['text', 'text/plain'],
  ['name=value', 'application/x-www-form-urlencoded'],
  ['text', 'multipart/form-data'],
  ['text', MULTIPART_TYPE],
  [`${PART_HEADER}; filename="a.jpg"\r\n\r\ntruncated`, MULTIPART_TYPE],
  [`${PART_HEADER}\r\nContent-Type: application/json\r\n\r\n{\r\n--b--`, MULTIPART_TYPE],
].map(([payload, contentType]) => [payload, { 'content-type': contentType }]);

/** Returns a value with the type and the required properties of `schema`. */
export function buildExample(schema) {
  if (schema.enum) return schema.enum[0];
  if (schema.type === 'string') return EXAMPLES_BY_FORMAT[schema.format] ?? '52111';
  if (schema.type === 'array') return [buildExample(schema.items)];
  if (schema.type === 'boolean') return true;
  if (schema.type !== 'object') return schema.minimum ?? 1;
  const { required = [], properties } = schema;
  return Object.fromEntries(required.map((name) => [name, buildExample(properties[name])]));
}

function listBoundaryValues(schema) {
  const { minimum, maximum, maxLength, maxItems, items } = schema;
  const listLengths = (limit) => (limit ? [limit, limit + 1] : []);
  return [
    buildExample(schema),
    ...(schema.enum ?? []),
    ...[minimum - 1, minimum, maximum, maximum + 1].filter(Number.isFinite),
    ...listLengths(maxLength).map((length) => '가'.repeat(length)),
    ...listLengths(maxItems).map((length) => Array(length).fill(buildExample(items))),
  ];
}

/** Lists `{ path, schema }` for `value` and for each field that it or `schema` has. */
function listFields(path, schema, value) {
  const ownKeys = ['object', 'array'].includes(schema.type) ? Object.keys(value ?? {}) : [];
  const keys = new Set([...Object.keys(schema.properties ?? {}), ...ownKeys.slice(0, 2)]);
  const getChildSchema = (key) =>
    schema.properties?.[key] ?? schema.items ?? schema.additionalProperties;
  const children = [...keys].flatMap((key) =>
    listFields([...path, key], getChildSchema(key) || {}, value?.[key]),
  );
  return [{ path, schema }, ...children];
}

function defineReplacement({ path, schema }, recordIds) {
  const value = fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...MALFORMED_VALUES) },
    { weight: 2, arbitrary: fc.constantFrom(...listBoundaryValues(schema)) },
    schema.format === 'binary' ? fc.uint8Array() : fc.string({ unit: 'binary' }),
    schema.format === 'uuid' ? fc.constantFrom(...recordIds) : fc.jsonValue({ maxDepth: 2 }),
  );
  return fc.tuple(fc.constant(path), value);
}

function replaceValue(target, [key, ...remainingPath], value) {
  if (key === undefined) return value;
  const copy = Array.isArray(target) ? [...target] : { ...target };
  copy[key] = replaceValue(copy[key], remainingPath, value);
  return copy;
}

/**
 * Returns copies of `validInput` in which one or two fields are replaced, so that most copies pass
 * every check but one. `recordIds` are ids of real records, mostly of the wrong kind.
 */
export function sampleMalformedInputs(schemas, validInput, { recordIds, seed, samplesPerField }) {
  const fields = Object.entries(schemas)
    .flatMap(([part, schema]) => listFields([part], schema, validInput[part]))
    .filter(({ path }) => path.length > 1 || path[0] === 'body');
  if (fields.length === 0) return [];

  const replacement = fc.oneof(...fields.map((field) => defineReplacement(field, recordIds)));
  const replacements = fc.noBias(fc.array(replacement, { minLength: 1, maxLength: 2 }));
  return fc
    .sample(replacements, { seed, numRuns: fields.length * samplesPerField })
    .map((pairs) => pairs.reduce((input, pair) => replaceValue(input, ...pair), validInput));
}
