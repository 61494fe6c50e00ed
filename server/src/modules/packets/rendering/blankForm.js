import { PageSizes, PDFDocument } from '@cantoo/pdf-lib';
import { readBundledCsv } from '../../../bundledData.js';
import { createCanvas } from './canvas.js';
import { embedFonts } from './fonts.js';
import { FORM_PAGE_LAYOUTS } from './formLayout.js';

// Lighter than on the paper form, because a fax renders gray as black dots.
const SHADE_GRAY_LEVEL = 0.88;
const WORDING_STYLES = { regular: {}, bold: { weight: 'bold' }, gray: { grayLevel: 0.55 } };

function drawWording(canvas, row) {
  canvas.drawText(row.text, {
    x: Number(row.x),
    baselineY: Number(row.baseline_y),
    width: Number(row.width),
    fontSize: Number(row.font_size),
    ...WORDING_STYLES[row.style],
  });
}

function drawTable(canvas, { shadedBoxes, horizontalRules, verticalRules }) {
  for (const box of shadedBoxes) canvas.fillBox(box, SHADE_GRAY_LEVEL);
  for (const { startX, endX, offsets, thickness } of horizontalRules) {
    for (const y of offsets) canvas.drawLine([startX, y], [endX, y], thickness);
  }
  for (const { startY, endY, offsets } of verticalRules) {
    for (const x of offsets) canvas.drawLine([x, startY], [x, endY]);
  }
}

function drawCheckboxes(canvas, { checkboxGroups }) {
  for (const checkbox of Object.values(checkboxGroups).flatMap(Object.values)) {
    const { centerX, centerY, bracketOffset, fontSize, weight } = checkbox;
    const bracketStyle = { centerY: centerY - 1.5, fontSize, weight };
    canvas.drawCenteredText('[', { ...bracketStyle, centerX: centerX - bracketOffset });
    canvas.drawCenteredText(']', { ...bracketStyle, centerX: centerX + bracketOffset });
  }
}

async function typesetBlankForm() {
  const document = await PDFDocument.create();
  const fonts = await embedFonts(document);
  const canvases = FORM_PAGE_LAYOUTS.map((layout) => {
    const canvas = createCanvas(document.addPage(PageSizes.A4), fonts);
    drawTable(canvas, layout);
    drawCheckboxes(canvas, layout);
    return canvas;
  });
  for (const row of readBundledCsv('application-form-wording.csv')) {
    drawWording(canvases[row.page_number - 1], row);
  }
  return PDFDocument.load(await document.save());
}

const blankForm = await typesetBlankForm();

/** Appends the two pages of the official form to `document`, and returns them. */
export async function addBlankForm(document) {
  const pages = await document.copyPages(blankForm, blankForm.getPageIndices());
  return pages.map((page) => document.addPage(page));
}
