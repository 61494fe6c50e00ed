import { openBitmap, readBitmap } from './faxPage.js';

export const BLACK = 0;
const WHITE = 255;

// The background is the median over about 20 mm of the page, which is wider than any stroke.
const BACKGROUND_CELL_SIZE = 8;
const BACKGROUND_WINDOW_SIZE = 21;

const MAX_INK_TO_BACKGROUND_RATIO = 0.8;
const PAPER_PERCENTILE = 0.95;

async function estimateBackground(bitmap) {
  const countCells = (length) =>
    Math.max(Math.round(length / BACKGROUND_CELL_SIZE), BACKGROUND_WINDOW_SIZE);
  const cells = await readBitmap(
    openBitmap(bitmap).resize(countCells(bitmap.width), countCells(bitmap.height), { fit: 'fill' }),
  );
  return readBitmap(openBitmap(cells).median(BACKGROUND_WINDOW_SIZE));
}

function getPaperLevel({ pixels }) {
  return Uint8Array.from(pixels).sort()[Math.floor(pixels.length * PAPER_PERCENTILE)];
}

/**
 * Converts a gray bitmap to black and white. A pixel is ink if it is darker than its local
 * background, so shadows and tinted paper become white. An area that is darker than
 * `solidFillRatio` times the brightest paper stays black however wide it is.
 */
export async function binarizeBitmap(bitmap, { solidFillRatio = 0.2 } = {}) {
  const { width, height } = bitmap;
  const backgroundCells = await estimateBackground(bitmap);
  const solidFillLevel = getPaperLevel(backgroundCells) * solidFillRatio;
  const { pixels: backgroundLevels } = await readBitmap(
    openBitmap(backgroundCells).resize(width, height, { fit: 'fill', kernel: 'linear' }),
  );

  const pixels = new Uint8Array(width * height);
  for (let index = 0; index < pixels.length; index += 1) {
    const inkLevel = backgroundLevels[index] * MAX_INK_TO_BACKGROUND_RATIO;
    pixels[index] = bitmap.pixels[index] < Math.max(inkLevel, solidFillLevel) ? BLACK : WHITE;
  }
  return { pixels, width, height };
}
