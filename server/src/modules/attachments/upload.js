import { getAttachmentFileError, MAX_ATTACHMENT_BYTE_COUNT } from '@naranhi/domain';
import { ApiError, ValidationError } from '../../errors.js';
import { compileSchema } from '../../plugins/validation.js';
import { AttachmentError } from './errors.js';
import { uploadFieldsSchema } from './schemas.js';

const LIMITS = { fileSize: MAX_ATTACHMENT_BYTE_COUNT, files: 1, fields: 5, fieldSize: 100 };
const MAX_BODY_BYTE_COUNT = MAX_ATTACHMENT_BYTE_COUNT + 65_536;
const HEADER_BYTE_COUNT = 1024;
const HEIC_SIGNATURE = /^.{4}ftyp(hei|hev|mif1|msf1)/s;
const SIGNATURES_BY_MIME_TYPE = {
  'image/jpeg': /^\xff\xd8\xff/,
  'image/png': /^\x89PNG/,
  'application/pdf': /%PDF-/,
};

const validateFields = compileSchema(uploadFieldsSchema);

async function readParts(request) {
  const fields = {};
  let file = null;
  try {
    for await (const part of request.parts({ limits: LIMITS })) {
      if (part.type === 'file') file = { mimeType: part.mimetype, content: await part.toBuffer() };
      else fields[part.fieldname] = part.value;
    }
  } catch (error) {
    // An unread remainder would block the next request on the same connection.
    request.raw.unpipe().resume();
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw new AttachmentError('file_too_large');
    throw new ApiError(400, 'bad_request', `The multipart body is invalid: ${error.message}`);
  }
  return { fields, file };
}

function getContentError({ mimeType, content }) {
  const header = content.toString('latin1', 0, HEADER_BYTE_COUNT);
  if (HEIC_SIGNATURE.test(header)) return 'file_is_heic';
  const errorCode = getAttachmentFileError({ mimeType, byteCount: content.length });
  if (errorCode) return errorCode;
  return SIGNATURES_BY_MIME_TYPE[mimeType].test(header) ? null : 'file_type_mismatch';
}

/** Returns `{ applicationId, kind, file: { mimeType, content } }` from a multipart request. */
export async function readUpload(request) {
  if (Number(request.headers['content-length']) > MAX_BODY_BYTE_COUNT) {
    throw new AttachmentError('file_too_large');
  }

  const { fields, file } = await readParts(request);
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
