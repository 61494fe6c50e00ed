import assert from 'node:assert/strict';
import { test } from 'node:test';
import { degrees, grayscale, PageSizes } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import {
  buildSampleDocument,
  drawIdentityPhoto,
  drawIdentityText,
  drawSamplePdf,
} from '../../dev/fixtures/documents.js';
import { readBitmap } from '../../src/modules/attachments/conversion/faxPage.js';
import { convertToFaxPages } from '../../src/modules/attachments/conversion/worker.js';
import { countInkPixels, listInkPoints, measureOverlap } from '../support/faxPages.js';

// The text of the ID card on its fax page, in points. The edge of a shadow crosses it.
const CARD_TEXT_BOX = { x: 88, y: 300, width: 270, height: 240 };

async function convertToBitmap(content, mimeType = 'image/jpeg') {
  const { pagePngs } = await convertToFaxPages({ mimeType, content });
  return readBitmap(sharp(pagePngs[0]));
}

function measureTextOverlap(bitmap, otherBitmap) {
  return measureOverlap(bitmap, otherBitmap, CARD_TEXT_BOX);
}

const photo = await drawIdentityPhoto(2400);
const photoBitmap = await convertToBitmap(photo);
const textPng = await drawIdentityText(2400);
const textBitmap = await convertToBitmap(textPng, 'image/png');
const sidewaysPhoto = await sharp(photo)
  .rotate(270)
  .withMetadata({ orientation: 6, exif: { IFD0: { Model: 'Specimen camera' } } })
  .toBuffer();

test('converts a photo to one A4 page of 1 bit at 204 by 196 dpi', async () => {
  const { pagePngs } = await convertToFaxPages({ mimeType: 'image/jpeg', content: photo });

  const { width, height, bitsPerSample } = await sharp(pagePngs[0]).metadata();

  assert.deepEqual([pagePngs.length, width, height, bitsPerSample], [1, 1686, 2292, 1]);
});

test('keeps the strokes of an ID that is tinted and unevenly lit', () => {
  const keptFraction = measureTextOverlap(textBitmap, photoBitmap);

  assert.ok(keptFraction > 0.9, `keptFraction is ${keptFraction}`);
});

test('turns the tint, pattern and shadow around the text white', () => {
  const textFraction = measureTextOverlap(photoBitmap, textBitmap);

  assert.ok(textFraction > 0.9, `textFraction is ${textFraction}`);
});

test('turns a JPEG with EXIF orientation 6 upright', async () => {
  const bitmap = await convertToBitmap(sidewaysPhoto);

  assert.ok(measureTextOverlap(photoBitmap, bitmap) > 0.9);
});

test('removes the EXIF metadata', async () => {
  assert.ok(sidewaysPhoto.includes('Specimen camera'));

  const result = await convertToFaxPages({ mimeType: 'image/jpeg', content: sidewaysPhoto });

  for (const image of [result.thumbnail, ...result.pagePngs]) {
    assert.equal((await sharp(image).metadata()).exif, undefined);
  }
});

for (const [description, mimeType, encodeImage] of [
  ['a transparent PNG', 'image/png', (image) => image.unflatten().png()],
  ['a 16-bit gray PNG', 'image/png', (image) => image.toColorspace('grey16').png()],
  ['a CMYK JPEG', 'image/jpeg', (image) => image.toColorspace('cmyk').jpeg()],
]) {
  test(`converts ${description} to black text on white`, async () => {
    const content = await encodeImage(sharp(textPng)).toBuffer();

    const bitmap = await convertToBitmap(content, mimeType);

    assert.ok(measureTextOverlap(bitmap, textBitmap) > 0.9);
    assert.ok(measureTextOverlap(textBitmap, bitmap) > 0.9);
  });
}

test('converts each page of a Letter-size PDF to A4', async () => {
  const content = await drawSamplePdf({ pageCount: 2, pageSize: PageSizes.Letter });

  const { pagePngs } = await convertToFaxPages({ mimeType: 'application/pdf', content });

  const { width, height } = await sharp(pagePngs[1]).metadata();
  assert.deepEqual([pagePngs.length, width, height], [2, 1686, 2292]);
});

test('applies the rotation of a PDF page', async () => {
  const document = await buildSampleDocument();
  document.getPage(0).setRotation(degrees(180));

  const bitmap = await convertToBitmap(await document.save(), 'application/pdf');

  assert.ok(listInkPoints(bitmap)[0].y > 300);
});

test('keeps a mid-tone fill of a typeset PDF black, so that white text on it shows', async () => {
  const document = await buildSampleDocument();
  document.getPage(0).drawRectangle({ x: 0, y: 0, width: 300, height: 200, color: grayscale(0.4) });

  const bitmap = await convertToBitmap(await document.save(), 'application/pdf');

  assert.equal(countInkPixels(bitmap, { x: 72, y: 720, width: 72, height: 72 }), 204 * 196);
});

test('shows the value of a filled PDF form field', async () => {
  const document = await buildSampleDocument();
  const field = document.getForm().createTextField('diagnosisCode');
  field.setText('G30.1');
  field.addToPage(document.getPage(0), { x: 60, y: 60, width: 200, height: 40, borderWidth: 0 });

  const bitmap = await convertToBitmap(await document.save(), 'application/pdf');

  assert.ok(countInkPixels(bitmap, { x: 60, y: 742, width: 200, height: 40 }) > 500);
});
