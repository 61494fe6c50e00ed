import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildResumeFields } from '../../dev/fixtures/hiring.js';
import { createWorker } from '../support/hiring.js';
import { createPartner } from '../support/matches.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const partner = await createPartner(server);

const searchResumes = async (query) => (await partner.get(`/resumes?${query}`)).json().items;

test('returns no résumé for a new account', async () => {
  const worker = await server.createClient('worker');

  assert.deepEqual((await worker.get('/resume')).json(), { resume: null });
});

test('hides a résumé that does not say it is visible', async () => {
  const { resume } = await createWorker(server, { areas: ['11110'], visible: undefined });

  assert.deepEqual(await searchResumes('area=11110'), []);
  assert.equal((await partner.get(`/resumes/${resume.id}`)).statusCode, 404);
});

test('shows a center a visible résumé with a masked licence number and no phone', async () => {
  const { resume } = await createWorker(server, { areas: ['11140'] });
  const expected = { ...resume, licenceNo: '2015-*******' };

  assert.deepEqual(await searchResumes('area=11140'), [expected]);
  assert.deepEqual((await partner.get(`/resumes/${resume.id}`)).json(), expected);
});

test('filters résumés by area, service type and experience', async () => {
  const fields = { areas: ['11650', '11680'], serviceTypes: ['homeBathing'], years: 5 };
  const { resume } = await createWorker(server, fields);
  await createWorker(server, { ...fields, areas: ['11650'] });
  await createWorker(server, { ...fields, serviceTypes: ['shortStay'] });
  await createWorker(server, { ...fields, years: 4 });

  const resumes = await searchResumes('area=11680&serviceType=homeBathing&minYears=5');

  assert.deepEqual(
    resumes.map(({ id }) => id),
    [resume.id],
  );
});

test('updates the same résumé when a PUT is repeated', async () => {
  const worker = await createWorker(server);

  await worker.put('/resume', buildResumeFields({ years: 9 }));

  assert.deepEqual((await worker.get('/resume')).json().resume, { ...worker.resume, years: 9 });
});

test('names each invalid field', async () => {
  const worker = await server.createClient('worker');

  const response = await worker.put('/resume', buildResumeFields({ licenceNo: '없음', areas: [] }));

  assert.deepEqual(response.json().fieldErrors, {
    licenceNo: 'invalid_licence_no',
    areas: 'selection_required',
  });
});

test('does not let a care worker search résumés', async () => {
  const worker = await server.createClient('worker');

  assert.equal((await worker.get('/resumes')).statusCode, 403);
});
