import { openBitmap, readBitmap } from './faxPage.js';

const CELL_SIZE = 4;

// The window is about 6 mm of the page: wider than a stroke, and narrower than a shadow.
const WINDOW_RADIUS = 6;

/** Replaces each pixel by the maximum of its row's window, and swaps rows and columns. */
function dilateRowsAndTranspose({ pixels, width, height }) {
  const result = new Uint8Array(pixels.length);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const lastX = Math.min(x + WINDOW_RADIUS, width - 1);
      let maxLevel = 0;
      for (let windowX = Math.max(x - WINDOW_RADIUS, 0); windowX <= lastX; windowX += 1) {
        maxLevel = Math.max(maxLevel, pixels[y * width + windowX]);
      }
      result[x * height + y] = maxLevel;
    }
  }
  return { pixels: result, width: height, height: width };
}

// sharp's own dilate and erode accept only black and white.
const dilateBitmap = (bitmap) => dilateRowsAndTranspose(dilateRowsAndTranspose(bitmap));
const invertBitmap = (bitmap) => ({ ...bitmap, pixels: bitmap.pixels.map((level) => 255 - level) });
const erodeBitmap = (bitmap) => invertBitmap(dilateBitmap(invertBitmap(bitmap)));

function resizeBitmap(bitmap, width, height) {
  return readBitmap(openBitmap(bitmap).resize(width, height, { fit: 'fill', kernel: 'linear' }));
}

/**
 * Returns `bitmap` as it would look without ink. A morphological closing removes the strokes and
 * keeps the edges and corners of shadows, which a blur or a median would move.
 */
export async function estimateBackground(bitmap) {
  const { width, height } = bitmap;
  const cells = await resizeBitmap(
    bitmap,
    Math.ceil(width / CELL_SIZE),
    Math.ceil(height / CELL_SIZE),
  );
  return resizeBitmap(erodeBitmap(dilateBitmap(cells)), width, height);
}
