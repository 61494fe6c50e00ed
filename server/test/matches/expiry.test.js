import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tasks } from '../../src/modules/matches/jobs.js';
import {
  createAcceptedMatch,
  createRequestedMatch,
  listRecordNotificationTypes,
  requestMatch,
} from '../support/matches.js';
import { DAY_MS, startTestServer } from '../support/testServer.js';

const server = await startTestServer();

test('accepts a request until the last millisecond of its seventh day', async () => {
  const { partner, matchPath } = await createRequestedMatch(server);

  server.clock.advanceTime(7 * DAY_MS - 1);

  assert.equal((await partner.post(`${matchPath}/accept`)).json().status, 'accepted');
});

test('treats a request as expired after 7 days, before the job has run', async () => {
  const { family, partner, matchPath } = await createRequestedMatch(server);

  server.clock.advanceTime(7 * DAY_MS);

  assert.equal((await family.get(matchPath)).json().status, 'expired');
  assert.equal((await partner.post(`${matchPath}/accept`)).json().code, 'match_expired');
  assert.equal((await partner.get('/partner/matches')).json().newCount, 0);
});

test('notifies both sides once, however often the job runs', async () => {
  const { family, partner, match } = await createRequestedMatch(server);
  server.clock.advanceTime(7 * DAY_MS);

  await Promise.all([tasks.expireMatchRequests(server), tasks.expireMatchRequests(server)]);

  assert.deepEqual(await listRecordNotificationTypes(family, match), ['matchExpired']);
  assert.deepEqual(await listRecordNotificationTypes(partner, match), [
    'matchRequested',
    'matchUnanswered',
  ]);
});

test('does not expire an accepted match', async () => {
  const { family, matchPath } = await createAcceptedMatch(server);
  server.clock.advanceTime(8 * DAY_MS);

  await tasks.expireMatchRequests(server);

  assert.equal((await family.get(matchPath)).json().status, 'accepted');
});

test('allows a new request after expiry, before the job has run', async () => {
  const { family, partner, card } = await createRequestedMatch(server);
  server.clock.advanceTime(7 * DAY_MS);

  const match = await requestMatch(family, { cardId: card.id, centerId: partner.centerId });

  assert.equal(match.status, 'requested');
});

test('expires an overdue request whose family has deleted its account', async () => {
  const { family, partner, match } = await createRequestedMatch(server);
  server.clock.advanceTime(7 * DAY_MS);
  await family.delete('/account');

  await tasks.expireMatchRequests(server);

  assert.ok((await listRecordNotificationTypes(partner, match)).includes('matchUnanswered'));
});
