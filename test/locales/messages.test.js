import { readdirSync, readFileSync } from 'node:fs';
import en from '@/locales/en';
import ko from '@/locales/ko';

const SOURCE_DIRECTORIES = ['app', 'components', 'contexts', 'hooks', 'locales'];

function listKeys(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' || Array.isArray(value)
      ? [prefix + key]
      : listKeys(value, `${prefix}${key}.`),
  );
}

function readFiles(directory, pattern) {
  return readdirSync(directory, { recursive: true })
    .filter((path) => pattern.test(path))
    .map((path) => readFileSync(`${directory}/${path}`, 'utf8'));
}

// Hermes has no Intl.PluralRules, so the plural form is the plain key and English adds `_one`.
test('Korean and English have the same keys', () => {
  const englishKeys = listKeys(en).filter((key) => !key.endsWith('_one'));

  expect(englishKeys.sort()).toEqual(listKeys(ko).sort());
});

test('every literal key in the source has a message', () => {
  const source = SOURCE_DIRECTORIES.flatMap((directory) => readFiles(directory, /\.jsx?$/)).join(
    '\n',
  );
  const definedKeys = new Set(listKeys(ko));

  const usedKeys = [...source.matchAll(/\bt\(\s*'([^']+)'/g)].map(([, key]) => key);

  expect(usedKeys.filter((key) => !definedKeys.has(key))).toEqual([]);
});

test('no two message files define the same key', () => {
  const keys = readFiles('locales/ko', /\.json$/).flatMap((text) => listKeys(JSON.parse(text)));

  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});
