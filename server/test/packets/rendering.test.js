import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PDFDocument } from '@cantoo/pdf-lib';
import { FORM_TITLES } from '@naranhi/domain';
import fastCheck from 'fast-check';
import sharp from 'sharp';
import { buildApplicationFields } from '../../dev/fixtures/applications.js';
import { LONGEST_FORM_DATA } from '../../dev/fixtures/packets.js';
import { buildFormValues } from '../../src/modules/packets/formValues.js';
import { addBlankForm } from '../../src/modules/packets/rendering/blankForm.js';
import { fitText } from '../../src/modules/packets/rendering/fitText.js';
import { FORM_PAGE_LAYOUTS } from '../../src/modules/packets/rendering/formLayout.js';
import { renderPacket } from '../../src/modules/packets/rendering/worker.js';
import {
  extractPageTexts,
  isInk,
  isInsideBox,
  listInkPoints,
  rasterizePage,
} from '../support/faxPages.js';

const [firstPageLayout, secondPageLayout] = FORM_PAGE_LAYOUTS;
const SIGNATURE_BOX_PIXEL_COUNT = 260 * 68;

const blankDocument = await PDFDocument.create();
await addBlankForm(blankDocument);
const blankPdf = await blankDocument.save();
const blankBitmaps = [await rasterizePage(blankPdf, 0), await rasterizePage(blankPdf, 1)];

function renderApplication(overrides) {
  return renderPacket({
    formValues: buildFormValues(buildApplicationFields(overrides), '2027-12-28'),
    branchName: '전주남부지사',
    birthDate: '1940-03-15',
    attachmentPages: [],
  });
}

/** Returns the ink that the values add to the blank form page `formPageIndex`. */
async function listValuePoints(pdf, formPageIndex) {
  const points = listInkPoints(await rasterizePage(pdf, formPageIndex + 1));
  return points.filter(({ index }) => !isInk(blankBitmaps[formPageIndex].pixels[index]));
}

function getCheckboxBox({ centerX, centerY, fontSize }) {
  return { x: centerX - fontSize, y: centerY - 11, width: 2 * fontSize, height: 22 };
}

function listBoxes({ textBoxes, signatureBoxes, checkboxGroups }) {
  const checkboxes = Object.values(checkboxGroups).flatMap(Object.values);
  return [
    ...Object.values(textBoxes),
    ...Object.values(signatureBoxes),
    ...checkboxes.map(getCheckboxBox),
  ];
}

const countPoints = (points, box) => points.filter((point) => isInsideBox(point, box)).length;

async function signWithStroke(strokeAttributes) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <path d="M50 50L600 850L1150 50" fill="none" ${strokeAttributes}/></svg>`;
  const png = await sharp(Buffer.from(svg)).png().toBuffer();
  const applicant = `data:image/png;base64,${png.toString('base64')}`;
  return renderApplication({ formData: { filer: 'self' }, signatures: { applicant } });
}

for (const [formTitle, typeFields] of Object.entries(FORM_TITLES)) {
  test(`keeps the longest values of ${formTitle} inside their boxes`, async () => {
    const { pdf } = await renderApplication({ ...typeFields, formData: LONGEST_FORM_DATA });

    for (const [formPageIndex, layout] of FORM_PAGE_LAYOUTS.entries()) {
      const boxes = listBoxes(layout);
      const points = await listValuePoints(pdf, formPageIndex);
      const strayPoint = points.find((point) => !boxes.some((box) => isInsideBox(point, box)));
      assert.ok(points.length > 10_000);
      assert.equal(strayPoint, undefined);
    }
  });

  test(`checks only the title box of ${formTitle}`, async () => {
    const { pdf } = await renderApplication(typeFields);

    const points = await listValuePoints(pdf, 0);
    const checkedTitles = Object.entries(firstPageLayout.checkboxGroups.title)
      .filter(([, checkbox]) => countPoints(points, getCheckboxBox(checkbox)) > 0)
      .map(([title]) => title);
    assert.deepEqual(checkedTitles, [formTitle]);
  });
}

test('repeats an address that is printed very small on the cover sheet', async () => {
  const { pdf } = await renderApplication({ formData: LONGEST_FORM_DATA });

  const [coverText] = await extractPageTexts(pdf);
  const { address } = LONGEST_FORM_DATA.applicant.registeredAddress;
  assert.ok(coverText.includes(address.replaceAll(' ', '')));
});

for (const [simpleName, complexName] of [
  ['이이', '활활'],
  ['一二', '鄭蘭'],
]) {
  test(`draws the glyphs of ${complexName}, which take more ink than ${simpleName}`, async () => {
    const inkCounts = [];

    for (const name of [simpleName, complexName]) {
      const { pdf } = await renderApplication({ formData: { applicant: { name } } });
      inkCounts.push(
        countPoints(await listValuePoints(pdf, 0), firstPageLayout.textBoxes['applicant.name']),
      );
    }

    assert.ok(inkCounts[0] > 200 && inkCounts[1] > inkCounts[0] * 1.2, `inkCounts is ${inkCounts}`);
  });
}

test('draws a thin signature on a transparent PNG as dark ink on white', async () => {
  const { pdf } = await signWithStroke('stroke="black" stroke-width="4"');

  const inkCount = countPoints(
    await listValuePoints(pdf, 1),
    secondPageLayout.signatureBoxes.applicant,
  );

  assert.ok(inkCount > 150 && inkCount < SIGNATURE_BOX_PIXEL_COUNT / 10, `inkCount is ${inkCount}`);
});

test('names a signature that is too pale for a fax', async () => {
  const { fieldErrors } = await signWithStroke('stroke="#eee" stroke-width="9"');

  assert.deepEqual(fieldErrors, { 'signatures.applicant': 'signature_unreadable' });
});

test('fitting a text drops no character', () => {
  const unit = fastCheck.constantFrom(...'김순자金W i1-, ');
  const box = firstPageLayout.textBoxes['applicant.registeredAddress'];

  const property = fastCheck.property(
    fastCheck.string({ unit, maxLength: 150, size: 'max' }),
    (text) => {
      const { lines } = fitText(text, { weight: 'medium', box, maxFontSize: 13 });
      assert.equal(lines.join('').replaceAll(' ', ''), text.replaceAll(' ', ''));
    },
  );

  fastCheck.assert(property, { seed: 1 });
});
