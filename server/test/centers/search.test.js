import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { ROLES } from '@naranhi/domain';
import { buildCenter, insertCenter, insertCenters } from '../../dev/fixtures/centers.js';
import { startTestServer } from '../support/testServer.js';

const ORIGIN = { lat: 35.8, lng: 127.12 };
const KM_PER_DEGREE = 111.195;

const server = await startTestServer();
const { database } = server;
const client = await server.createClient();

beforeEach(() => database.query('DELETE FROM centers'));

function getPointAt(distanceKm) {
  return { lat: ORIGIN.lat + distanceKm / KM_PER_DEGREE, lng: ORIGIN.lng };
}

function createCenters(overridesList) {
  return insertCenters(database, overridesList.map(buildCenter));
}

function sendSearch(query, path = '/centers') {
  return client.get(`${path}?${new URLSearchParams(query)}`);
}

async function searchAllPages(query) {
  const items = [];
  let cursor = '';
  do {
    const page = (await sendSearch({ ...query, cursor })).json();
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

async function searchNames(filters) {
  return (await searchAllPages({ ...ORIGIN, ...filters })).map(({ name }) => name);
}

test('lists the nearest center first, with its surface distance', async () => {
  await createCenters([getPointAt(200), getPointAt(0), getPointAt(1.5)]);

  const items = await searchAllPages(ORIGIN);

  assert.deepEqual(
    items.map(({ distanceMeters }) => distanceMeters),
    [0, 1500, 200_000],
  );
});

const FILTER_CASES = [
  { filters: { radiusKm: 3 }, included: getPointAt(2.99), excluded: [getPointAt(3.01)] },
  { filters: { radiusKm: 0 }, included: ORIGIN, excluded: [getPointAt(0.001)] },
  { filters: { partnerOnly: true }, included: { isPartner: true }, excluded: [{}] },
  {
    filters: { type: 'shortStay' },
    included: { types: ['nursingHome', 'shortStay'] },
    excluded: [{ types: ['nursingHome'] }],
  },
  {
    filters: { openSlotsOnly: true },
    included: { openSlots: 1 },
    excluded: [{ openSlots: 0 }, { openSlots: null }],
  },
  {
    filters: { minRating: 'B' },
    included: { rating: 'A' },
    excluded: [{ rating: 'C' }, { rating: null }],
  },
  { filters: { name: '늘봄요양' }, included: { name: '늘봄 요양원' }, excluded: [{}] },
  {
    filters: { name: '요양원 늘봄' },
    included: { name: '늘봄노인요양원' },
    excluded: [{ name: '늘봄센터' }],
  },
  { filters: { name: '효' }, included: { name: '참효요양원' }, excluded: [{}] },
  { filters: { name: '늘봄'.normalize('NFD') }, included: { name: '늘봄' }, excluded: [{}] },
  { filters: { name: 'ｋｂ' }, included: { name: 'KB케어' }, excluded: [{}] },
  { filters: { name: '%' }, included: { name: '100% 케어' }, excluded: [{}] },
  {
    filters: { name: '노인복지센터' },
    included: { name: '늘봄노인복지센터' },
    excluded: [{ name: '늘봄노인복지관' }],
  },
  { filters: { name: '사랑사랑' }, included: { name: '사랑사랑' }, excluded: [{ name: '사랑사' }] },
  { filters: { name: "a'b\\&!(" }, included: { name: "A'B\\&!(주)" }, excluded: [{ name: 'ab' }] },
];

for (const { filters, included, excluded } of FILTER_CASES) {
  test(`applies ${JSON.stringify(filters)}`, async () => {
    const expectedCenter = await insertCenter(database, included);
    await createCenters(excluded);

    const items = await searchAllPages({ ...ORIGIN, ...filters });

    assert.deepEqual(
      items.map(({ id }) => id),
      [expectedCenter.id],
    );
  });
}

test('lists other centers too when partnerOnly is false', async () => {
  await createCenters([{ name: '늘봄', isPartner: false }]);

  assert.deepEqual(await searchNames({ partnerOnly: false }), ['늘봄']);
});

test('omits a hidden center', async () => {
  await createCenters([{ name: '늘봄' }, { name: '다솜', isHidden: true }]);

  assert.deepEqual(await searchNames(), ['늘봄']);
});

test('pages through centers at equal distance without a gap or a repeat', async () => {
  const centers = Array.from({ length: 130 }, (_, index) => ({
    name: `센터 ${index}`,
    ...getPointAt(index % 3),
  }));
  await createCenters(centers);

  const names = await searchNames();

  assert.deepEqual(names.toSorted(), centers.map(({ name }) => name).toSorted());
});

test('pages through equal names when the search has no point', async () => {
  await createCenters(Array.from({ length: 45 }, (_, index) => ({ name: `늘봄 ${index % 2}` })));

  const items = await searchAllPages({ name: '늘봄' });

  assert.deepEqual([items.length, new Set(items.map(({ id }) => id)).size], [45, 45]);
});

test('narrows a name search to a district', async () => {
  await createCenters([{}, { regionCode: '11680', neighborhood: '역삼동' }]);

  const items = await searchAllPages({ name: '햇살', regionCode: '11680' });

  assert.deepEqual(
    items.map(({ area }) => area),
    ['강남구 역삼동'],
  );
});

for (const role of ROLES) {
  test(`serves a center to role ${role}`, async () => {
    const center = await insertCenter(database);
    const roleClient = await server.createClient(role);

    assert.equal((await roleClient.get(`/centers/${center.id}`)).json().name, center.name);
  });
}

test('responds 404 for a hidden center', async () => {
  const center = await insertCenter(database, { isHidden: true });

  assert.equal((await client.get(`/centers/${center.id}`)).statusCode, 404);
});

const INVALID_QUERIES = [
  ['lat', {}],
  ['lng', { lat: 35, name: '늘봄' }],
  ['lat', { radiusKm: 3, name: '늘봄' }],
  ['lat', { lat: 91, lng: 127 }],
  ['radiusKm', { ...ORIGIN, radiusKm: -1 }],
  ['type', { ...ORIGIN, type: 'hospital' }],
  ['cursor', { ...ORIGIN, cursor: 'abc' }],
];

for (const [fieldName, query] of INVALID_QUERIES) {
  test(`names ${fieldName} in the 400 for ${JSON.stringify(query)}`, async () => {
    const response = await sendSearch(query);

    assert.equal(response.statusCode, 400);
    assert.ok(fieldName in response.json().fieldErrors, response.body);
  });
}

test('returns one map point for the centers that share it', async () => {
  await createCenters([getPointAt(1), { ...getPointAt(1), isPartner: true }, getPointAt(2)]);

  const { items, isComplete } = (await sendSearch(ORIGIN, '/center-points')).json();

  assert.deepEqual(
    items.map(({ centerCount, hasPartner }) => [centerCount, hasPartner]),
    [
      [2, true],
      [1, false],
    ],
  );
  assert.equal(isComplete, true);
});

test('returns at most 30 map points', async () => {
  await createCenters(Array.from({ length: 31 }, (_, index) => getPointAt(index)));

  const { items, isComplete } = (await sendSearch(ORIGIN, '/center-points')).json();

  assert.deepEqual([items.length, isComplete], [30, false]);
});
