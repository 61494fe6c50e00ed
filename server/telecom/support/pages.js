import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { rasterizePdf } from '../../src/modules/attachments/conversion/rasterizePdf.js';

export const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../dev/faxes/telecom', import.meta.url));

// One cell per square millimetre of A4: a Hangul syllable of the form covers about nine.
const GRID_SIZE = { width: 210, height: 297, fit: 'fill' };

async function measureInk(image) {
  const pixels = await image.greyscale().resize(GRID_SIZE).raw().toBuffer();
  return Array.from(pixels, (brightness) => 255 - brightness);
}

function getDotProduct(first, second) {
  return first.reduce((sum, value, index) => sum + value * second[index], 0);
}

function getCosineSimilarity(first, second) {
  return (
    getDotProduct(first, second) /
    Math.sqrt(getDotProduct(first, first) * getDotProduct(second, second))
  );
}

/** Saves each received page as a PNG, and returns its similarity to the PDF's page, from 0 to 1. */
export async function compareReceivedPages(tiffPath, pdf) {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const similarities = [];
  for await (const { bitmap } of rasterizePdf(pdf)) {
    const { pixels, width, height } = bitmap;
    const page = similarities.length;
    await sharp(tiffPath, { page }).toFile(join(OUTPUT_DIRECTORY, `page-${page + 1}.png`));
    const sentInk = await measureInk(sharp(pixels, { raw: { width, height, channels: 1 } }));
    const receivedInk = await measureInk(sharp(tiffPath, { page }));
    similarities.push(getCosineSimilarity(sentInk, receivedInk));
  }
  return similarities;
}
