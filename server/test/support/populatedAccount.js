import { randomUUID } from 'node:crypto';
import { buildEventFields } from '../../dev/fixtures/content.js';
import { createCard } from './cards.js';
import { confirmAllBranches, deliverQueuedFaxes, sendApplication } from './delivery.js';
import { createRequestedMatch } from './matches.js';
import { createReviewedApplication } from './packets.js';
import { createTestResult } from './testResults.js';
import { createVoiceResult } from './voice.js';

/** Creates a family account that owns one record of every kind, and a deleted card. */
export async function createPopulatedFamily(server) {
  const { family, card, match } = await createRequestedMatch(server);
  const cardId = card.id;

  const deletedCard = await createCard(family, { name: '박영호' });
  await family.delete(`/cards/${deletedCard.id}`);

  const operator = await server.createClient('operator');
  const eventPath = `/events/${randomUUID()}`;
  await operator.put(eventPath, buildEventFields(server.clock.now()));
  await family.put(`${eventPath}/entry`);
  await family.put('/push-device', { platform: 'android', token: `device-${family.account.id}` });

  await confirmAllBranches(server);
  const sentDelivery = await sendApplication(family, { cardId });
  await deliverQueuedFaxes(server);
  const queuedDelivery = await sendApplication(family, { cardId });
  const { application: draft, packet } = await createReviewedApplication(family, { cardId });
  const [attachment] = (await family.get(`/applications/${draft.id}/attachments`)).json().items;

  return {
    family,
    card,
    match,
    packet,
    attachment,
    applicationIds: [draft.id, queuedDelivery.applicationId, sentDelivery.applicationId],
    testResult: await createTestResult(family, { cardId }),
    voiceResult: await createVoiceResult(family, { cardId }),
  };
}
