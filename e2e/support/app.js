import { API_URL } from './urls.js';
import { sendDevRequest } from './api.js';

function prepareDevice({ apiUrl, token, account }) {
  globalThis.previewApiUrl = apiUrl;
  const isFirstLoad = !localStorage.getItem('auth.json');
  if (token && isFirstLoad) {
    localStorage.setItem('secure:sessionToken', token);
    localStorage.setItem('auth.json', JSON.stringify({ state: { account }, version: 1 }));
  }
}

/** Opens the preview, signed in as `user` if one is given. */
export async function openApp(page, user) {
  await page.addInitScript(prepareDevice, {
    apiUrl: API_URL,
    token: user?.token,
    account: user?.account,
  });
  await page.goto('/');
}

export async function navigateTo(page, ...route) {
  await page.waitForFunction(() => globalThis.preview?.navigationRef.isReady());
  await page.evaluate(
    (routeArguments) => globalThis.preview.navigationRef.navigate(...routeArguments),
    route,
  );
}

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
export const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });
export const getInput = (scope, name) => scope.getByRole('textbox', { name, exact: true });

/** Finds text on the current screen. The screens below it stay in the DOM. */
export function getText(page, text) {
  return page.getByText(text).and(page.locator(':not([aria-hidden="true"] *, [inert] *):visible'));
}

/** Waits until the preview's stand-in for the phone's files holds `text`. */
export function waitForStoredText(page, text) {
  return page.waitForFunction((value) => JSON.stringify({ ...localStorage }).includes(value), text);
}

export const tapButton = (scope, name) => getButton(scope, name).click();
export const tapTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();
export const tapRadio = (scope, name) => scope.getByRole('radio', { name, exact: true }).click();
export const tapCheckbox = (scope, name) => scope.getByRole('checkbox', { name }).click();

export async function signIn(page, phone) {
  await getInput(page, 'Mobile number').fill(phone);
  await tapButton(page, 'Send code');
  await getInput(page, '6-digit code').waitFor();
  const { smsCode } = await sendDevRequest('GET', `/sms-codes/${phone}`);
  await getInput(page, '6-digit code').fill(smsCode);
}

export async function completeSignUp(page, roleLabel = 'Family') {
  await tapRadio(page, roleLabel);
  await tapButton(page, 'Next');
  await tapCheckbox(page, 'personal data');
  await tapCheckbox(page, 'health data');
  await tapButton(page, 'Agree and start');
}

/** Adds the card of 김순자, born 1940-03-15, from Home. */
export async function addMotherCard(page) {
  await tapButton(page, 'Add a family card');
  await getInput(page, 'Name').fill('김순자');
  await getInput(page, 'Date of birth').fill('19400315');
  await tapRadio(page, 'Female');
  await tapButton(page, /Relation to me/);
  await tapRadio(page, 'Mother');
  await tapButton(page, /Home address/);
  await getInput(page, 'Address or neighborhood').fill('전북 전주시 완산구 효자동1가 123-4');
  await tapButton(page, /전북특별자치도/);
  await tapButton(page, 'Save');
}
