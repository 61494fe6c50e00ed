import { test } from '@playwright/test';
import { createUser } from '../support/api.js';
import { getButton, getInput, navigateTo, openApp, tapButton, tapRadio } from '../support/app.js';
import {
  captureAllStates,
  captureQueryStates,
  captureScreen,
  mockEmptyList,
} from '../support/capture.js';
import { createReviewedDraft, createSentApplication } from '../support/delivery.js';

async function createWaitingApplication(regionCode) {
  const application = await createReviewedDraft(regionCode);
  await application.removeConfirmation();
  await application.sendPacket();
}

test('faxes', async ({ page }) => {
  await createSentApplication();
  await createWaitingApplication('52130');
  const failedApplication = await createReviewedDraft('52140');
  await failedApplication.setFaxOutcome('failed');
  await failedApplication.sendPacket();
  await failedApplication.waitForStatus('failed');
  await openApp(page, await createUser('operator'));
  await getButton(page, /익산/).waitFor();
  await captureScreen(page, 'fax-operations/faxes');

  await tapButton(page, /익산/);
  await captureScreen(page, 'fax-operations/attempts');
  await tapButton(page, 'Close');

  await mockEmptyList(page, '/faxes');
  await tapRadio(page, 'Sending');
  await captureScreen(page, 'fax-operations/faxes-empty');
  await captureQueryStates(page, 'fax-operations/faxes');
});

test('branch numbers', async ({ page }) => {
  await createWaitingApplication('52180');
  await openApp(page, await createUser('operator'));
  await navigateTo(page, 'BranchNumbers');
  await getButton(page, /정읍시/).waitFor();
  await captureScreen(page, 'fax-operations/branches');

  await tapButton(page, /정읍시/);
  await captureAllStates(page, 'fax-operations/branch-editor');
  await tapButton(page, 'Confirm this number');
  await captureScreen(page, 'fax-operations/branch-confirm');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Back');

  await getInput(page, 'District, branch or number').fill('없는 지역');
  await captureScreen(page, 'fax-operations/branches-empty');
  await captureQueryStates(page, 'fax-operations/branches');
});
