import {
  concatTransformationMatrix,
  drawObject,
  grayscale,
  PageSizes,
  popGraphicsState,
  pushGraphicsState,
} from '@cantoo/pdf-lib';
import { embedBilevelPng } from './bilevelImage.js';
import { fitText, LINE_HEIGHT_RATIO } from './fitText.js';
import { measureText } from './fonts.js';

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
export const PAGE_BOX = { x: 0, y: 0, width: PAGE_WIDTH, height: PAGE_HEIGHT };

// The center of a Hangul syllable is this fraction of the font size above its baseline.
const GLYPH_CENTER_RATIO = 0.38;

/** Returns drawing functions for the A4 `page`. They take points, measured from the top left. */
export function createCanvas(page, fonts) {
  /** With `width`, the characters are spaced so that the text is exactly that wide. */
  function drawText(text, { x, baselineY, fontSize, weight = 'regular', grayLevel = 0, width }) {
    const extraWidth = width ? width - measureText(text, weight) * fontSize : 0;
    page.drawText(text, {
      x,
      y: PAGE_HEIGHT - baselineY,
      font: fonts[weight],
      size: fontSize,
      color: grayscale(grayLevel),
      characterSpacing: extraWidth / Math.max(text.length - 1, 1),
    });
  }

  function drawCenteredText(text, { centerX, centerY, fontSize, weight = 'regular' }) {
    const x = centerX - (measureText(text, weight) * fontSize) / 2;
    drawText(text, { x, baselineY: centerY + fontSize * GLYPH_CENTER_RATIO, fontSize, weight });
  }

  /** Draws all of `text` inside `box`, centered vertically. Returns the font size that it took. */
  function drawFittedText(text, box, { maxFontSize, weight = 'medium' }) {
    const { lines, fontSize } = fitText(text, { weight, box, maxFontSize });
    const lineHeight = fontSize * LINE_HEIGHT_RATIO;
    const firstCenterY = box.y + (box.height - (lines.length - 1) * lineHeight) / 2;
    lines.forEach((line, index) => {
      const baselineY = firstCenterY + index * lineHeight + fontSize * GLYPH_CENTER_RATIO;
      drawText(line, { x: box.x, baselineY, fontSize, weight });
    });
    return fontSize;
  }

  function drawLine([startX, startY], [endX, endY], thickness = 0.6) {
    const start = { x: startX, y: PAGE_HEIGHT - startY };
    page.drawLine({ start, end: { x: endX, y: PAGE_HEIGHT - endY }, thickness });
  }

  function fillBox({ x, y, width, height }, grayLevel) {
    const color = grayscale(grayLevel);
    page.drawRectangle({ x, y: PAGE_HEIGHT - y - height, width, height, color });
  }

  /** Stretches the 1-bit `png` over `box`. */
  function drawBilevelPng(png, box) {
    const image = embedBilevelPng(page.doc, png);
    const bottomY = PAGE_HEIGHT - box.y - box.height;
    page.pushOperators(
      pushGraphicsState(),
      concatTransformationMatrix(box.width, 0, 0, box.height, box.x, bottomY),
      drawObject(page.node.newXObject('Image', image)),
      popGraphicsState(),
    );
  }

  return { drawText, drawCenteredText, drawFittedText, drawLine, fillBox, drawBilevelPng };
}
