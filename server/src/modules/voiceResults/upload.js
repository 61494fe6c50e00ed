import {
  MAX_VOICE_PART_BYTES,
  validateVoiceConsent,
  validateVoiceParts,
  VOICE_PARTS,
} from '@naranhi/domain';
import { ApiError, assertValid, ValidationError } from '../../errors.js';
import { compileSchema } from '../../plugins/validation.js';
import { uploadFieldsSchema } from './schemas.js';

const LIMITS = {
  fileSize: MAX_VOICE_PART_BYTES,
  files: VOICE_PARTS.length,
  fields: 20,
  fieldSize: 100,
};
const MAX_FIELD_AND_HEADER_BYTES = 65_536;
const MAX_BODY_BYTES = LIMITS.files * LIMITS.fileSize + MAX_FIELD_AND_HEADER_BYTES;
const hasValidFields = compileSchema(uploadFieldsSchema);

async function readParts(request) {
  const files = {};
  const fields = new URLSearchParams();
  try {
    for await (const part of request.parts({ limits: LIMITS })) {
      if (part.type === 'file') files[part.fieldname] = await part.toBuffer();
      else fields.append(part.fieldname, part.value);
    }
  } catch (error) {
    // An unread remainder would block the next request on the same connection.
    request.raw.unpipe().resume();
    // The parser reports a malformed body with an error that has no status code.
    throw error.statusCode ? error : new ApiError(400, 'bad_request', error.message);
  }
  return { files, fields };
}

/** Returns the validated multipart body. The audio stays in memory. */
export async function readUpload(request) {
  if (Number(request.headers['content-length']) > MAX_BODY_BYTES) {
    throw new ApiError(
      413,
      'payload_too_large',
      `A part holds at most ${MAX_VOICE_PART_BYTES} bytes`,
    );
  }
  const { files, fields } = await readParts(request);
  assertValid({
    ...validateVoiceConsent({ hasVoiceConsent: fields.get('hasVoiceConsent') === 'true' }),
    ...validateVoiceParts(files),
  });

  const values = {
    cardId: fields.get('cardId') || undefined,
    language: fields.get('language') ?? 'ko',
    speechFactors: fields.getAll('speechFactors'),
  };
  if (!hasValidFields(values)) {
    const [, fieldName] = hasValidFields.errors[0].instancePath.split('/');
    throw new ValidationError({ [fieldName]: 'invalid_format' });
  }
  return { ...values, files };
}
