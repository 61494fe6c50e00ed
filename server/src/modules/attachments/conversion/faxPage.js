import sharp from 'sharp';

// A4 at the fine fax resolution, whose pixels are not square.
const HORIZONTAL_DPI = 204;
const VERTICAL_DPI = 196;
const PAGE_WIDTH = 1686;
const PAGE_HEIGHT = 2292;

/** Returns the size in fax pixels at which `width` by `height` fills the page inside `margin`. */
export function fitToFaxPage({ width, height }, margin = 0) {
  const scale = Math.min(
    (PAGE_WIDTH - 2 * margin) / (width * HORIZONTAL_DPI),
    (PAGE_HEIGHT - 2 * margin) / (height * VERTICAL_DPI),
  );
  return {
    width: Math.max(1, Math.round(width * HORIZONTAL_DPI * scale)),
    height: Math.max(1, Math.round(height * VERTICAL_DPI * scale)),
  };
}

/** Opens a bitmap, `{ pixels, width, height }` with one gray byte a pixel, in sharp. */
export function openBitmap({ pixels, width, height }) {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

/** Runs the sharp pipeline `image`, and returns its result as a bitmap. */
export async function readBitmap(image) {
  const { data, info } = await image.grayscale().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

/** Encodes the sharp pipeline `image`, which holds only black and white, as a 1-bit gray PNG. */
export function encodeBilevelPng(image) {
  return image.toColorspace('b-w').png({ palette: false, colors: 2 }).toBuffer();
}

/** Centers the black and white `bitmap` on a fax page, and returns the page as a 1-bit PNG. */
export function encodeFaxPage(bitmap) {
  const left = Math.floor((PAGE_WIDTH - bitmap.width) / 2);
  const top = Math.floor((PAGE_HEIGHT - bitmap.height) / 2);
  const right = PAGE_WIDTH - bitmap.width - left;
  const bottom = PAGE_HEIGHT - bitmap.height - top;
  return encodeBilevelPng(
    openBitmap(bitmap).extend({ left, top, right, bottom, background: 'white' }),
  );
}
