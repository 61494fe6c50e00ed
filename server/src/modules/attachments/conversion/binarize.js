import { estimateBackground } from './background.js';

export const BLACK = 0;
const WHITE = 255;

const MAX_INK_TO_BACKGROUND_RATIO = 0.76;
const PAPER_PERCENTILE = 0.95;
const PAPER_SAMPLE_COUNT = 10_007;

function getPaperLevel({ pixels }) {
  const step = pixels.length / PAPER_SAMPLE_COUNT;
  const samples = Uint8Array.from(
    { length: PAPER_SAMPLE_COUNT },
    (_, index) => pixels[Math.floor(index * step)],
  );
  return samples.sort()[Math.floor(PAPER_SAMPLE_COUNT * PAPER_PERCENTILE)];
}

/**
 * Converts a gray bitmap to black and white. A pixel is ink if it is darker than its local
 * background, so shadows and tinted paper become white. An area that is darker than
 * `solidFillRatio` times the brightest paper stays black however wide it is.
 */
export async function binarizeBitmap(bitmap, { solidFillRatio = 0.2 } = {}) {
  const background = await estimateBackground(bitmap);
  const solidFillLevel = getPaperLevel(background) * solidFillRatio;

  const pixels = new Uint8Array(bitmap.pixels.length);
  for (let index = 0; index < pixels.length; index += 1) {
    const inkLevel = background.pixels[index] * MAX_INK_TO_BACKGROUND_RATIO;
    pixels[index] = bitmap.pixels[index] < Math.max(inkLevel, solidFillLevel) ? BLACK : WHITE;
  }
  return { ...bitmap, pixels };
}
