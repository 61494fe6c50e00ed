import sharp from 'sharp';

const MAX_PIXEL_COUNT = 8_000_000;
export const MAX_INK_LEVEL = 160;

/** Returns `{ pixels, width, height }`, one level a pixel. Rejects if `dataUrl` is not an image. */
export async function decodeSignature(dataUrl) {
  const content = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  // The ink is nearly black, so one channel approximates the gray level.
  const { data, info } = await sharp(content, { limitInputPixels: MAX_PIXEL_COUNT })
    .flatten({ background: 'white' })
    .extractChannel('red')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}
