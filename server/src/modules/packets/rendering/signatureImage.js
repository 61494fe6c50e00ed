import { decodeSignature, MAX_INK_LEVEL } from '../../applications/signatureBitmap.js';
import { encodeBilevelPng, openBitmap, readBitmap } from '../../attachments/conversion/faxPage.js';

// The proportions of a signature box, at twice the fax resolution.
const WIDTH = 552;
const HEIGHT = 150;
const PADDING = 5;

// Blurring and then keeping the faint pixels widens a stroke that scaling has made a hairline.
const BLUR_SIGMA = 1.2;
const FAINT_INK_LEVEL = 225;

/** Returns the ink of `dataUrl` as a 1-bit PNG, or null if the image is damaged or has no ink. */
export async function convertSignature(dataUrl) {
  const bitmap = await decodeSignature(dataUrl).catch(() => null);
  if (!bitmap?.pixels.some((level) => level < MAX_INK_LEVEL)) return null;

  const scaledBitmap = await readBitmap(
    openBitmap(bitmap)
      .trim({ background: 'white', lineArt: true })
      .resize(WIDTH - 2 * PADDING, HEIGHT - 2 * PADDING, { fit: 'contain', background: 'white' })
      .extend({ top: PADDING, right: PADDING, bottom: PADDING, left: PADDING, background: 'white' })
      .blur(BLUR_SIGMA),
  );
  return encodeBilevelPng(openBitmap(scaledBitmap).threshold(FAINT_INK_LEVEL));
}
