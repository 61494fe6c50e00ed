import { randomUUID } from 'node:crypto';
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
import { confirmAllBranches, deliverQueuedFaxes, sendApplication } from '../support/delivery.js';
import { createSentOffer } from '../support/hiring.js';
import { createClaimant, createRecord, createRequestedMatch } from '../support/matches.js';
import { createReviewedApplication } from '../support/packets.js';
import { buildExample } from './inputs.js';

const { lat, lng, regionCode } = buildCardFields();

/** Returns one client per role, and the id of a record of theirs for each collection. */
async function createRecords(server) {
  const { partner: center, worker, post, offer } = await createSentOffer(server);
  const { family, card, match } = await createRequestedMatch(server, center);
  const operator = await server.createClient('operator');
  await confirmAllBranches(server);
  const { applicationId: sentApplicationId } = await sendApplication(family);
  await deliverQueuedFaxes(server);
  const { application: draft, packet } = await createReviewedApplication(family, {
    cardId: card.id,
  });

  const ids = {
    applications: draft.id,
    articles: (await createRecord(operator, '/articles', buildArticleFields())).id,
    cards: card.id,
    'center-claims': (await createClaimant(server)).claim.id,
    centers: center.centerId,
    events: (await createRecord(operator, '/events', buildEventFields(server.clock.now()))).id,
    faxes: sentApplicationId,
    'job-posts': post.id,
    matches: match.id,
    offers: offer.id,
    packets: packet.id,
    resumes: worker.resume.id,
  };
  return { clients: { family, center, worker, operator }, ids };
}

async function buildValidBodies(server, { clients, ids }) {
  const cardId = ids.cards;
  const phone = generatePhone();
  return {
    confirmBranchRoute: buildBranchRouteFields(),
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

/** Creates records, so that a request with one malformed field gets past every other check. */
export async function createScenario(server) {
  const { clients, ids } = await createRecords(server);
  const validBodies = await buildValidBodies(server, { clients, ids });

  function buildValidInput({ operationId, path, schemas }) {
    const needsSentApplication = /\/(delivery|follow-up|decision|doctor-note)$/.test(path);
    const id = ids[needsSentApplication ? 'faxes' : path.split('/')[1]] ?? randomUUID();
    return {
      params: { ...buildExample(schemas.params), id, regionCode, year: 2027 },
      query: { ...buildExample(schemas.query), lat, lng },
      body: validBodies[operationId] ?? (schemas.body && buildExample(schemas.body)),
    };
  }

  return { clients, recordIds: Object.values(ids), buildValidInput };
}
