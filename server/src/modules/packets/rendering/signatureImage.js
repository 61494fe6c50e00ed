import sharp from 'sharp';
import { encodeBilevelPng, openBitmap, readBitmap } from '../../attachments/conversion/faxPage.js';

const MAX_PIXEL_COUNT = 8_000_000;
const MAX_INK_LEVEL = 160;
const MIN_INK_EXTENT_PIXELS = 20;

// The proportions of a signature box, at twice the fax resolution.
const WIDTH = 552;
const HEIGHT = 150;
const PADDING = 5;

// Blurring and then keeping the faint pixels widens a stroke that scaling has made a hairline.
const BLUR_SIGMA = 1.2;
const FAINT_INK_LEVEL = 225;

async function decodeSignature(dataUrl) {
  const content = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  const image = sharp(content, { limitInputPixels: MAX_PIXEL_COUNT });
  return readBitmap(image.flatten({ background: 'white' }));
}

/** Returns null unless the bitmap is blank, too pale for a fax, or only a dot. */
function getInkError({ pixels, width }) {
  const inkedColumns = new Set();
  const inkedRows = new Set();
  for (let index = 0; index < pixels.length; index += 1) {
    if (pixels[index] > MAX_INK_LEVEL) continue;
    inkedColumns.add(index % width);
    inkedRows.add(Math.floor(index / width));
    if (Math.max(inkedColumns.size, inkedRows.size) >= MIN_INK_EXTENT_PIXELS) return null;
  }
  return inkedRows.size > 0 ? 'signature_too_small' : 'signature_unreadable';
}

/** Returns `{ png }`, the ink of `dataUrl` as a 1-bit PNG, or `{ errorCode }`. */
export async function convertSignature(dataUrl) {
  const bitmap = await decodeSignature(dataUrl).catch(() => null);
  const errorCode = bitmap ? getInkError(bitmap) : 'signature_unreadable';
  if (errorCode) return { errorCode };

  const scaledBitmap = await readBitmap(
    openBitmap(bitmap)
      .trim({ background: 'white', lineArt: true })
      .resize(WIDTH - 2 * PADDING, HEIGHT - 2 * PADDING, { fit: 'contain', background: 'white' })
      .extend({ top: PADDING, right: PADDING, bottom: PADDING, left: PADDING, background: 'white' })
      .blur(BLUR_SIGMA),
  );
  return { png: await encodeBilevelPng(openBitmap(scaledBitmap).threshold(FAINT_INK_LEVEL)) };
}
