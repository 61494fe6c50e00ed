import { PDFDict, PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { MAX_ATTACHMENT_PAGE_COUNT } from '@naranhi/domain';

const TRAILER_BYTE_COUNT = 2048;
const CID_FONT_SUBTYPES = ['CIDFontType0', 'CIDFontType2'].map((name) => PDFName.of(name));
const FONT_FILE_KEYS = ['FontFile', 'FontFile2', 'FontFile3'].map((name) => PDFName.of(name));

/** The rasterizer has no Korean system font, and would leave the text of such a font blank. */
function isUnembeddedCidFont(object) {
  if (!(object instanceof PDFDict)) return false;
  if (!CID_FONT_SUBTYPES.includes(object.get(PDFName.of('Subtype')))) return false;
  const descriptor = object.lookupMaybe(PDFName.of('FontDescriptor'), PDFDict);
  return !FONT_FILE_KEYS.some((key) => descriptor?.has(key));
}

/** Returns the reason why the PDF `content` cannot be faxed, or null. Rejects if it is unreadable. */
export async function getPdfError(content) {
  // Parsers recover the first pages of a truncated file, which would hide the loss of the rest.
  if (!Buffer.from(content.subarray(-TRAILER_BYTE_COUNT)).includes('%%EOF')) return 'file_damaged';

  const document = await PDFDocument.load(content, {
    ignoreEncryption: true,
    updateMetadata: false,
  });
  if (document.isEncrypted) return 'pdf_encrypted';
  if (document.getPageCount() > MAX_ATTACHMENT_PAGE_COUNT) return 'too_many_pages';

  const objects = document.context.enumerateIndirectObjects();
  return objects.some(([, object]) => isUnembeddedCidFont(object)) ? 'pdf_font_missing' : null;
}
