import fastifyPlugin from 'fastify-plugin';
import { ApiError, NotFoundError, ValidationError } from '../errors.js';
import { errorSchema } from '../schemas.js';

const ERROR_REFERENCE = { $ref: 'Error#' };
const ERROR_CODES_BY_KEYWORD = {
  required: 'required',
  minLength: 'required',
  minItems: 'selection_required',
  maxLength: 'too_long',
  maxItems: 'too_many',
  minimum: 'out_of_range',
  maximum: 'out_of_range',
};
const ERROR_CODES_BY_STATUS = { 413: 'payload_too_large', 415: 'unsupported_media_type' };

function toFieldErrors({ validation, validationContext }) {
  const entries = validation.map(({ instancePath, keyword, params }) => {
    const segments = [...instancePath.split('/'), params.missingProperty].filter(Boolean);
    const fieldName = segments.join('.') || validationContext;
    return [fieldName, ERROR_CODES_BY_KEYWORD[keyword] ?? 'invalid_format'];
  });
  return Object.fromEntries(entries);
}

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.validation) return new ValidationError(toFieldErrors(error));
  if (error.statusCode < 500) {
    const code = ERROR_CODES_BY_STATUS[error.statusCode] ?? 'bad_request';
    return new ApiError(error.statusCode, code, error.message);
  }
  return new ApiError(500, 'internal_error', 'The server failed to handle the request');
}

export default fastifyPlugin(async function registerErrorHandling(app) {
  app.addSchema(errorSchema);

  app.addHook('onRoute', (route) => {
    const response = { ...route.schema?.response, '4xx': ERROR_REFERENCE, '5xx': ERROR_REFERENCE };
    route.schema = { ...route.schema, response };
  });

  app.setErrorHandler((error, request, reply) => {
    const { statusCode, code, message, fieldErrors } = toApiError(error);
    if (statusCode === 500) request.log.error({ err: error, req: request }, 'Request failed');
    return reply.code(statusCode).type('application/json').send({ code, message, fieldErrors });
  });

  app.setNotFoundHandler(async () => {
    throw new NotFoundError('Route');
  });
});
