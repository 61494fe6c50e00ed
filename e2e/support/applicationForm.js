import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { buildApplicationFields } from '../../server/dev/fixtures/applications.js';
import {
  AGENT_RESIDENT_NUMBER,
  APPLICANT_RESIDENT_NUMBER,
} from '../../server/dev/fixtures/formData.js';
import { reviewDraft, uploadAttachment } from '../../server/dev/fixtures/packets.js';
import { createCard, createUser } from './api.js';
import {
  getButton,
  getHeading,
  getInput,
  navigateTo,
  openApp,
  tapButton,
  tapRadio,
} from './app.js';
import { attachPhoto } from './attachments.js';
import { getDateIn } from './dates.js';

export const PREVIEW_BUTTON_NAME = /^View the fax/;

// The server refuses a revoked image, so no two drawn signatures are the same.
let signatureCount = 0;

export function buildGrade(daysUntilExpiry) {
  return { grade: '3', gradeExpiry: getDateIn(daysUntilExpiry) };
}

/** Saves a complete, signed draft without attachments through the API. */
export function saveDraft(user, card, overrides) {
  const fields = buildApplicationFields({ cardId: card.id, ...overrides });
  return user.sendRequest('PUT', `/applications/${randomUUID()}`, fields);
}

export async function sendDraft(user, { id }) {
  const packet = await reviewDraft(user.sendRequest, id);
  await user.sendRequest('POST', `/applications/${id}/send`, { packetId: packet.id });
}

export async function getNewestApplication(user) {
  const { items } = await user.sendRequest('GET', '/applications');
  return items[0] && user.sendRequest('GET', `/applications/${items[0].id}`);
}

/** Opens the type screen of a new account's card. */
export async function openTypeScreen(page, cardOverrides) {
  const user = await createUser();
  const card = await createCard(user, cardOverrides);
  await openApp(page, user);
  await navigateTo(page, 'ApplicationStart', { cardId: card.id });
  return user;
}

/** Opens a new account's complete draft, which has an ID photo. */
export async function openCompleteDraft(page, overrides, cardOverrides) {
  const user = await createUser();
  const draft = await saveDraft(user, await createCard(user, cardOverrides), overrides);
  await uploadAttachment(user.sendRequest, { applicationId: draft.id });
  await openApp(page, user);
  await tapButton(page, 'Continue draft');
  return { user, draft };
}

/** Taps Next, and waits for the step that asks `question`. */
export async function continueTo(page, question) {
  await tapButton(page, 'Next');
  await getHeading(page, question).waitFor();
}

/** Focusing the input first removes its mask. */
export async function fillResidentNumber(page, text, label = 'Resident number') {
  await getInput(page, label).focus();
  await getInput(page, label).fill(text);
}

export async function drawOnPad(page) {
  signatureCount += 1;
  const pad = page.locator('canvas');
  await pad.hover({ position: { x: 50, y: 120 + signatureCount } });
  const { x, y } = await pad.boundingBox();
  await page.mouse.down();
  for (const [offsetX, offsetY] of [
    [100, 60],
    [90, 190],
    [170, 90],
    [180, 170],
    [290, 110],
  ]) {
    await page.mouse.move(x + offsetX, y + offsetY);
  }
  await page.mouse.up();
}

/** `signer` is `Applicant` or `Agent`. */
export async function signAs(page, signer) {
  await tapButton(page, `${signer}'s signature: Tap to sign`);
  await drawOnPad(page);
  await tapButton(page, 'Done');
  await getButton(page, `${signer}'s signature: Sign again`).waitFor();
}

export async function fillApplicant(page, residentNumber = APPLICANT_RESIDENT_NUMBER) {
  await continueTo(page, 'Who needs care?');
  await fillResidentNumber(page, residentNumber);
  await getInput(page, 'Phone number').fill('063 000 1234');
  await continueTo(page, 'Where do they live?');
}

/** Answers from the first step to the mail step, as a daughter who is also the guardian. */
export async function fillPeople(page, applicantNumber) {
  await fillApplicant(page, applicantNumber);
  await continueTo(page, 'Tell us about the agent');
  await getInput(page, 'Full name').fill('이지은');
  await fillResidentNumber(page, AGENT_RESIDENT_NUMBER);
  await tapButton(page, 'Same as the applicant');
  await tapButton(page, 'Daughter');
  await continueTo(page, 'Is there a guardian?');
  await tapRadio(page, 'The agent is the guardian');
  await continueTo(page, 'Where should the result go?');
}

export async function fillHealthAndId(page, idTitle = "Agent's ID") {
  await continueTo(page, 'Any treatment for these in the last 6 months?');
  await tapRadio(page.getByRole('radiogroup', { name: 'Infectious disease' }), 'No');
  await tapRadio(page.getByRole('radiogroup', { name: 'Mental illness' }), 'Yes');
  await continueTo(page, 'Add the documents');
  await attachPhoto(page, idTitle);
}

export async function signAndReview(page, signers = ['Applicant', 'Agent']) {
  await continueTo(page, 'Sign the form');
  for (const signer of signers) await signAs(page, signer);
  await tapButton(page, 'Review');
}

/** Taps Send, and waits until the screen reports the delivery. */
export async function sendFax(page) {
  await tapButton(page, 'Send by fax');
  await expect(getHeading(page, 'Your fax was delivered')).toBeVisible({ timeout: 60_000 });
}

/** Returns the preview's stand-ins for the phone's files and its secure store, each as one text. */
export async function readDeviceStorage(page) {
  const entries = await page.evaluate(() => Object.entries(localStorage));
  const joinEntries = (isSecure) =>
    entries.filter(([key]) => key.startsWith('secure:') === isSecure).join('\n');
  return { files: joinEntries(false), secureStore: joinEntries(true) };
}
