import { PDFiumLibrary } from '@hyzyla/pdfium';
import sharp from 'sharp';
import { readBitmap } from '../../src/modules/attachments/conversion/faxPage.js';
import { rasterizePdf } from '../../src/modules/attachments/conversion/rasterizePdf.js';

export const isInk = (level) => level < 128;

/** Returns the bitmap of the page image at `url`. */
export async function getPageBitmap(client, url) {
  const { dataUrl } = (await client.get(url)).json();
  return readBitmap(sharp(Buffer.from(dataUrl.split(',')[1], 'base64')));
}

export async function getPacketPdf(client, applicationId) {
  return (await client.get(`/applications/${applicationId}/packet`)).rawPayload;
}

export async function rasterizePage(pdf, pageIndex) {
  for await (const { bitmap } of rasterizePdf(pdf, [pageIndex])) return bitmap;
}

let libraryPromise;

/** Returns the text of each page, without whitespace, since lines can break anywhere. */
export async function extractPageTexts(pdf) {
  libraryPromise ??= PDFiumLibrary.init();
  const document = await (await libraryPromise).loadDocument(pdf);
  const pageTexts = [...document.pages()].map((page) => page.getText().replace(/\s/g, ''));
  document.destroy();
  return pageTexts;
}

/** Returns the position in points of each ink pixel of a fax page. */
export function listInkPoints({ pixels, width }) {
  const points = [];
  pixels.forEach((level, index) => {
    if (!isInk(level)) return;
    const x = (((index % width) + 0.5) * 72) / 204;
    const y = ((Math.floor(index / width) + 0.5) * 72) / 196;
    points.push({ index, x, y });
  });
  return points;
}

export function isInsideBox({ x, y }, box) {
  return x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
}

export function countInkPixels(bitmap, box) {
  return listInkPoints(bitmap).filter((point) => isInsideBox(point, box)).length;
}

/** Returns the fraction of the ink of `bitmap`, in `box` if given, that `otherBitmap` also has. */
export function measureOverlap(bitmap, otherBitmap, box) {
  const points = listInkPoints(bitmap).filter((point) => !box || isInsideBox(point, box));
  return points.filter(({ index }) => isInk(otherBitmap.pixels[index])).length / points.length;
}
