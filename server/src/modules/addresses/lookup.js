import { formatAddress } from '@naranhi/domain';
import { matchDistrictPrefix } from './districtPrefixes.js';
import { districts as allDistricts } from './regions.js';

const LEADING_NOISE_PATTERN =
  /^(대한민국\s*)?([([]?(우편번호|우)?[):\s]*(\d{5}|\d{3}-\d{3})[)\]]?\s*)?/;
const WORD_SEPARATOR_PATTERN = /[\s,()]+/;

function parseQuery(query) {
  const tokens = query.replace(LEADING_NOISE_PATTERN, '').split(/\s+/).filter(Boolean);
  const prefixMatch = matchDistrictPrefix(tokens);
  return {
    hasDistrictName: prefixMatch !== null,
    districts: prefixMatch?.districts ?? allDistricts,
    tokens: prefixMatch?.remainingTokens ?? tokens,
  };
}

/** Reduces `역삼1동`, `효자동2가` and `역삼동735` to `역삼동` or `효자동`. */
function removeNumbering(name) {
  return name.replace(/제?[\d.·]+동$/, '동').replace(/(?<=[읍면동])\d.*$/, '');
}

const baseNamesByName = new Map(
  allDistricts.flatMap(({ neighborhoods }) =>
    neighborhoods.map(({ name }) => [name, removeNumbering(name)]),
  ),
);

/** Tries an exact name, then a name without its numbering, then a fragment typed alone. */
function findNeighborhoodMatches({ districts, tokens }) {
  const words = tokens.join(' ').split(WORD_SEPARATOR_PATTERN).filter(Boolean);
  const baseWords = words.map(removeNumbering);
  const wordFinders = [
    (name) => words[words.indexOf(name)],
    (name) => words[baseWords.indexOf(baseNamesByName.get(name))],
    (name) => (words.length === 1 && name.startsWith(words[0]) ? words[0] : undefined),
  ];

  for (const findWord of wordFinders) {
    const matches = districts.flatMap((district) =>
      district.neighborhoods
        .filter(({ name }) => findWord(name))
        .map((neighborhood) => ({ district, neighborhood, word: findWord(neighborhood.name) })),
    );
    if (matches.length > 0) return matches;
  }
  return [];
}

function buildCandidate({ district, neighborhood, word }, tokens) {
  const isNeighborhoodFirst = tokens[0] === word && !/\d$/.test(word);
  const parts = {
    province: district.province,
    district: district.name,
    neighborhood: neighborhood?.name ?? null,
    streetLine: tokens.slice(isNeighborhoodFirst ? 1 : 0).join(' '),
  };
  const { lat, lng } = neighborhood ?? district;
  return { ...parts, address: formatAddress(parts), regionCode: district.regionCode, lat, lng };
}

/** Returns every reading of `query`. `neighborhood` is null when only the district is known. */
export function searchAddresses(query) {
  const parsedQuery = parseQuery(query);
  const matches = findNeighborhoodMatches(parsedQuery);
  if (matches.length > 0) return matches.map((match) => buildCandidate(match, parsedQuery.tokens));
  if (!parsedQuery.hasDistrictName) return [];
  return parsedQuery.districts.map((district) => buildCandidate({ district }, parsedQuery.tokens));
}

/** Returns `query` completed with each neighborhood of `district`. */
export function listNeighborhoodChoices(query, district) {
  const { tokens } = parseQuery(query);
  return district.neighborhoods
    .toSorted((first, second) => first.name.localeCompare(second.name, 'ko'))
    .map((neighborhood) => buildCandidate({ district, neighborhood }, tokens));
}
