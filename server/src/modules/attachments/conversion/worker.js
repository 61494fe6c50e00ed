import { MAX_ATTACHMENT_PIXEL_COUNT } from '@naranhi/domain';
import sharp from 'sharp';
import { AttachmentError } from '../errors.js';
import { binarizeBitmap, BLACK } from './binarize.js';
import { encodeFaxPage, fitToFaxPage, openBitmap, readBitmap } from './faxPage.js';
import { getPdfError } from './inspectPdf.js';
import { rasterizePdf } from './rasterizePdf.js';

// About 9 mm, for the header line and the unprintable edge of the receiving machine.
const PHOTO_MARGIN = 70;
const THUMBNAIL_SIZE = 192;

// Restores thin strokes that the lens has blurred. Flat areas (`m1`) hold only noise.
const SHARPENING = { sigma: 1.5, m1: 0, m2: 1.5 };

// A typeset page has no shadows, so a mid-tone is a fill, which can carry white text.
const TYPESET_PAGE_OPTIONS = { solidFillRatio: 0.6 };

function encodeThumbnail(image) {
  return image.resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE, { fit: 'inside' }).jpeg().toBuffer();
}

async function convertPage(bitmap, options) {
  const bilevelBitmap = await binarizeBitmap(bitmap, options);
  return { png: await encodeFaxPage(bilevelBitmap), hasInk: bilevelBitmap.pixels.includes(BLACK) };
}

async function convertPhoto(content) {
  const { autoOrient: size } = await sharp(content, { limitInputPixels: false }).metadata();
  if (size.width * size.height > MAX_ATTACHMENT_PIXEL_COUNT) {
    throw new AttachmentError('image_too_large');
  }

  // Some phone cameras write JPEG files that decode completely, but with warnings.
  const { data, info } = await sharp(content, { autoOrient: true, failOn: 'error' })
    .flatten({ background: 'white' })
    .resize({ ...fitToFaxPage(size, PHOTO_MARGIN), fit: 'fill' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const raw = { width: info.width, height: info.height, channels: info.channels };
  const bitmap = await readBitmap(sharp(data, { raw }).sharpen(SHARPENING));
  return {
    thumbnail: await encodeThumbnail(sharp(data, { raw })),
    pages: [await convertPage(bitmap)],
  };
}

async function convertPdf(content) {
  const errorCode = await getPdfError(content);
  if (errorCode) throw new AttachmentError(errorCode);

  const pages = [];
  let thumbnail;
  for await (const { bitmap, hasText } of rasterizePdf(content)) {
    thumbnail ??= await encodeThumbnail(openBitmap(bitmap));
    pages.push(await convertPage(bitmap, hasText ? TYPESET_PAGE_OPTIONS : {}));
  }
  return { thumbnail, pages };
}

/**
 * Returns `{ thumbnail, pagePngs }`, or `{ errorCode }`, because an error loses its properties
 * between threads. Any failure of a decoder means that `content` is damaged.
 */
export async function convertToFaxPages({ mimeType, content }) {
  const convertFile = mimeType === 'application/pdf' ? convertPdf : convertPhoto;
  try {
    const { thumbnail, pages } = await convertFile(content);
    if (!pages.some(({ hasInk }) => hasInk)) return { errorCode: 'file_blank' };
    return { thumbnail, pagePngs: pages.map(({ png }) => png) };
  } catch (error) {
    return { errorCode: error instanceof AttachmentError ? error.code : 'file_damaged' };
  }
}
