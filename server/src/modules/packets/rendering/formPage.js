import { readBundledCsv } from '../../../bundledData.js';
import { FORM_PAGE_LAYOUTS } from './formLayout.js';

const MAX_VALUE_FONT_SIZE = 13;

// Lighter than on the paper form, because a fax renders gray as black dots.
const SHADE_GRAY_LEVEL = 0.88;
const WORDING_STYLES = { regular: {}, bold: { weight: 'bold' }, gray: { grayLevel: 0.55 } };

const wordingRows = readBundledCsv('application-form-wording.csv');

function drawWording(page, pageNumber) {
  for (const row of wordingRows.filter((row) => Number(row.pageNumber) === pageNumber)) {
    page.drawText(row.text, {
      x: Number(row.x),
      baselineY: Number(row.baselineY),
      width: Number(row.width),
      fontSize: Number(row.fontSize),
      ...WORDING_STYLES[row.style],
    });
  }
}

function drawTable(page, { shadedBoxes, horizontalRules, verticalRules }) {
  for (const box of shadedBoxes) page.fillBox(box, SHADE_GRAY_LEVEL);
  for (const { startX, endX, offsets, thickness } of horizontalRules) {
    for (const y of offsets) page.drawLine([startX, y], [endX, y], thickness);
  }
  for (const { startY, endY, offsets } of verticalRules) {
    for (const x of offsets) page.drawLine([x, startY], [x, endY]);
  }
}

function drawCheckbox(page, { centerX, centerY, bracketOffset, fontSize, weight }, isChecked) {
  const bracketStyle = { centerY: centerY - 1.5, fontSize, weight };
  page.drawCenteredText('[', { ...bracketStyle, centerX: centerX - bracketOffset });
  page.drawCenteredText(']', { ...bracketStyle, centerX: centerX + bracketOffset });
  if (isChecked) {
    page.drawCenteredText('✓', { centerX, centerY, fontSize: fontSize * 1.3, weight: 'bold' });
  }
}

/** Draws page `pageNumber` of the form. Returns the font size that each of its values took. */
export function drawFormPage(page, pageNumber, { texts, choices, signaturePngs }) {
  const layout = FORM_PAGE_LAYOUTS[pageNumber - 1];
  drawTable(page, layout);
  drawWording(page, pageNumber);

  for (const [groupName, checkboxes] of Object.entries(layout.checkboxGroups)) {
    for (const [value, checkbox] of Object.entries(checkboxes)) {
      drawCheckbox(page, checkbox, String(choices[groupName]) === value);
    }
  }
  for (const [signer, box] of Object.entries(layout.signatureBoxes)) {
    if (signaturePngs[signer]) page.drawBilevelPng(signaturePngs[signer], box);
  }

  const fontSizesByField = {};
  for (const [fieldName, box] of Object.entries(layout.textBoxes)) {
    if (!texts[fieldName]) continue;
    fontSizesByField[fieldName] = page.drawFittedText(texts[fieldName], box, {
      maxFontSize: MAX_VALUE_FONT_SIZE,
    });
  }
  return fontSizesByField;
}
