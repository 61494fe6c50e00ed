import { test } from '@playwright/test';
import { getSampleCenterId } from '../../server/dev/fixtures/sampleCenters.js';
import { createCard, createUser } from '../support/api.js';
import { getButton, getText, navigateTo, openApp, tapButton, tapRadio } from '../support/app.js';
import {
  captureAllStates,
  captureQueryStates,
  captureScreen,
  mockEmptyList,
} from '../support/capture.js';
import { openCenterSearch, selectFilter } from '../support/centers.js';

test('center search', async ({ page }) => {
  const user = await createUser();
  await createCard(user);
  await openCenterSearch(page, user);
  await selectFilter(page, 'Distance', 'Within 3 km');
  await getText(page, /centers, nearest first/).waitFor();
  await captureScreen(page, 'centers/search');

  await tapButton(page, 'Open the full map');
  await captureAllStates(page, 'centers/map');
  await getButton(page, /centers? in/)
    .first()
    .dispatchEvent('click');
  await captureAllStates(page, 'centers/map-point', ['centers', 'search']);
  await tapButton(page, 'Close');
  await tapButton(page, 'Back');

  await tapButton(page, "김순자's home");
  await captureScreen(page, 'centers/origin');
  await tapRadio(page, 'Near me');
  await getButton(page, 'Open phone settings').waitFor();
  await captureScreen(page, 'centers/location-denied');
  await selectFilter(page, "김순자's home", "김순자's home");

  await tapButton(page, 'Service');
  await captureScreen(page, 'centers/service-filter');
  await tapRadio(page, 'Short stay');
  await selectFilter(page, 'Within 3 km', 'Within 1 km');
  await selectFilter(page, 'Rating', 'A only');
  await getButton(page, 'Widen to 3 km').waitFor();
  await captureScreen(page, 'centers/search-empty');
  await captureQueryStates(page, 'centers/search');
});

test('center search without a card', async ({ page }) => {
  await openCenterSearch(page, await createUser());
  await getButton(page, 'Search near me').waitFor();
  await captureScreen(page, 'centers/search-no-card');
});

test('center search before the list is imported', async ({ page }) => {
  const user = await createUser();
  await createCard(user);
  await mockEmptyList(page, '/centers');
  await openCenterSearch(page, user);
  await getText(page, 'No centers are listed yet').waitFor();
  await captureScreen(page, 'centers/search-no-centers');
});

test('center detail', async ({ page }) => {
  await openApp(page, await createUser());
  const scenarios = [
    { name: 'detail-unlisted-phone', sampleIndex: 135, buttonLabel: 'Look up the number' },
    { name: 'detail', sampleIndex: 112, buttonLabel: 'Call' },
    { name: 'detail-partner', sampleIndex: 0, buttonLabel: 'Request match' },
  ];
  for (const { name, sampleIndex, buttonLabel } of scenarios) {
    await navigateTo(page, 'CenterDetail', { centerId: getSampleCenterId(sampleIndex) });
    await getButton(page, buttonLabel).waitFor();
    await captureScreen(page, `centers/${name}`);
  }
  await captureQueryStates(page, 'centers/detail');
});
