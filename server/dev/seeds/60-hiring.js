import { randomUUID } from 'node:crypto';
import { saveJobPost } from '../../src/modules/jobPosts/service.js';
import { changeOfferStatus, sendOffer } from '../../src/modules/offers/service.js';
import { saveResume } from '../../src/modules/resumes/service.js';
import { buildJobPostFields, buildResumeFields } from '../fixtures/hiring.js';
import { getSampleCenterId } from '../fixtures/sampleCenters.js';
import { createUser } from '../fixtures/users.js';
import { TEST_PHONES_BY_ROLE } from '../testLogins.js';

const DAY_CARE_POST = {
  title: '주간보호센터 요양보호사',
  serviceType: 'dayNightCare',
  pay: 2_350_000,
  payUnit: 'monthly',
  hoursPerWeek: 40,
  startTime: '08:30',
  endTime: '17:30',
  description: '어르신들의 식사와 프로그램을 도와 드려요. 점심을 드리고, 운전은 하지 않아요.',
};
const AFTERNOON_POST = {
  title: '월·수·금 오후 방문요양',
  pay: 13_500,
  hoursPerWeek: 9,
  weekdays: ['mon', 'wed', 'fri'],
  startTime: '14:00',
  endTime: '17:00',
  description: '혼자 사시는 어르신의 말벗과 집안일을 맡아요.',
};

// The center test login acts for center 0.
const SAMPLE_POSTS = [
  { centerIndex: 0 },
  { centerIndex: 0, ...DAY_CARE_POST },
  { centerIndex: 1, ...AFTERNOON_POST },
  { centerIndex: 1, ...AFTERNOON_POST, title: '송천동 오후 방문요양', area: '52113' },
  { centerIndex: 5, ...DAY_CARE_POST, area: '11680', pay: 2_450_000 },
  { centerIndex: 10, ...AFTERNOON_POST, area: '11110', pay: 14_000 },
];
const SAMPLE_RESUMES = [
  { phone: TEST_PHONES_BY_ROLE.worker },
  { name: '김미경', licenceNo: '2010-0003456', years: 14, areas: ['52111'] },
  {
    name: '윤복순',
    licenceNo: '2023-0045678',
    years: 3,
    serviceTypes: ['homeVisitCare', 'homeBathing'],
  },
  {
    name: '강현숙',
    licenceNo: '2026-0078901',
    years: 0,
    serviceTypes: ['dayNightCare', 'nursingHome'],
  },
  { name: '조영자', licenceNo: '2019-0023456', years: 6, areas: ['11680', '11650'] },
];

async function createOffer(dependencies, { id: jobPostId, centerId }, { workerId }) {
  return sendOffer(dependencies, { offerId: randomUUID(), centerId, jobPostId, workerId });
}

export default async function seedHiring(dependencies) {
  if (await dependencies.database.queryRow('SELECT FROM job_posts LIMIT 1')) return;

  const posts = [];
  for (const { centerIndex, ...overrides } of SAMPLE_POSTS) {
    const postKey = { jobPostId: randomUUID(), centerId: getSampleCenterId(centerIndex) };
    posts.push(
      await saveJobPost(dependencies, { ...postKey, fields: buildJobPostFields(overrides) }),
    );
  }

  const resumes = [];
  for (const { phone, ...overrides } of SAMPLE_RESUMES) {
    const { id: workerId } = await createUser(dependencies, { role: 'worker', phone });
    resumes.push(
      await saveResume(dependencies, { workerId, fields: buildResumeFields(overrides) }),
    );
  }

  await createOffer(dependencies, posts[0], resumes[0]);
  const { id: offerId, centerId } = await createOffer(dependencies, posts[1], resumes[1]);
  await changeOfferStatus(dependencies, { offerId, viewer: { centerId }, status: 'accepted' });
}
