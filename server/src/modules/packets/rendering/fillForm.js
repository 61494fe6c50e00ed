const MAX_VALUE_FONT_SIZE = 13;
const CHECK_MARK_SCALE = 1.3;

/** Draws the values of the form page of `layout`. Returns the font size that each text took. */
export function fillFormPage(canvas, layout, { texts, choices, signaturePngs }) {
  for (const [groupName, checkboxesByValue] of Object.entries(layout.checkboxGroups)) {
    const checkbox = checkboxesByValue[choices[groupName]];
    if (!checkbox) continue;
    const fontSize = checkbox.fontSize * CHECK_MARK_SCALE;
    canvas.drawCenteredText('✓', { ...checkbox, fontSize, weight: 'bold' });
  }

  for (const [signer, box] of Object.entries(layout.signatureBoxes)) {
    if (signaturePngs[signer]) canvas.drawBilevelPng(signaturePngs[signer], box);
  }

  const fontSizesByField = {};
  for (const [fieldName, box] of Object.entries(layout.textBoxes)) {
    if (!texts[fieldName]) continue;
    fontSizesByField[fieldName] = canvas.drawFittedText(texts[fieldName], box, {
      maxFontSize: MAX_VALUE_FONT_SIZE,
    });
  }
  return fontSizesByField;
}
