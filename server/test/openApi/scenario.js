import { randomUUID } from 'node:crypto';
import { MAX_FAX_ATTEMPT_COUNT } from '@naranhi/domain';
import { buildApplicationFields } from '../../dev/fixtures/applications.js';
import { buildCardFields } from '../../dev/fixtures/cards.js';
import { buildArticleFields, buildEventFields } from '../../dev/fixtures/content.js';
import { buildBranchRouteFields, buildDecisionFields } from '../../dev/fixtures/delivery.js';
import { drawIdentityPhoto } from '../../dev/fixtures/documents.js';
import { buildFeeChanges } from '../../dev/fixtures/fees.js';
import { buildJobPostFields, buildResumeFields } from '../../dev/fixtures/hiring.js';
import {
  buildMatchFields,
  buildProfileFields,
  buildRegistrationFields,
} from '../../dev/fixtures/matches.js';
import { buildDetailedTestFields } from '../../dev/fixtures/testResults.js';
import { generatePhone } from '../../dev/fixtures/users.js';
import { failAttempts, sendApplication } from '../support/delivery.js';
import { createSentOffer } from '../support/hiring.js';
import { createClaimant, requestMatch } from '../support/matches.js';
import { createPopulatedFamily } from '../support/populatedAccount.js';
import { createRecord } from '../support/records.js';
import { buildExample } from './inputs.js';

// These treat a known id as a repeat and can skip the body, so each request gets a new id.
const CREATING_OPERATION_IDS = [
  'createVoiceResult',
  'requestMatch',
  'saveAttachment',
  'saveTestResult',
  'sendOffer',
  'submitCenterClaim',
];

const { lat, lng, regionCode } = buildCardFields();

/** Returns one client per role, and the id of a record of theirs for each collection. */
async function createRecords(server) {
  const { partner: center, worker, post, offer } = await createSentOffer(server);
  const { family, card, applicationIds, attachment, packet, testResult, voiceResult } =
    await createPopulatedFamily(server);
  const [draftId, , sentApplicationId] = applicationIds;
  const match = await requestMatch(family, { cardId: card.id, centerId: center.centerId });
  const operator = await server.createClient('operator');
  const failedDelivery = await sendApplication(family, { cardId: card.id });
  await failAttempts(server, MAX_FAX_ATTEMPT_COUNT);

  const ids = {
    applications: draftId,
    articles: (await createRecord(operator, '/articles', buildArticleFields())).id,
    attachments: attachment.id,
    cards: card.id,
    'center-claims': (await createClaimant(server)).claim.id,
    centers: center.centerId,
    events: (await createRecord(operator, '/events', buildEventFields(server.clock.now()))).id,
    faxes: sentApplicationId,
    failedFaxes: failedDelivery.applicationId,
    'job-posts': post.id,
    matches: match.id,
    notifications: (await family.get('/notifications')).json().items[0].id,
    offers: offer.id,
    packets: packet.id,
    resumes: worker.resume.id,
    'test-results': testResult.id,
    'voice-results': voiceResult.id,
  };
  return { clients: { family, center, worker, operator }, ids };
}

async function buildValidBodies(server, { clients, ids }) {
  const cardId = ids.cards;
  const phone = generatePhone();
  return {
    confirmBranchRoute: buildBranchRouteFields(),
    markFiledElsewhere: { filedDate: '2027-01-09' },
    recordDecision: buildDecisionFields('2027-01-09'),
    requestMatch: buildMatchFields({ cardId, centerId: ids.centers }),
    requestSignInCode: { phone },
    saveApplication: buildApplicationFields({ cardId }),
    saveArticle: buildArticleFields(),
    saveAttachment: {
      applicationId: ids.applications,
      kind: 'doctorNote',
      file: await drawIdentityPhoto(),
    },
    saveCard: buildCardFields(),
    saveEvent: buildEventFields(server.clock.now()),
    saveJobPost: buildJobPostFields(),
    savePartnerPin: { lat, lng },
    savePartnerProfile: buildProfileFields(),
    saveResume: buildResumeFields(),
    saveTestResult: buildDetailedTestFields({ cardId }),
    sendApplication: { packetId: ids.packets },
    sendOffer: { jobPostId: ids['job-posts'], workerId: clients.worker.account.id },
    submitCenterClaim: buildRegistrationFields(),
    updateFeeTable: buildFeeChanges(),
    verifySignInCode: { phone, code: '000000' },
  };
}

/** Returns the key in `ids` of the record whose state admits the operation at `path`. */
function getCollectionName(path) {
  if (path.endsWith('/filed-elsewhere')) return 'failedFaxes';
  return /\/(delivery|follow-up|decision|doctor-note)$/.test(path) ? 'faxes' : path.split('/')[1];
}

/** Creates records, so that a request with one malformed field gets past every other check. */
export async function createScenario(server) {
  const { clients, ids } = await createRecords(server);
  const validBodies = await buildValidBodies(server, { clients, ids });

  function buildValidInput({ operationId, path, schemas }) {
    const recordId = ids[getCollectionName(path)];
    const id = CREATING_OPERATION_IDS.includes(operationId) || !recordId ? randomUUID : recordId;
    return {
      params: { ...buildExample(schemas.params), id, regionCode, year: 2027 },
      query: { ...buildExample(schemas.query), lat, lng },
      body: validBodies[operationId] ?? (schemas.body && buildExample(schemas.body)),
    };
  }

  return { clients, recordIds: Object.values(ids), buildValidInput };
}
