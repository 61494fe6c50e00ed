import { test } from '@playwright/test';
import { createCard, createUser } from '../support/api.js';
import {
  getButton,
  getInput,
  getText,
  navigateTo,
  openApp,
  tapButton,
  tapRadio,
} from '../support/app.js';
import { captureQueryStates, captureScreen } from '../support/capture.js';

test('cost calculator', async ({ page, context }) => {
  const user = await createUser();
  const { id: cardId } = await createCard(user, { grade: '3' });
  await openApp(page, user);
  await navigateTo(page, 'CostCalculator', { cardId });
  await getText(page, "김순자's grade").waitFor();
  await captureScreen(page, 'costs/calculator');

  await tapButton(page, 'Increase Hours per visit');
  await captureScreen(page, 'costs/calculator-impossible');
  await tapButton(page, 'Decrease Hours per visit');

  await tapButton(page, /^Reduction/);
  await captureScreen(page, 'costs/reductions');
  await tapRadio(page, /^40% off/);

  await tapButton(page, 'Add another service');
  await tapRadio(page, 'Grade 4');
  await captureScreen(
    page,
    'costs/calculator-over-cap',
    page.getByRole('radio', { name: 'Grade 4' }),
  );
  await tapButton(page, 'Remove service 2');

  await tapButton(page, /^Service/);
  await captureScreen(page, 'costs/services');
  await tapRadio(page, 'Nursing home');
  await context.setOffline(true);
  await captureScreen(page, 'costs/calculator-facility-offline');
});

test('fee tables', async ({ page }) => {
  await openApp(page, await createUser('operator'));
  await navigateTo(page, 'FeeTables');
  await captureScreen(page, 'costs/fee-tables');

  await tapButton(page, /^Add \d+$/);
  await captureScreen(page, 'costs/fee-add-year');
  await tapButton(page, 'Cancel');

  await tapButton(page, /^2027 fees/);
  await captureScreen(page, 'costs/fee-year');

  await tapButton(page, /^Day and night care/);
  await getInput(page, 'Grade 2').first().fill('40.090');
  await tapButton(page, 'Save');
  await captureScreen(page, 'costs/fee-editor-invalid');

  await tapButton(page, 'Back');
  await tapButton(page, 'Leave');
  await getButton(page, /^Monthly cap/).waitFor();
  await tapButton(page, 'Back');
  await captureQueryStates(page, 'costs/fee-tables');
});

for (const [routeName, name] of [
  ['FeeYear', 'fee-year'],
  ['FeeEditor', 'fee-editor'],
]) {
  test(`${name} states`, async ({ page }) => {
    await openApp(page, await createUser('operator'));
    await navigateTo(page, routeName, { year: 2027, section: 'monthlyCap' });
    await getText(page, 'Monthly cap').waitFor();
    await captureQueryStates(page, `costs/${name}`);
  });
}
