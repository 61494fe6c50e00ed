import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildApplicationFields } from '../../dev/fixtures/applications.js';
import { buildCardFields } from '../../dev/fixtures/cards.js';
import { buildDecisionFields } from '../../dev/fixtures/delivery.js';
import { buildJobPostFields } from '../../dev/fixtures/hiring.js';
import { buildClaimFields, buildMatchFields } from '../../dev/fixtures/matches.js';
import { buildAttachmentForm } from '../../dev/fixtures/packets.js';
import { buildQuickTestFields } from '../../dev/fixtures/testResults.js';
import { buildVoiceUpload } from '../../dev/fixtures/voice.js';
import { createDraft } from '../support/applications.js';
import { createSentOffer } from '../support/hiring.js';
import { createClaimant } from '../support/matches.js';
import { createPopulatedFamily } from '../support/populatedAccount.js';
import { startTestServer } from '../support/testServer.js';

// Every user of the admitted roles may use these, so their records have no owner to protect.
const SHARED_RESOURCES = ['articles', 'centers', 'events'];
const SHARED_OPERATIONS = {
  getJobPost: 'worker',
  getResume: 'partner',
  retryFax: 'operator',
  approveCenterClaim: 'operator',
  rejectCenterClaim: 'operator',
  revokeCenterClaim: 'operator',
};

const server = await startTestServer();
const owned = await createPopulatedFamily(server);
const hiring = await createSentOffer(server);
const { claim } = await createClaimant(server);
const [notification] = (await owned.family.get('/notifications')).json().items;

const idsByResource = {
  applications: owned.applicationIds,
  attachments: [owned.attachment.id],
  cards: [owned.card.id],
  'center-claims': [claim.id],
  faxes: owned.applicationIds,
  'job-posts': [hiring.post.id],
  matches: [owned.match.id],
  notifications: [notification.id],
  offers: [hiring.offer.id],
  resumes: [hiring.worker.resume.id],
  'test-results': [owned.testResult.id],
  'voice-results': [owned.voiceResult.id],
};

const otherHiring = await createSentOffer(server);
const otherClients = {
  family: await server.createClient('family'),
  operator: await server.createClient('operator'),
  unapprovedCenter: await server.createClient('center'),
  partner: otherHiring.partner,
  worker: otherHiring.worker,
};
const otherDraft = await createDraft(otherClients.family);
await otherHiring.partner.post(`${otherHiring.offerPath}/withdraw`);

// Each body is valid for its sender, so that only the id in the path can cause the refusal.
const bodiesByOperation = {
  createVoiceResult: buildVoiceUpload(),
  markFiledElsewhere: { filedDate: '2027-01-09' },
  recordDecision: buildDecisionFields('2027-01-09'),
  rejectCenterClaim: { reason: 'unverified' },
  requestMatch: buildMatchFields({ cardId: otherDraft.cardId, centerId: hiring.partner.centerId }),
  saveApplication: buildApplicationFields({ cardId: otherDraft.cardId }),
  saveAttachment: buildAttachmentForm({ applicationId: otherDraft.id }),
  saveCard: buildCardFields(),
  saveJobPost: buildJobPostFields(),
  saveTestResult: buildQuickTestFields(),
  sendApplication: { packetId: owned.packet.id },
  sendOffer: otherHiring.offerFields,
  submitCenterClaim: buildClaimFields({ centerId: claim.centerId }),
  updateFollowUp: { isReceiptConfirmed: true },
};

const operations = Object.entries(server.app.swagger().paths)
  .flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { operationId }]) => ({
      path,
      method,
      operationId,
      resource: path.split('/')[1],
    })),
  )
  .filter(({ path, resource }) => path.includes('{id}') && !SHARED_RESOURCES.includes(resource));

for (const { path, method, operationId, resource } of operations) {
  test(`${operationId} refuses another user and another role`, async () => {
    const senders = Object.entries(otherClients).filter(
      ([name]) => name !== SHARED_OPERATIONS[operationId],
    );

    for (const id of idsByResource[resource]) {
      const url = path.replace('{id}', id).replace('{pageNumber}', '1');
      for (const [name, client] of senders) {
        const { statusCode, body } = await client[method](url, bodiesByOperation[operationId]);
        assert.ok([403, 404].includes(statusCode), `${name} received ${statusCode}: ${body}`);
      }
    }
  });
}
