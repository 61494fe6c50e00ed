import { test } from '@playwright/test';
import { createUser } from '../support/api.js';
import { getInput, getText, openApp, tapButton, tapRadio, tapTab } from '../support/app.js';
import {
  captureAllStates,
  captureQueryStates,
  captureScreen,
  mockEmptyList,
} from '../support/capture.js';

async function openTab(page, role, tabName) {
  await openApp(page, await createUser(role));
  await tapTab(page, tabName);
}

test('news lists', async ({ page }) => {
  await openTab(page, 'family', 'News');
  await captureAllStates(page, 'content/articles');
  await tapRadio(page, 'Cases');
  await captureScreen(page, 'content/cases');
  await tapRadio(page, 'Events');
  await captureScreen(page, 'content/events');

  await mockEmptyList(page, '/events');
  await tapRadio(page, 'Upcoming');
  await captureScreen(page, 'content/events-empty');
  await captureQueryStates(page, 'content/news');
});

test('news without articles', async ({ page }) => {
  await mockEmptyList(page, '/articles');
  await openTab(page, 'family', 'News');
  await captureScreen(page, 'content/articles-empty');
  await tapRadio(page, 'Cases');
  await captureScreen(page, 'content/cases-empty');
});

test('article', async ({ page }) => {
  await openTab(page, 'family', 'News');
  await tapButton(page, /신청부터 결과까지/);
  await captureScreen(page, 'content/article');
  await captureQueryStates(page, 'content/article');
});

test('event', async ({ page }) => {
  await openTab(page, 'family', 'News');
  await tapRadio(page, 'Events');
  await tapButton(page, /큰 글씨/);
  await captureScreen(page, 'content/event');
  await tapButton(page, 'Join');
  await getText(page, "You've joined.").waitFor();
  await captureScreen(page, 'content/event-joined');
  await captureQueryStates(page, 'content/event');
});

test('article publishing', async ({ page }) => {
  await openTab(page, 'operator', 'Content');
  await captureScreen(page, 'content/publishing');
  await tapButton(page, /신청부터 결과까지/);
  await captureAllStates(page, 'content/article-editor');
  await tapButton(page, 'Preview');
  await captureScreen(page, 'content/article-preview');
  await tapButton(page, 'Close');
  await tapButton(page, 'Back');
  await captureQueryStates(page, 'content/publishing');
});

test('event publishing', async ({ page }) => {
  const entrant = await createUser();
  const { items } = await entrant.sendRequest('GET', '/events?phase=open');
  await entrant.sendRequest('PUT', `/events/${items.at(-1).id}/entry`);
  await openTab(page, 'operator', 'Content');
  await tapRadio(page, 'Events');
  await tapButton(page, /큰 글씨/);
  await getInput(page, 'End date').fill('20200101');
  await tapButton(page, 'Save');
  await captureScreen(page, 'content/event-editor-invalid');
  await tapButton(page, /Entrants/);
  await captureScreen(page, 'content/event-entrants');
  await captureQueryStates(page, 'content/event-entrants');
});

test('first article', async ({ page }) => {
  await mockEmptyList(page, '/articles');
  await openTab(page, 'operator', 'Content');
  await captureScreen(page, 'content/publishing-empty');
  await tapButton(page, 'Write an article');
  await tapButton(page, 'Publish');
  await captureScreen(page, 'content/article-editor-invalid');
});

test('editor states', async ({ page }) => {
  await mockEmptyList(page, '/entries');
  await openTab(page, 'operator', 'Content');
  await tapRadio(page, 'Events');
  await tapButton(page, /큰 글씨/);
  await tapButton(page, /Entrants/);
  await captureScreen(page, 'content/event-entrants-empty');
  await tapButton(page, 'Back');
  await captureScreen(page, 'content/event-editor');
  await tapButton(page, 'Unpublish');
  await captureScreen(page, 'content/unpublish');
  await tapButton(page, 'Cancel');
  await captureQueryStates(page, 'content/editor');
});
