import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { insertCenter } from '../../dev/fixtures/centers.js';
import { importContent } from '../support/importFiles.js';
import { startTestServer } from '../support/testServer.js';
import { buildInstitution, buildWorkbook } from '../support/workbooks.js';

const { database } = await startTestServer();
const OTHER_INSTITUTION = { code: '94511000002' };

beforeEach(() => database.query('DELETE FROM centers'));

async function importInstitutions(overridesList, transformRows) {
  const content = await buildWorkbook(overridesList.map(buildInstitution), transformRows);
  return importContent(database, { kind: 'centers', content });
}

async function listCenters() {
  return (await database.query('SELECT * FROM centers ORDER BY institution_code')).rows;
}

async function importCenter(overrides) {
  await importInstitutions([overrides]);
  return (await listCenters())[0];
}

async function importEditedPartner() {
  await importCenter();
  return database.queryRow(
    `UPDATE centers SET is_partner = true, introduction = '소개', highlights = '{정원}', hours = '24시간',
       open_slots = 2, phone = '07000000001', profile_updated_at = now(),
       lat = 35.81, lng = 127.12, is_location_exact = true RETURNING *`,
  );
}

test('locates a center at its neighborhood, under the current region code', async () => {
  const { regionCode, neighborhood, lat, lng, isLocationExact } = await importCenter();

  assert.deepEqual(
    [regionCode, neighborhood, lat, lng, isLocationExact],
    ['52111', '효자동1가', 35.806, 127.123, false],
  );
});

test('locates a center by its address when the region name is blank', async () => {
  assert.equal((await importCenter({ regionName: null })).neighborhood, '효자동1가');
});

test('leaves the rating and the open slots unknown', async () => {
  const { rating, openSlots } = await importCenter();

  assert.deepEqual([rating, openSlots], [null, null]);
});

test('maps each type code to its service', async () => {
  const cases = Object.entries({
    groupHome: 'A04 S41',
    nursingHome: 'A01 A03 G31 M32',
    dayNightCare: 'B03 C03 H31 I31',
    homeVisitCare: 'B01 C01',
    homeBathing: 'B02 C02',
    shortStay: 'B04 C04',
    homeNursing: 'B05 C05',
    assistiveEquipment: 'B06 C06',
  }).flatMap(([type, typeCodes]) => typeCodes.split(' ').map((typeCode) => ({ type, typeCode })));

  await importInstitutions(
    cases.map(({ typeCode }, index) => ({
      code: 94_511_000_000 + index,
      capacities: { [typeCode]: 9 },
      staff: {},
    })),
  );

  assert.deepEqual(
    (await listCenters()).map(({ types }) => types),
    cases.map(({ type }) => [type]),
  );
});

test('adds a dementia unit to the capacity and staff of its service', async () => {
  const { services } = await importCenter({
    capacities: { A03: 30, G31: 16 },
    staff: { A03: { 요양보호사: 12, 의사_촉탁: 1 }, G31: { 요양보호사: 8 } },
  });

  assert.deepEqual(services, [
    {
      type: 'nursingHome',
      capacity: 46,
      hasDementiaUnit: true,
      staffCounts: { worker: 20, doctor: 1 },
    },
  ]);
});

test('takes a service from the staff sheet alone only if it has staff', async () => {
  const { types } = await importCenter({
    capacities: {},
    staff: { C01: { 요양보호사: 3 }, C05: {} },
  });

  assert.deepEqual(types, ['homeVisitCare']);
});

test('reads reordered columns, a title row and blank rows like a clean workbook', async () => {
  const expectedCenter = await importCenter();
  await database.query("UPDATE centers SET name = '', services = '[]'");

  await importInstitutions([{}], (rows) => [
    ['장기요양기관 현황'],
    ...rows.flatMap((cells) => [[null], cells.toReversed()]),
  ]);

  assert.deepEqual(await listCenters(), [expectedCenter]);
});

test('reports a skipped row with its sheet, number and reason', async () => {
  const result = await importInstitutions([
    {},
    { ...OTHER_INSTITUTION, regionName: null, address: '중구 1' },
  ]);

  assert.deepEqual(result, {
    rowCount: 1,
    skippedRows: [
      {
        sheetName: '일반현황',
        rowNumber: 3,
        reason: 'address "중구 1" does not name one district',
      },
    ],
  });
});

test("keeps a partner's id and edits on a second import", async () => {
  const expectedCenter = await importEditedPartner();

  assert.deepEqual(await importCenter(), expectedCenter);
});

test("discards a partner's pin when the center moves to another neighborhood", async () => {
  await importEditedPartner();

  const center = await importCenter({ regionName: '서울특별시 종로구 청운동' });

  assert.deepEqual([center.isLocationExact, center.lat], [false, 37.585]);
});

async function listHiddenFlags() {
  return (await listCenters()).map(({ isHidden }) => isHidden);
}

test('hides a center that the workbook no longer lists', async () => {
  await importInstitutions([{}, OTHER_INSTITUTION]);

  await importInstitutions([{}]);

  assert.deepEqual(await listHiddenFlags(), [false, true]);
});

test('shows a closed center again when a workbook lists it', async () => {
  await importInstitutions([OTHER_INSTITUTION]);
  await importInstitutions([{}]);

  await importInstitutions([{}, OTHER_INSTITUTION]);

  assert.deepEqual(await listHiddenFlags(), [false, false]);
});

test('does not hide a center whose row is skipped', async () => {
  await importInstitutions([{}, OTHER_INSTITUTION]);

  await importInstitutions([{}, { ...OTHER_INSTITUTION, name: null }]);

  assert.deepEqual(await listHiddenFlags(), [false, false]);
});

test('does not hide a center that no workbook has listed', async () => {
  await insertCenter(database, { institutionCode: OTHER_INSTITUTION.code });

  await importInstitutions([{}]);

  assert.deepEqual(await listHiddenFlags(), [false, false]);
});

test('refuses a workbook without institutions, and hides nothing', async () => {
  await importCenter();

  await assert.rejects(importInstitutions([]), /no valid rows/);

  assert.deepEqual(await listHiddenFlags(), [false]);
});

test('names a missing column', async () => {
  const removeCapacity = (rows) => rows.map((cells) => cells.filter((cell) => cell !== '정원'));

  await assert.rejects(importInstitutions([{}], removeCapacity), /Missing columns: 정원/);
});

test('refuses a file that is not a workbook', async () => {
  await assert.rejects(
    importContent(database, { kind: 'centers', content: 'a,b' }),
    /not a valid .xlsx/,
  );
});
