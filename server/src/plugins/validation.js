import { normalizeText } from '@naranhi/domain';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import fastifyPlugin from 'fastify-plugin';
import { ValidationError } from '../errors.js';

const MAX_NESTING_DEPTH = 10;

// A JSON body is not coerced, because coercion would turn null into 0 or false.
const bodyAjv = addFormats(new Ajv({ removeAdditional: true, useDefaults: true }));
// With strictNumbers, text that is coerced to Infinity would skip `minimum` and `maximum`.
const urlAjv = addFormats(
  new Ajv({
    removeAdditional: true,
    useDefaults: true,
    coerceTypes: 'array',
    strictNumbers: false,
  }),
);

/** Returns a validation function with the rules that apply to a JSON body. */
export function compileSchema(schema) {
  return bodyAjv.compile(schema);
}

/** Normalizes every string in `value`. PostgreSQL cannot store NUL or a lone surrogate. */
function normalizeStrings(value, depth = 0) {
  if (typeof value === 'string') return normalizeText(value.toWellFormed().replaceAll('\0', ''));
  if (value === null || typeof value !== 'object') return value;
  if (depth > MAX_NESTING_DEPTH) throw new ValidationError({ body: 'invalid_format' });
  if (Array.isArray(value)) return value.map((item) => normalizeStrings(item, depth + 1));
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, normalizeStrings(item, depth + 1)]),
  );
}

export default fastifyPlugin(async function registerValidation(app) {
  app.setValidatorCompiler(({ schema, httpPart }) =>
    httpPart === 'body' ? bodyAjv.compile(schema) : urlAjv.compile(schema),
  );

  app.addHook('preValidation', async (request) => {
    request.body = normalizeStrings(request.body);
    request.query = normalizeStrings(request.query);
  });
});
