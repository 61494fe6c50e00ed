import { formatPhone } from '@naranhi/domain';
import { expect } from '@playwright/test';
import { createUser } from '../support/api.js';
import {
  getButton,
  getInput,
  getText,
  openApp,
  tapButton,
  tapCheckbox,
  tapRadio,
  tapTab,
} from '../support/app.js';
import {
  createJobPost,
  createOffer,
  createPartner,
  createWorker,
  openNotification,
} from '../support/consoles.js';
import { test } from '../support/twoDevices.js';

test('acceptance 12: a care worker accepts an offer, and the center sees the new status', async ({
  page,
  otherPage: centerPage,
}) => {
  const partner = await createPartner();
  const worker = await createWorker();
  await createOffer(partner, worker);
  await openApp(centerPage, partner);
  await tapTab(centerPage, 'Jobs');
  await tapRadio(centerPage, 'Offers sent');
  await expect(getButton(centerPage, /이정숙.*Awaiting reply/)).toBeVisible();

  await openApp(page, worker);
  await tapTab(page, 'Offers');
  await tapButton(page, /Please reply/);
  await tapButton(page, 'Accept');
  await tapButton(page, 'Accept offer');

  await expect(getText(page, 'You accepted this offer')).toBeVisible();
  await openNotification(centerPage, 'A care worker accepted your offer');
  await expect(getText(centerPage, formatPhone(worker.account.phone))).toBeVisible();
  await tapButton(centerPage, 'Back');
  await tapButton(centerPage, 'Back');
  await expect(getButton(centerPage, /이정숙.*Accepted/)).toBeVisible();
});

test('a center posts a job, offers it, and closing the post withdraws the offer', async ({
  page,
}) => {
  const worker = await createWorker({ name: '남궁옥희', areas: ['50130'] });
  await openApp(page, await createPartner());
  await tapTab(page, 'Jobs');
  await tapButton(page, 'Post a job');
  await getInput(page, 'Title').fill('서귀포 오전 돌봄');
  await tapButton(page, /^Area/);
  await tapButton(page, 'Change province');
  await tapRadio(page, '제주특별자치도');
  await tapRadio(page, '서귀포시');
  await getInput(page, 'Pay in won').fill('13000원');
  await tapCheckbox(page, 'Monday');
  await getInput(page, 'Start time').fill('9');
  await getInput(page, 'End time').fill('12');
  await tapButton(page, 'Publish');

  await tapButton(page, /서귀포 오전 돌봄.*₩13,000 an hour/);
  await tapButton(page, 'Find care workers');
  await tapButton(page, /남궁옥희/);
  await tapButton(page, 'Send an offer');
  await tapButton(page, /서귀포 오전 돌봄/);
  await tapButton(page, 'Send offer');
  await tapButton(page, /Awaiting reply/);
  await tapButton(page, /₩13,000 an hour/);
  await tapButton(page, 'Close this post');
  await tapButton(page, 'Close post');

  await expect(getText(page, 'This post is closed.')).toBeVisible();
  expect((await worker.sendRequest('GET', '/offers')).items).toMatchObject([
    { status: 'withdrawn' },
  ]);
});

test('a new résumé stays hidden, and filters the job list', async ({ page }) => {
  await createJobPost(await createPartner(), { title: '제주시 오전 돌봄', area: '50110' });
  await openApp(page, await createUser('worker'));

  await tapButton(page, 'Write my résumé');
  await getInput(page, 'Name').fill('고순덕');
  await getInput(page, 'License number').fill('제2018-0004567호');
  await tapButton(page, 'Next');
  await tapButton(page, 'Add an area');
  await tapRadio(page, '제주특별자치도');
  await tapRadio(page, '제주시');
  await tapButton(page, 'Next');
  await tapCheckbox(page, 'Home care');
  await tapButton(page, 'Next');
  await expect(getText(page, '2018-*******')).toBeVisible();
  await tapButton(page, 'Next');
  await tapButton(page, 'Save');

  await expect(getButton(page, /₩/)).toHaveText([/제주시 오전 돌봄/]);
  await tapTab(page, 'Résumé');
  await expect(page.getByRole('switch', { name: 'Show to centers' })).not.toBeChecked();
});
