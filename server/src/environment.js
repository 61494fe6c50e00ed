import { isIP } from 'node:net';
import addFormats from 'ajv-formats';
import envSchema from 'env-schema';

/** `problems` name environment variables, and never quote their values. */
export class ConfigError extends Error {
  constructor(problems) {
    super(['Invalid configuration:', ...problems].join('\n  '));
  }
}

function isAddressList(text) {
  return text.split(',').every((range) => isIP(range.trim().replace(/\/\d+$/, '')) !== 0);
}

function describeProblem(schema, { instancePath, params, message }) {
  const name = params.missingProperty ?? instancePath.slice(1);
  const { description } = schema.properties[name];
  if (params.missingProperty) return `${name} is missing: set it to ${description}`;
  return description ? `${name} must be ${description}` : `${name} ${message}`;
}

/** Returns the variables that `schema` declares. An empty variable counts as unset. */
export function readEnvironment(schema, environment) {
  const data = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const customOptions = (ajv) => addFormats(ajv).addFormat('address-list', isAddressList);
  try {
    return envSchema({ schema, data, env: false, ajv: { customOptions } });
  } catch (error) {
    if (!error.errors) throw error;
    throw new ConfigError(new Set(error.errors.map((problem) => describeProblem(schema, problem))));
  }
}
