import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildProfileFields } from '../../dev/fixtures/matches.js';
import { createPartner } from '../support/matches.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const family = await server.createClient();

const getCenter = async ({ centerId }) => (await family.get(`/centers/${centerId}`)).json();

async function putProfile(overrides) {
  const partner = await createPartner(server);
  return (await partner.put('/partner/profile', buildProfileFields(overrides))).json();
}

test('shows families the saved profile', async () => {
  const partner = await createPartner(server);
  const expected = buildProfileFields({ phone: '0630005678' });

  await partner.put('/partner/profile', expected);

  const { introduction, highlights, hours, openSlots, phone } = await getCenter(partner);
  assert.deepEqual({ introduction, highlights, hours, openSlots, phone }, expected);
});

test('distinguishes unknown open slots from none', async () => {
  assert.equal((await putProfile({ openSlots: '' })).openSlots, null);
  assert.equal((await putProfile({ openSlots: '0' })).openSlots, 0);
});

test('drops blank and repeated highlights', async () => {
  const { highlights } = await putProfile({ highlights: ['차량 운행', ' ', '차량 운행'] });

  assert.deepEqual(highlights, ['차량 운행']);
});

test('names each invalid field', async () => {
  const { fieldErrors } = await putProfile({ openSlots: '-1', phone: '123' });

  assert.deepEqual(fieldErrors, { openSlots: 'whole_number_required', phone: 'invalid_phone' });
});

test('makes the location exact when a pin is saved', async () => {
  const partner = await createPartner(server);
  const point = { lat: 35.8123, lng: 127.1188 };

  await partner.put('/partner/pin', point);

  const { lat, lng, isLocationExact } = await getCenter(partner);
  assert.deepEqual({ lat, lng, isLocationExact }, { ...point, isLocationExact: true });
});

test("refuses a pin that is far from the center's address", async () => {
  const partner = await createPartner(server);

  const response = await partner.put('/partner/pin', { lat: 37.5, lng: 127.03 });

  assert.equal(response.json().code, 'pin_too_far');
});
