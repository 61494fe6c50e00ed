import { randomUUID } from 'node:crypto';
import { saveCard } from '../../src/modules/cards/service.js';
import { requestMatch, respondToMatch } from '../../src/modules/matches/service.js';
import { submitClaim } from '../../src/modules/partners/claimService.js';
import { reviewClaim } from '../../src/modules/partners/reviewService.js';
import { buildCardFields } from '../fixtures/cards.js';
import {
  buildClaimFields,
  buildMatchFields,
  buildRegistrationFields,
} from '../fixtures/matches.js';
import { getSampleCenterId } from '../fixtures/sampleCenters.js';
import { createUser } from '../fixtures/users.js';
import { TEST_PHONES_BY_ROLE } from '../testLogins.js';

const DAY_MS = 86_400_000;
const CENTER_ID = getSampleCenterId(0);
const SAMPLE_REQUESTS = [
  {
    card: { name: '최말순', grade: '3', address: '전북특별자치도 전주시 완산구 효자동2가 21-7' },
    ageDays: 5,
  },
  {
    card: {
      name: '박영호',
      sex: 'male',
      relation: 'father',
      address: '전북특별자치도 전주시 완산구 삼천동1가 88-2',
    },
    match: {
      serviceType: 'dayNightCare',
      preferredDays: [],
      note: '주간보호 차량이 오는지 궁금해요.',
    },
    ageDays: 1,
  },
  {
    card: { name: '정복례', grade: '4', address: '전북특별자치도 전주시 완산구 서신동 14-3' },
    match: { preferredDays: ['tue', 'thu'], note: '병원에 함께 가 주실 분을 찾아요.' },
    ageDays: 3,
    response: 'accepted',
  },
];

async function createClaim(dependencies, { phone, fields }) {
  const user = await createUser(dependencies, { role: 'center', phone });
  return submitClaim(dependencies, { claimId: randomUUID(), userId: user.id, fields });
}

async function createRequest(dependencies, { card, match, ageDays, response }) {
  const { id: ownerId } = await createUser(dependencies, { role: 'family' });
  const [cardId, matchId] = [randomUUID(), randomUUID()];
  await saveCard(dependencies, { cardId, ownerId, fields: buildCardFields(card) });

  const clock = { now: () => new Date(dependencies.clock.now() - ageDays * DAY_MS) };
  const fields = buildMatchFields({ cardId, centerId: CENTER_ID, ...match });
  await requestMatch({ ...dependencies, clock }, { matchId, ownerId, fields });
  if (response) {
    await respondToMatch(dependencies, { matchId, centerId: CENTER_ID, status: response });
  }
}

/** Approves the center test login, sends it requests, and leaves two claims for the operator. */
export default async function seedMatches(dependencies) {
  if (await dependencies.database.queryRow('SELECT FROM matches LIMIT 1')) return;

  const claim = await createClaim(dependencies, {
    phone: TEST_PHONES_BY_ROLE.center,
    fields: buildClaimFields({ centerId: CENTER_ID }),
  });
  await reviewClaim(dependencies, { claimId: claim.id, operatorId: null, action: 'approve' });
  for (const request of SAMPLE_REQUESTS) await createRequest(dependencies, request);

  await createClaim(dependencies, { fields: buildRegistrationFields({ contactName: '한경희' }) });
  await createClaim(dependencies, {
    fields: buildClaimFields({
      centerId: getSampleCenterId(100),
      contactName: '서동민',
      centerPhone: '02-000-5678',
    }),
  });
}
