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

async function convertSignatures(signatures) {
  const signaturePngs = {};
  for (const [signer, dataUrl] of Object.entries(signatures)) {
    signaturePngs[signer] = await convertSignature(dataUrl);
  }
  return signaturePngs;
}

function findFieldErrors({ texts, signaturePngs }) {
  const fieldErrors = {};
  for (const [fieldName, text] of Object.entries(texts)) {
    if (text === '' || !isPrintable(text)) fieldErrors[fieldName] = 'unprintable_character';
  }
  for (const [signer, png] of Object.entries(signaturePngs)) {
    if (!png) fieldErrors[`signatures.${signer}`] = 'signature_unreadable';
  }
  return fieldErrors;
}

/**
 * Renders `content`: `{ formValues, branchName, birthDate, attachmentPages, isFollowUp }`. A follow-up
 * has no form pages. Returns `{ pdf, pageCount }`, or `{ fieldErrors }` if a value cannot be drawn.
 */
export async function renderPacket(content) {
  const { formValues, attachmentPages, isFollowUp } = content;
  const signaturePngs = isFollowUp ? {} : await convertSignatures(formValues.signatures);
  const values = { ...formValues, signaturePngs };
  const fieldErrors = findFieldErrors(values);
  if (hasFieldErrors(fieldErrors)) return { fieldErrors };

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
