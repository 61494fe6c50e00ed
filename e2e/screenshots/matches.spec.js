import { test } from '@playwright/test';
import { API_URL } from '../support/urls.js';
import { createCard, createUser } from '../support/api.js';
import { getButton, getText, navigateTo, openApp, tapButton, tapRadio } from '../support/app.js';
import { captureAllStates, captureQueryStates, captureScreen } from '../support/capture.js';
import { createPartner, createRequestedMatch } from '../support/consoles.js';

test('match request', async ({ page }) => {
  const { centerId } = await createPartner();
  const family = await createUser();
  await openApp(page, family);
  await navigateTo(page, 'MatchRequest', { centerId });
  await getText(page, 'First, add a family card').waitFor();
  await captureScreen(page, 'matches/request-no-card');

  await createCard(family);
  await page.evaluate(() => globalThis.preview.queryClient.invalidateQueries());
  await getButton(page, 'Send request').waitFor();
  await captureScreen(page, 'matches/request');

  await tapRadio(page, 'Home care');
  await tapButton(page, 'Send request');
  await captureScreen(page, 'matches/request-invalid');
  await captureQueryStates(page, 'matches/request');
});

test('match detail', async ({ page }) => {
  const partner = await createPartner();
  const { family, card, match } = await createRequestedMatch(partner, { grade: '3' });
  await openApp(page, family);
  await navigateTo(page, 'CardDetail', { cardId: card.id });
  await getButton(page, /Awaiting reply/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'matches/card-section');

  await tapButton(page, /Awaiting reply/);
  await captureScreen(page, 'matches/detail-requested');

  await partner.sendRequest('POST', `/matches/${match.id}/accept`);
  await tapButton(page, 'Back');
  await tapButton(page, /Accepted/);
  await getText(page, 'The center accepted').waitFor();
  await captureScreen(page, 'matches/detail-accepted');

  await tapButton(page, 'Cancel this request');
  await captureScreen(page, 'matches/detail-cancel');

  await tapButton(page, 'Cancel request');
  await getButton(page, 'Find other centers').waitFor();
  await captureScreen(page, 'matches/detail-cancelled');
});

test('declined match', async ({ page }) => {
  const partner = await createPartner();
  const { family, match } = await createRequestedMatch(partner);
  await partner.sendRequest('POST', `/matches/${match.id}/decline`);
  // A match that is in the stored list has no loading, error or offline state.
  await page.route(`${API_URL}/matches`, (route) => route.abort());
  await openApp(page, family);
  await navigateTo(page, 'MatchDetail', { matchId: match.id });
  await getButton(page, 'Find other centers').waitFor();
  await captureScreen(page, 'matches/detail-declined');
  await captureQueryStates(page, 'matches/detail');
});

test('a center without requests', async ({ page }) => {
  await openApp(page, await createPartner());
  await page.getByRole('radio', { name: 'Accepted' }).waitFor();
  await captureScreen(page, 'requests/new-empty');
});

test("a center's requests", async ({ page }) => {
  const partner = await createPartner();
  await createRequestedMatch(partner, { grade: '3' });
  await createRequestedMatch(
    partner,
    { name: '박영호' },
    { serviceType: 'dayNightCare', preferredDays: [], note: '주간보호 차량이 오는지 궁금해요.' },
  );
  await openApp(page, partner);
  await tapRadio(page, 'Accepted');
  await captureScreen(page, 'requests/empty');

  await tapRadio(page, 'New 2');
  await captureScreen(page, 'requests/new');

  await tapButton(page, /^김순자/);
  await captureAllStates(page, 'requests/detail-requested');

  await tapButton(page, 'Accept');
  await tapButton(page, 'Accept request');
  await getButton(page, 'Call the family').waitFor();
  await captureScreen(page, 'requests/detail-accepted');

  await tapButton(page, 'Back');
  await tapButton(page, 'Decline');
  await captureScreen(page, 'requests/decline');

  await tapButton(page, 'Decline request');
  await tapRadio(page, 'Accepted');
  await getButton(page, 'Call the family').waitFor();
  await captureScreen(page, 'requests/accepted');

  await tapRadio(page, 'Past');
  await captureScreen(page, 'requests/past');

  await tapButton(page, /Declined/);
  await captureScreen(page, 'requests/detail-declined');
  await tapButton(page, 'Back');
  await captureQueryStates(page, 'requests/list');
});
