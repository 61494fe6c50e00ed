import {
  MAX_VOICE_PART_BYTES,
  validateVoiceConsent,
  validateVoiceParts,
  VOICE_PARTS,
} from '@naranhi/domain';
import { ApiError, assertValid, ValidationError } from '../../errors.js';
import { readMultipartBody } from '../../multipart.js';
import { compileSchema } from '../../plugins/validation.js';
import { uploadFieldsSchema } from './schemas.js';

const MULTIPART_OPTIONS = {
  limits: { fileSize: MAX_VOICE_PART_BYTES, files: VOICE_PARTS.length, fields: 20, fieldSize: 100 },
  createSizeError: () =>
    new ApiError(413, 'payload_too_large', `A part holds at most ${MAX_VOICE_PART_BYTES} bytes`),
};
const hasValidFields = compileSchema(uploadFieldsSchema);

/** Returns the validated multipart body. The audio stays in memory. */
export async function readUpload(request) {
  const { fields, files: parts } = await readMultipartBody(request, MULTIPART_OPTIONS);
  const files = Object.fromEntries(parts.map(({ fieldName, content }) => [fieldName, content]));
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
