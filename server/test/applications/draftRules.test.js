import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCardFields } from '../../dev/fixtures/cards.js';
import { buildFormData } from '../../dev/fixtures/formData.js';
import {
  addDays,
  EMPTY_SIGNATURES,
  findDuplicateApplication,
  getErasureDate,
  getRoutingRegionCode,
  getSignatureError,
  hasSameSignedContent,
  listFormTitles,
  prefillFromApplication,
  prefillFromCard,
  recommendFormTitle,
  validateApplication,
} from '@naranhi/domain';

const TODAY = '2027-01-09';
const CHANGE_TITLES = ['gradeChange', 'benefitChange'];
const SEOUL_ADDRESS = { address: '서울특별시 종로구 효자동 1', regionCode: '11110' };

for (const [daysUntilExpiry, expectedTitles, expectedRecommendation] of [
  [91, CHANGE_TITLES, null],
  [90, ['renewal', ...CHANGE_TITLES], 'renewal'],
  [0, ['renewal', ...CHANGE_TITLES], 'renewal'],
  [-1, ['first'], 'first'],
]) {
  test(`offers ${expectedTitles} ${daysUntilExpiry} days before expiry`, () => {
    const card = { grade: '3', gradeExpiry: addDays(TODAY, daysUntilExpiry) };

    assert.deepEqual(listFormTitles(card, TODAY), expectedTitles);
    assert.equal(recommendFormTitle(card, TODAY), expectedRecommendation);
  });
}

test('offers only a first application without a grade', () => {
  assert.deepEqual(listFormTitles(buildCardFields(), TODAY), ['first']);
});

test("prefills the user's own card as a self-filed form", () => {
  const { filer, applicant } = prefillFromCard(
    buildCardFields({ relation: 'self' }),
    '010-0000-0001',
  );

  assert.deepEqual([filer, applicant.name, applicant.phone], ['self', '김순자', '010-0000-0001']);
});

test('a prefilled renewal lacks only resident numbers, illness answers, the ID and signatures', () => {
  const card = buildCardFields({ grade: '3', gradeExpiry: '2027-03-10' });

  const fieldErrors = validateApplication({
    type: 'renewal',
    formData: prefillFromApplication(card, buildFormData()),
    signatures: EMPTY_SIGNATURES,
    attachmentKinds: [],
    card,
    today: TODAY,
  });

  assert.deepEqual(Object.keys(fieldErrors), [
    'applicant.residentNumber',
    'agent.residentNumber',
    'hasInfectiousDisease',
    'hasMentalIllness',
    'attachments.identityDocument',
    'signatures.applicant',
    'signatures.agent',
  ]);
});

test("prefills the card's address after a move to another district", () => {
  const formData = prefillFromApplication(buildCardFields(SEOUL_ADDRESS), buildFormData());

  assert.deepEqual(formData.applicant.registeredAddress, SEOUL_ADDRESS);
});

for (const [livesAtRegisteredAddress, expectedRegionCode] of [
  [false, '11110'],
  [true, '52111'],
]) {
  test(`routes to ${expectedRegionCode} if livesAtRegisteredAddress is ${livesAtRegisteredAddress}`, () => {
    const applicant = { livesAtRegisteredAddress, actualAddress: SEOUL_ADDRESS };

    assert.equal(getRoutingRegionCode(buildFormData({ applicant })), expectedRegionCode);
  });
}

for (const [title, changes, expected] of [
  ['another answer', { hasMentalIllness: true }, false],
  ['another address', { agent: { address: SEOUL_ADDRESS } }, false],
  ['padded, decomposed Hangul', { applicant: { name: '김순자 '.normalize('NFD') } }, true],
  ['the choice of who signs', { isApplicantUnableToSign: true }, true],
]) {
  test(`hasSameSignedContent returns ${expected} for ${title}`, () => {
    const drafts = [buildFormData(), buildFormData(changes)].map((formData) => ({ formData }));

    assert.equal(hasSameSignedContent(...drafts), expected);
  });
}

const ORIGIN = { x: 0, y: 0 };
for (const [title, strokes, expectedErrorCode] of [
  ['one dot', [[ORIGIN]], 'signature_too_small'],
  ['two distant dots', [[ORIGIN], [{ x: 200, y: 90 }]], 'signature_too_small'],
  ['a short mark', [[ORIGIN, { x: 25, y: 5 }]], 'signature_too_small'],
  ['a fast vertical stroke', [[ORIGIN, { x: 0, y: 120 }]], null],
]) {
  test(`getSignatureError returns ${expectedErrorCode} for ${title}`, () => {
    assert.equal(getSignatureError({ strokes, dataUrl: 'png' }), expectedErrorCode);
  });
}

for (const [status, expectedDate] of [
  ['draft', '2027-04-09'],
  ['queued', null],
  ['sent', '2027-02-09'],
  ['failed', '2027-02-09'],
]) {
  test(`the erasure date of status ${status} is ${expectedDate}`, () => {
    // 15:00 UTC is midnight in Seoul.
    const times = { updatedAt: '2027-01-09T14:59:00Z', finishedAt: '2027-01-09T15:00:00Z' };

    assert.equal(getErasureDate({ status, ...times }), expectedDate);
  });
}

test('a decided application is not a duplicate', () => {
  const application = { cardId: 'card-1', type: 'renewal' };
  const decidedApplication = { ...application, id: 'application-1', decision: 'granted' };

  assert.equal(findDuplicateApplication([decidedApplication], application), null);
});
