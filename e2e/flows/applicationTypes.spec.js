import { expect, test } from '@playwright/test';
import {
  AGENT_RESIDENT_NUMBER,
  APPLICANT_RESIDENT_NUMBER,
} from '../../server/dev/fixtures/formData.js';
import { generatePhone } from '../../server/dev/fixtures/users.js';
import { createCard, createUser } from '../support/api.js';
import {
  addMotherCard,
  completeSignUp,
  getButton,
  getInput,
  getText,
  navigateTo,
  openApp,
  signIn,
  tapButton,
  tapCheckbox,
  tapRadio,
} from '../support/app.js';
import * as form from '../support/applicationForm.js';
import { attachPhoto } from '../support/attachments.js';

test('a daughter signs in, adds her mother, and faxes a first-time application', async ({
  page,
}) => {
  const phone = generatePhone();
  await openApp(page);
  await signIn(page, phone);
  await completeSignUp(page);
  await addMotherCard(page);

  await getButton(page, 'Apply').first().click();
  await tapButton(page, 'Start the form');
  await form.fillPeople(page);
  await form.fillHealthAndId(page);
  await form.signAndReview(page);
  await expect(getText(page, '전주남부지사')).toBeVisible();
  await expect(getButton(page, 'Call 1355')).toBeVisible();
  await form.sendFax(page);

  expect(await form.getNewestApplication(await createUser('family', phone))).toMatchObject({
    type: 'first',
    status: 'sent',
    formData: {
      applicant: { name: '김순자', residentNumber: APPLICANT_RESIDENT_NUMBER },
      agent: { name: '이지은', residentNumber: AGENT_RESIDENT_NUMBER, relationship: '딸' },
      hasInfectiousDisease: false,
      hasMentalIllness: true,
    },
  });
});

test('a renewal needs only resident numbers, illness answers, the ID and signatures', async ({
  page,
}) => {
  const user = await createUser();
  const card = await createCard(user, form.buildGrade(60));
  await form.sendDraft(user, await form.saveDraft(user, card));
  await openApp(page, user);

  await tapButton(page, 'Renew');
  await tapButton(page, 'Start the form');
  await form.continueTo(page, 'Who needs care?');
  await form.fillResidentNumber(page, APPLICANT_RESIDENT_NUMBER);
  await form.continueTo(page, 'Where do they live?');
  await form.continueTo(page, 'Tell us about the agent');
  await form.fillResidentNumber(page, AGENT_RESIDENT_NUMBER);
  await form.continueTo(page, 'Is there a guardian?');
  await form.continueTo(page, 'Where should the result go?');
  await form.fillHealthAndId(page);
  await form.signAndReview(page);
  await form.sendFax(page);

  expect(await form.getNewestApplication(user)).toMatchObject({
    type: 'renewal',
    formData: { agent: { name: '박영호' } },
  });
});

test('a grade change sends an edited common reason, signed by the agent alone', async ({
  page,
}) => {
  const user = await form.openTypeScreen(page, form.buildGrade(400));

  await tapRadio(page, 'Grade change');
  await tapButton(page, 'Start the form');
  await form.fillPeople(page);
  await form.continueTo(page, 'What has changed?');
  await tapCheckbox(page, 'Dementia has worsened');
  const reasonInput = getInput(page, 'Reason on the form');
  await reasonInput.fill(`${await reasonInput.inputValue()} 밤에 배회합니다.`);
  await form.fillHealthAndId(page);
  await form.continueTo(page, 'Sign the form');
  await tapCheckbox(page, "The applicant can't sign");
  await form.signAs(page, 'Agent');
  await tapButton(page, 'Review');
  await form.sendFax(page);

  expect(await form.getNewestApplication(user)).toMatchObject({
    changeType: 'grade',
    formData: { changeReason: '치매 증상이 심해져 항상 돌봄이 필요합니다. 밤에 배회합니다.' },
    signatures: { applicant: null },
  });
});

test('a recipient files a benefit change for herself', async ({ page }) => {
  const user = await form.openTypeScreen(page, { ...form.buildGrade(400), relation: 'self' });

  await tapRadio(page, 'Benefit change');
  await tapButton(page, 'Start the form');
  await form.fillApplicant(page);
  await form.continueTo(page, 'Is there a guardian?');
  await tapRadio(page, 'No guardian');
  await form.continueTo(page, 'Where should the result go?');
  await form.continueTo(page, 'What has changed?');
  await tapCheckbox(page, "Family can't provide care");
  await form.fillHealthAndId(page, "Applicant's ID");
  await expect(getText(page, "Doctor's note")).toHaveCount(0);
  await form.signAndReview(page, ['Applicant']);
  await form.sendFax(page);

  expect(await form.getNewestApplication(user)).toMatchObject({
    changeType: 'benefit',
    formData: { filer: 'self' },
  });
});

test("a first application under 65 continues only with a doctor's note", async ({ page }) => {
  await form.openTypeScreen(page, { birthDate: '1985-05-05' });
  await tapButton(page, 'Start the form');
  await form.fillPeople(page, '850505-6999910');
  await form.fillHealthAndId(page);

  await tapButton(page, 'Next');
  await expect(getText(page, "Under 65, a doctor's note or diagnosis is required.")).toBeVisible();

  await attachPhoto(page, "Doctor's note or diagnosis");
  await form.signAndReview(page);
  await form.sendFax(page);
});

test('a sent application stays readable after its card is deleted', async ({ page }) => {
  const user = await createUser();
  const card = await createCard(user);
  await form.sendDraft(user, await form.saveDraft(user, card));
  await user.sendRequest('DELETE', `/cards/${card.id}`);
  await openApp(page, user);

  await navigateTo(page, 'ApplicationHistory');
  await tapButton(page, /Card deleted/);

  await expect(getText(page, '400315-2******')).toBeVisible();
  await expect(getButton(page, /Edit/)).toHaveCount(0);
});

test('a card that is added from the type screen becomes the applicant', async ({ page }) => {
  await form.openTypeScreen(page, { name: '박영호' });
  await tapButton(page, '박영호');

  await addMotherCard(page);

  await expect(getButton(page, '김순자')).toBeVisible();
});
