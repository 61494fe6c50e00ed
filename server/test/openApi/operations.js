import { readFileSync } from 'node:fs';

const document = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url)));

function buildParameterSchema(parameters, location) {
  const ownParameters = parameters.filter((parameter) => parameter.in === location);
  return {
    type: 'object',
    properties: Object.fromEntries(ownParameters.map(({ name, schema }) => [name, schema])),
    required: ownParameters.filter(({ required }) => required).map(({ name }) => name),
  };
}

/** Every operation in openapi.json, with the `schemas` of its `params`, `query` and `body`. */
export const operations = Object.entries(document.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, { operationId, parameters = [], requestBody }]) => {
    const [[mediaType, media] = []] = Object.entries(requestBody?.content ?? {});
    const schemas = {
      params: buildParameterSchema(parameters, 'path'),
      query: buildParameterSchema(parameters, 'query'),
      ...(media && { body: media.schema }),
    };
    return { operationId, method, path, isMultipart: mediaType === 'multipart/form-data', schemas };
  }),
);

function toText(value) {
  if (typeof value === 'function') return value();
  return (typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toWellFormed();
}

/** An array becomes a repeated name, and undefined is omitted. */
function listPairs(fields) {
  return Object.entries(Object(fields))
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((item) => [name, item]));
}

function buildForm(fields) {
  const form = new FormData();
  for (const [name, value] of listPairs(fields)) {
    form.append(
      name,
      value instanceof Uint8Array ? new Blob([value], { type: 'image/jpeg' }) : toText(value),
    );
  }
  return form;
}

/** Returns the arguments of a test client's method for the input `{ params, query, body }`. */
export function encodeRequest(operation, { params, query, body }) {
  const path = operation.path.replace(/{(\w+)}/g, (_, name) =>
    encodeURIComponent(toText(params[name])),
  );
  const search = new URLSearchParams(
    listPairs(query).map(([name, value]) => [name, toText(value)]),
  );
  const url = `${path}?${search}`;
  if (body === undefined) return [url];
  if (operation.isMultipart) return [url, buildForm(body)];
  return [url, JSON.stringify(body), { 'content-type': 'application/json' }];
}
