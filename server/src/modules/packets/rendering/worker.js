import { PageSizes, PDFDocument } from '@cantoo/pdf-lib';
import { hasFieldErrors } from '@naranhi/domain';
import { openBitmap } from '../../attachments/conversion/faxPage.js';
import { rasterizePdf } from '../../attachments/conversion/rasterizePdf.js';
import { addBlankForm } from './blankForm.js';
import { createCanvas, PAGE_BOX } from './canvas.js';
import { buildEnlargedRows, buildSummaryRows } from './coverRows.js';
import { drawCoverSheet } from './coverSheet.js';
import { fillFormPage } from './fillForm.js';
import { embedFonts, isPrintable } from './fonts.js';
import { FORM_PAGE_LAYOUTS } from './formLayout.js';
import { convertSignature } from './signatureImage.js';

/** Returns `{ signer, png }` or `{ signer, errorCode }` for each of `signatures`. */
function convertSignatures(signatures) {
  const conversions = Object.entries(signatures).map(async ([signer, dataUrl]) => ({
    signer,
    ...(await convertSignature(dataUrl)),
  }));
  return Promise.all(conversions);
}

function findFieldErrors(texts, signatures) {
  const fieldErrors = {};
  for (const [fieldName, text] of Object.entries(texts)) {
    if (text === '' || !isPrintable(text)) fieldErrors[fieldName] = 'unprintable_character';
  }
  for (const { signer, errorCode } of signatures) {
    if (errorCode) fieldErrors[`signatures.${signer}`] = errorCode;
  }
  return fieldErrors;
}

/**
 * Renders `content`: `{ formValues, branchName, birthDate, attachmentPages, isFollowUp }`. A follow-up
 * has no form pages. Returns `{ pdf, pageCount }`, or `{ fieldErrors }` if a value cannot be drawn.
 */
export async function renderPacket(content) {
  const { formValues, attachmentPages, isFollowUp } = content;
  const signatures = isFollowUp ? [] : await convertSignatures(formValues.signatures);
  const fieldErrors = findFieldErrors(formValues.texts, signatures);
  if (hasFieldErrors(fieldErrors)) return { fieldErrors };

  const signaturePngs = Object.fromEntries(signatures.map(({ signer, png }) => [signer, png]));
  const values = { ...formValues, signaturePngs };
  const document = await PDFDocument.create({ updateMetadata: false });
  const fonts = await embedFonts(document);
  const addCanvas = () => createCanvas(document.addPage(PageSizes.A4), fonts);
  const coverCanvas = addCanvas();

  const formPages = isFollowUp ? [] : await addBlankForm(document);
  const [firstPageFontSizes = {}] = formPages.map((page, pageIndex) =>
    fillFormPage(createCanvas(page, fonts), FORM_PAGE_LAYOUTS[pageIndex], values),
  );
  for (const { png } of attachmentPages) addCanvas().drawBilevelPng(png, PAGE_BOX);

  const pageSections = [
    'cover',
    ...formPages.map(() => 'form'),
    ...attachmentPages.map(({ kind }) => kind),
  ];
  drawCoverSheet(coverCanvas, {
    summaryRows: buildSummaryRows(content, pageSections),
    enlargedRows: buildEnlargedRows(formValues.texts, firstPageFontSizes),
  });
  return { pdf: await document.save(), pageCount: document.getPageCount() };
}

/** Returns page `pageNumber` of `pdf` as a gray PNG at fax resolution. */
export async function renderPagePng({ pdf, pageNumber }) {
  for await (const { bitmap } of rasterizePdf(pdf, [pageNumber - 1])) {
    return openBitmap(bitmap).toColorspace('b-w').png().toBuffer();
  }
}
