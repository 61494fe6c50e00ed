import { openApp, tapButton, tapRadio, tapTab } from './app.js';

export async function openCenterSearch(page, user) {
  await openApp(page, user);
  await tapTab(page, 'Centers');
}

export function getCenterItems(page) {
  return page.getByRole('button', { name: /Rated [A-E]|Not rated/ });
}

export async function selectFilter(page, chipLabel, optionLabel) {
  await tapButton(page, chipLabel);
  await tapRadio(page, optionLabel);
}
