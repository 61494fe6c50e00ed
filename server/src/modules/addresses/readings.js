// An address is an optional district, an optional neighborhood and a street line. Spaces are
// unreliable and names overlap (`서초`, `서초동`, `서초대로`), so every plausible split is a reading.
import { listCuts } from './addressText.js';
import { findDistrictsByFragment, findDistrictsByName } from './districtNames.js';
import { findNeighborhoodsByFragment, findNeighborhoodsByName } from './neighborhoodNames.js';
import { districts as allDistricts } from './regions.js';

// No road or building name starts with a district name this long by coincidence.
const MIN_DISTINCTIVE_LENGTH = 5;
const FRAGMENT_PATTERN = /^[가-힣]+$/;
const LOT_NUMBER_PATTERN = /^산?\d+(?!\d|.?[로길]|[가동])/;
const UNIT_NUMBER_PATTERN = /^\d+[호층]/;
const NAME_AND_NUMBER_PATTERN = /^(?!대로)[가-힣][가-힣\d]*[로길동읍면리](산?\d|[\s,(]|$)/;

/**
 * @typedef {object} Reading
 * @property {object[]} districts The districts that the address can be in.
 * @property {object[]} [neighborhoods] The matches of a neighborhood name before the street line.
 * @property {string} streetLine
 * @property {number} matchedLength The number of characters that are known names.
 * @property {number} wordCutCount The number of names that end inside a word.
 * @property {boolean} requiresRoad True if only a known road can confirm the last cut.
 */

/** `강남구테헤란로152` needs no confirmation, unlike `강남대로 396` or `광주 시청로 20`. */
function isCertainDistrictCut({ head, name, rest, isInsideWord }) {
  if (!isInsideWord) return true;
  const hasSuffix = /\S[시군구도]$/.test(head);
  return hasSuffix && (name.length >= MIN_DISTINCTIVE_LENGTH || NAME_AND_NUMBER_PATTERN.test(rest));
}

/** `역삼동735` and `간성읍간성로39` need no confirmation, unlike `인사동5길` or `목동중앙로`. */
function isCertainNeighborhoodCut({ name, rest, isInsideWord }) {
  if (!isInsideWord || LOT_NUMBER_PATTERN.test(rest)) return true;
  return /[읍면]$/.test(name) && NAME_AND_NUMBER_PATTERN.test(rest);
}

function applyCut(reading, cut) {
  return {
    ...reading,
    streetLine: cut.rest,
    matchedLength: reading.matchedLength + cut.name.length,
    wordCutCount: reading.wordCutCount + (cut.isInsideWord ? 1 : 0),
  };
}

function readDistrict(reading) {
  return listCuts(reading.streetLine).flatMap((cut) => {
    let districts = findDistrictsByName(cut.name);
    if (districts.length === 0 && !cut.rest && FRAGMENT_PATTERN.test(cut.name)) {
      districts = findDistrictsByFragment(cut.name);
    }
    if (districts.length === 0) return [];
    return { ...applyCut(reading, cut), districts, requiresRoad: !isCertainDistrictCut(cut) };
  });
}

function readNeighborhood(reading) {
  return listCuts(reading.streetLine).flatMap((cut) => {
    const isBuildingWing = cut.name.length === 2 && UNIT_NUMBER_PATTERN.test(cut.rest);
    const hasSeveralWords = /[\s,][가-힣]/.test(cut.head);
    if (isBuildingWing || hasSeveralWords) return [];

    let neighborhoods = findNeighborhoodsByName(cut.name, reading.districts);
    if (neighborhoods.length === 0 && !cut.rest && FRAGMENT_PATTERN.test(cut.head)) {
      neighborhoods = findNeighborhoodsByFragment(cut.name, reading.districts);
    }
    if (neighborhoods.length === 0) return [];

    const regionCodes = new Set(neighborhoods.map(({ regionCode }) => regionCode));
    return {
      ...applyCut(reading, cut),
      districts: reading.districts.filter(({ regionCode }) => regionCodes.has(regionCode)),
      neighborhoods,
      requiresRoad: !isCertainNeighborhoodCut(cut),
    };
  });
}

/** @returns {Reading[]} The readings of the cleaned `text`. */
export function listReadings(text) {
  const emptyReading = {
    districts: allDistricts,
    streetLine: text,
    matchedLength: 0,
    wordCutCount: 0,
    requiresRoad: false,
  };
  return [...readDistrict(emptyReading), emptyReading].flatMap((reading) => [
    reading,
    ...readNeighborhood(reading),
  ]);
}

/** Returns the compact names that the road at the start of `streetLine` can have, longest first. */
export function listRoadNames(streetLine) {
  return listCuts(streetLine)
    .filter(
      ({ name, rest, isInsideWord }) =>
        /(로|길|거리)$/.test(name) && (!isInsideWord || /^(지하)?\d/.test(rest)),
    )
    .map(({ name }) => name);
}
