import { compactName } from './addressText.js';
import { districts as allDistricts, findDistrict } from './regions.js';

// A word that ends its clause or precedes a lot number. In `목동 하이페리온` and `다동 101호` the first
// word is part of a building name or of a unit.
const CLAUSE_END = String.raw`(?=\s*(?:산\s?)?(?:\d[\d-]*(?:번지)?(?:\s|[,()]|$)|[,()]|$))`;
const PARENTHESIZED_PATTERN = new RegExp(
  String.raw`(?<=\( ?)[가-힣][가-힣\d.·]*[동읍면가로]${CLAUSE_END}`,
  'g',
);
// Outside parentheses, two syllables (`가동`, `본동`) name a wing of a building.
const BARE_PATTERN = new RegExp(
  String.raw`(?<=[\s,])[가-힣][가-힣\d.·]+[동읍면가]${CLAUSE_END}`,
  'g',
);

/** Reduces `효자동2가`, `역삼1동` and `중계본동` to the plain 동, and a 읍 to the 면 that it once was. */
function getBaseName(name) {
  return name
    .replace(/(?<=.)(동?\d+가(제?\d*동)?|(?<!\d)\d{1,2}동|(?<=..)본동)$/, '동')
    .replace(/(?<=..)읍$/, '면');
}

function buildIndex(getKey) {
  const index = new Map();
  for (const neighborhood of allDistricts.flatMap(({ neighborhoods }) => neighborhoods)) {
    const key = getKey(neighborhood.name);
    index.set(key, [...(index.get(key) ?? []), neighborhood]);
  }
  return index;
}

const neighborhoodsByName = buildIndex((name) => name);
const neighborhoodsByBaseName = buildIndex(getBaseName);

/** Returns the neighborhoods in `districts` of the first of `groups` that has any. */
function selectFirstGroup(groups, districts) {
  const isInDistricts = ({ regionCode }) => districts.includes(findDistrict(regionCode));
  return groups.find((group) => group.some(isInDistricts))?.filter(isInDistricts) ?? [];
}

/**
 * Returns the legal neighborhoods (법정동) of `districts` that the compact `name` can mean. `name`
 * can be an administrative one (행정동).
 */
export function findNeighborhoodsByName(name, districts) {
  const matchGroups = [
    neighborhoodsByName.get(name),
    // 성수1가2동 is in 성수동1가.
    neighborhoodsByName.get(name.replace(/(\d가)(제?\d*동)?$/, '동$1')),
    // 명륜동3가 is officially 명륜3가.
    neighborhoodsByName.get(name.replace(/동(\d가)$/, '$1')),
    neighborhoodsByBaseName.get(getBaseName(name)),
    neighborhoodsByBaseName.get(name.replace(/제\d+동$/, '동')),
    findMergedNeighborhoods(name),
  ].filter(Boolean);
  if (matchGroups.length === 0) return [];

  // `효자동1가` excludes every plain 효자동, whereas `효자동` includes 전주's numbered ones.
  if (/\d가/.test(name)) return selectFirstGroup(matchGroups, districts);
  const regionCodes = new Set(matchGroups.flat().map(({ regionCode }) => regionCode));
  return districts
    .filter(({ regionCode }) => regionCodes.has(regionCode))
    .flatMap((district) => selectFirstGroup(matchGroups, [district]));
}

/** `청운효자동` covers 청운동 and 효자동. Returns null unless `name` has that form. */
function findMergedNeighborhoods(name) {
  const [firstGroup, secondGroup] = (/^(..)(..)동$/.exec(name) ?? [])
    .slice(1)
    .map((stem) => neighborhoodsByBaseName.get(`${stem}동`));
  if (!firstGroup || !secondGroup) return null;

  return [...firstGroup, ...secondGroup].filter(({ regionCode }) =>
    [firstGroup, secondGroup].every((group) =>
      group.some((other) => other.regionCode === regionCode),
    ),
  );
}

export function findNeighborhoodsByFragment(fragment, districts) {
  return districts.flatMap(({ neighborhoods }) =>
    neighborhoods.filter(({ name }) => name.startsWith(fragment)),
  );
}

/** Returns the neighborhoods of `districts` that `streetLine` names after its first word. */
export function findMentionedNeighborhoods(streetLine, districts) {
  return (
    [PARENTHESIZED_PATTERN, BARE_PATTERN]
      .flatMap((pattern) => streetLine.match(pattern) ?? [])
      .map((word) => findNeighborhoodsByName(compactName(word), districts))
      .find((neighborhoods) => neighborhoods.length > 0) ?? []
  );
}
