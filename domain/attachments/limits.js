/** In the order of the pages of a packet. */
export const ATTACHMENT_KINDS = ['identityDocument', 'doctorNote', 'supportingDocument'];

export const ATTACHMENT_EXTENSIONS_BY_MIME_TYPE = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'application/pdf': 'pdf',
};
export const ATTACHMENT_MIME_TYPES = Object.keys(ATTACHMENT_EXTENSIONS_BY_MIME_TYPE);

export const MAX_ATTACHMENT_BYTE_COUNT = 10 * 1024 * 1024;
export const MAX_ATTACHMENT_PIXEL_COUNT = 50_000_000;

// Both apply to all the attachments of one application together.
export const MAX_ATTACHMENT_COUNT = 10;
export const MAX_ATTACHMENT_PAGE_COUNT = 20;

/** Returns `file_type_unsupported`, `file_empty`, `file_too_large` or null. */
export function getAttachmentFileError({ mimeType, byteCount }) {
  if (!ATTACHMENT_MIME_TYPES.includes(mimeType)) return 'file_type_unsupported';
  if (byteCount === 0) return 'file_empty';
  return byteCount > MAX_ATTACHMENT_BYTE_COUNT ? 'file_too_large' : null;
}

/** Returns the limit that a further file of `addedPageCount` pages would exceed, or null. */
export function getAttachmentCapacityError(attachments, addedPageCount = 1) {
  if (attachments.length >= MAX_ATTACHMENT_COUNT) return 'too_many_attachments';
  const pageCount = attachments.reduce((total, attachment) => total + attachment.pageCount, 0);
  return pageCount + addedPageCount > MAX_ATTACHMENT_PAGE_COUNT ? 'too_many_pages' : null;
}
