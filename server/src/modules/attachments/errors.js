import {
  ATTACHMENT_MIME_TYPES,
  MAX_ATTACHMENT_BYTE_COUNT,
  MAX_ATTACHMENT_COUNT,
  MAX_ATTACHMENT_PAGE_COUNT,
  MAX_ATTACHMENT_PIXEL_COUNT,
} from '@naranhi/domain';
import { ApiError } from '../../errors.js';

const RESPONSES_BY_CODE = {
  too_many_attachments: [409, `An application holds at most ${MAX_ATTACHMENT_COUNT} files`],
  too_many_pages: [409, `An application holds at most ${MAX_ATTACHMENT_PAGE_COUNT} attached pages`],
  file_too_large: [413, `file exceeds ${MAX_ATTACHMENT_BYTE_COUNT} bytes`],
  file_type_unsupported: [
    415,
    `The type of file is not one of ${ATTACHMENT_MIME_TYPES.join(', ')}`,
  ],
  file_type_mismatch: [415, 'The content of file is not of its stated type'],
  file_is_heic: [415, 'The content of file is HEIC; encode it as JPEG'],
  file_empty: [422, 'file has 0 bytes'],
  file_damaged: [422, 'file is truncated or cannot be decoded'],
  file_blank: [422, 'file has no content that is visible in black and white'],
  image_too_large: [422, `file exceeds ${MAX_ATTACHMENT_PIXEL_COUNT} pixels`],
  pdf_encrypted: [422, 'file is an encrypted PDF'],
  pdf_font_missing: [422, 'file uses a CID font that it does not embed'],
};

/** The refusal of an uploaded file. `code` names the cause. */
export class AttachmentError extends ApiError {
  constructor(code) {
    const [statusCode, message] = RESPONSES_BY_CODE[code];
    super(statusCode, code, message);
  }
}
