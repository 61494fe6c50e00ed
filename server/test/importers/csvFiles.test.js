import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { basename, dirname } from 'node:path';
import { beforeEach, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import iconv from 'iconv-lite';
import { insertCenter } from '../../dev/fixtures/centers.js';
import { importContent, runWithTemporaryFile } from '../support/importFiles.js';
import { startTestServer } from '../support/testServer.js';

const SCRIPT_PATH = fileURLToPath(new URL('../../scripts/importFile.js', import.meta.url));
const CONTACTS_HEADER = 'institution_code,phone,hours';
const CONTACTS = `${CONTACTS_HEADER}\n94511000001,063-000-1234,"월~금, 공휴일 휴무"\n`;
const EVALUATIONS_HEADER = '장기요양기관명,장기요양기관기호,급여종류,평가일자,평가등급,평가총점';

const { database, config } = await startTestServer();

beforeEach(async () => {
  await database.query('DELETE FROM centers; DELETE FROM roads');
  await insertCenter(database, { institutionCode: '94511000001', phone: null });
});

const readCenter = (columns) => database.queryRow(`SELECT ${columns} FROM centers`);
const importContacts = (content, encoding) =>
  importContent(database, { kind: 'contacts', content, encoding });

function importEvaluations(rows, fileEncoding = 'cp949') {
  // 똠 is in CP949 but not in EUC-KR.
  const text = [EVALUATIONS_HEADER, ...rows.map((row) => `똠방,9-45110-00001,${row}`)].join('\r\n');
  return importContent(database, {
    kind: 'evaluations',
    content: iconv.encode(text, fileEncoding),
  });
}

function importRoads(rows) {
  const content = ['region_code,road_name,neighborhood_names', ...rows].join('\n');
  return importContent(database, { kind: 'roads', content });
}

const EQUIVALENT_FILES = {
  'a clean file': [CONTACTS],
  'a byte order mark': [`\ufeff${CONTACTS}`],
  CRLF: [CONTACTS.replaceAll('\n', '\r\n')],
  'a title row': [`연락처\n\n${CONTACTS}`],
  'blank rows': [CONTACTS.replaceAll('\n', '\n,,\n\n')],
  'reordered columns': [
    'hours,note,phone,institution_code\n"월~금, 공휴일 휴무",,063-000-1234,94511000001',
  ],
  'decomposed Hangul': [CONTACTS.normalize('NFD')],
  'a declared encoding': [iconv.encode(CONTACTS, 'cp949'), 'cp949'],
};

for (const [description, [content, encoding]] of Object.entries(EQUIVALENT_FILES)) {
  test(`imports contacts with ${description}`, async () => {
    assert.deepEqual(await importContacts(content, encoding), { rowCount: 1, skippedRows: [] });
    assert.deepEqual(await readCenter('phone, hours'), {
      phone: '0630001234',
      hours: '월~금, 공휴일 휴무',
    });
  });
}

const REFUSED_FILES = {
  'a missing column': [
    'institution_code,phone\n94511000001,063-000-1234',
    /Missing columns: hours/,
  ],
  'a duplicate column': [CONTACTS.replace('hours', 'hours,phone'), /Duplicate column: phone/],
  'another encoding': [iconv.encode(CONTACTS, 'cp949'), /not utf-8 text.*--encoding/],
  'an unclosed quote': [`${CONTACTS}94511000002,,"월`, /Quote Not Closed/],
  semicolons: ['institution_code;phone;hours\n94511000001;063-000-1234;', /comma-separated/],
  'no content': ['', /Missing columns/],
};

for (const [description, [content, expectedMessage]] of Object.entries(REFUSED_FILES)) {
  test(`imports nothing from a file with ${description}`, async () => {
    await assert.rejects(importContacts(content), expectedMessage);
    assert.deepEqual(await readCenter('phone'), { phone: null });
  });
}

const SKIPPED_CONTACTS = {
  '9.4511E+10,,': 'institution code "9.4511E+10" is not 11 digits',
  '94511000009,,': 'institution 94511000009 is not among the imported centers',
  '94511000001,630001234,': 'phone "630001234" is not a Korean number with its area code',
  '94511000001,,월, 화': 'has 4 cells, but the header has 3',
  '94511000001,,': '94511000001 repeats an earlier row',
};

for (const [row, reason] of Object.entries(SKIPPED_CONTACTS)) {
  test(`skips the contact ${row}`, async () => {
    const { skippedRows } = await importContacts(CONTACTS + row);

    assert.deepEqual(skippedRows, [{ sheetName: undefined, rowNumber: 3, reason }]);
  });
}

test("keeps a partner's phone and hours", async () => {
  await database.query("UPDATE centers SET hours = '24시간', profile_updated_at = now()");

  await importContacts(CONTACTS);

  assert.deepEqual(await readCenter('phone, hours'), { phone: null, hours: '24시간' });
});

test('keeps the latest evaluation of each service, and rates by the newest', async () => {
  await importEvaluations([
    '04.방문요양,2023-05-01,C,75',
    '07.주야간보호,2024-06-01,B,85.5',
    '04.방문요양,2020-05-01,A,95',
  ]);

  assert.deepEqual(await readCenter('rating, evaluations'), {
    rating: 'B',
    evaluations: [
      { type: 'dayNightCare', rating: 'B', score: 85.5, evaluatedOn: '2024-06-01' },
      { type: 'homeVisitCare', rating: 'C', score: 75, evaluatedOn: '2023-05-01' },
    ],
  });
});

test('keeps a newer rating when an older file is imported', async () => {
  await importEvaluations(['04.방문요양,2023-05-01,C,75']);

  await importEvaluations(['04.방문요양,2020-05-01,A,95']);

  assert.deepEqual(await readCenter('rating'), { rating: 'C' });
});

test('refuses UTF-8 evaluations without --encoding', async () => {
  await assert.rejects(
    importEvaluations(['04.방문요양,2023-05-01,C,75'], 'utf-8'),
    /not cp949 text/,
  );
});

test("replaces a road's neighborhoods on a second import", async () => {
  await importRoads(['11680,나란히로,역삼동']);

  await importRoads(['11680,나란히로,역삼동|삼성동']);

  const { rows } = await database.query('SELECT neighborhood_names FROM roads');
  assert.deepEqual(rows, [{ neighborhoodNames: ['역삼동', '삼성동'] }]);
});

test('skips a road of an unknown district', async () => {
  const { skippedRows } = await importRoads(['11680,나란히로,', '45111,햇살로,']);

  assert.match(skippedRows[0].reason, /"45111" is not a current district/);
});

function runContactsScript(content, ...options) {
  return runWithTemporaryFile(content, (path) =>
    promisify(execFile)(process.execPath, [SCRIPT_PATH, 'contacts', basename(path), ...options], {
      env: { ...process.env, DATABASE_URL: config.databaseUrl, INIT_CWD: dirname(path) },
    }),
  );
}

test('the script resolves FILE against INIT_CWD and prints the skipped rows', async () => {
  const { stdout } = await runContactsScript(
    iconv.encode(`${CONTACTS}1,,`, 'cp949'),
    '--encoding',
    'cp949',
  );

  assert.match(stdout, /Skipped row 3: institution code "1".*Imported 1 rows, skipped 1\./s);
});

test('the script exits with 1 and names the cause', async () => {
  await assert.rejects(runContactsScript('institution_code,phone'), {
    code: 1,
    stderr: 'Nothing was imported. Missing columns: hours.\n',
  });
});
