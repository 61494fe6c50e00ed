import { ApiError } from './errors.js';

const MAX_FIELD_AND_HEADER_BYTE_COUNT = 65_536;

/**
 * Reads a multipart body into memory. Returns `fields` as URLSearchParams, and `files` as
 * `{ fieldName, mimeType, content }`. Throws `createSizeError()` past `limits.fileSize`.
 */
export async function readMultipartBody(request, { limits, createSizeError }) {
  const maxByteCount = limits.files * limits.fileSize + MAX_FIELD_AND_HEADER_BYTE_COUNT;
  if (Number(request.headers['content-length']) > maxByteCount) throw createSizeError();

  const fields = new URLSearchParams();
  const files = [];
  try {
    for await (const part of request.parts({ limits })) {
      const { type, fieldname: fieldName, mimetype: mimeType } = part;
      if (type === 'file') files.push({ fieldName, mimeType, content: await part.toBuffer() });
      else fields.append(fieldName, part.value);
    }
  } catch (error) {
    // An unread remainder would block the next request on the same connection.
    request.raw.unpipe().resume();
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw createSizeError();
    if (error.statusCode === 413) throw error;
    throw new ApiError(400, 'bad_request', `The multipart body is invalid: ${error.message}`);
  }
  return { fields, files };
}
