import { getAttachmentFileError, MAX_ATTACHMENT_BYTE_COUNT } from '@naranhi/domain';
import { ValidationError } from '../../errors.js';
import { readMultipartBody } from '../../multipart.js';
import { compileSchema } from '../../plugins/validation.js';
import { AttachmentError } from './errors.js';
import { uploadFieldsSchema } from './schemas.js';

const MULTIPART_OPTIONS = {
  limits: { fileSize: MAX_ATTACHMENT_BYTE_COUNT, files: 1, fields: 5, fieldSize: 100 },
  createSizeError: () => new AttachmentError('file_too_large'),
};
const HEADER_BYTE_COUNT = 1024;
const HEIC_SIGNATURE = /^.{4}ftyp(hei|hev|mif1|msf1)/s;
const SIGNATURES_BY_MIME_TYPE = {
  'image/jpeg': /^\xff\xd8\xff/,
  'image/png': /^\x89PNG/,
  'application/pdf': /%PDF-/,
};

const validateFields = compileSchema(uploadFieldsSchema);

function getContentError({ mimeType, content }) {
  const header = content.toString('latin1', 0, HEADER_BYTE_COUNT);
  if (HEIC_SIGNATURE.test(header)) return 'file_is_heic';
  const errorCode = getAttachmentFileError({ mimeType, byteCount: content.length });
  if (errorCode) return errorCode;
  return SIGNATURES_BY_MIME_TYPE[mimeType].test(header) ? null : 'file_type_mismatch';
}

/** Returns `{ applicationId, kind, file: { mimeType, content } }` from a multipart request. */
export async function readUpload(request) {
  const body = await readMultipartBody(request, MULTIPART_OPTIONS);
  const fields = Object.fromEntries(body.fields);
  const [file] = body.files;
  if (!validateFields(fields)) {
    const [{ instancePath, params }] = validateFields.errors;
    const errorCode = params.missingProperty ? 'required' : 'invalid_format';
    throw new ValidationError({ [params.missingProperty ?? instancePath.slice(1)]: errorCode });
  }
  if (!file) throw new ValidationError({ file: 'required' });

  const errorCode = getContentError(file);
  if (errorCode) throw new AttachmentError(errorCode);
  return { ...fields, file };
}
