import { cleanAddressText } from './addressText.js';
import { findMentionedNeighborhoods } from './neighborhoodNames.js';
import { listReadings, listRoadNames } from './readings.js';
import { findDistrict } from './regions.js';
import { findRoadsByFragment, findRoadsByNames } from './repository.js';

/**
 * @typedef {object} AddressMatch
 * @property {object} district
 * @property {object[]} neighborhoods Those that the address can be in; one if it is determined.
 * @property {string} streetLine
 */

/** Returns the `items` that satisfy `predicate`, or all `items` if none does. */
function preferItems(items, predicate) {
  const preferredItems = items.filter(predicate);
  return preferredItems.length > 0 ? preferredItems : items;
}

function isOnRoad(neighborhood, road) {
  return (
    road.regionCode === neighborhood.regionCode &&
    road.neighborhoodNames.includes(neighborhood.name)
  );
}

function buildRoadMatch(road, streetLine) {
  const district = findDistrict(road.regionCode);
  const neighborhoods = preferItems(district.neighborhoods, (item) => isOnRoad(item, road));
  return { district, neighborhoods, streetLine };
}

/** Returns the road with the longest name that starts the street line, in each district that has it. */
function selectRoads({ districts, streetLine }, knownRoads) {
  const roads = knownRoads.filter((road) => districts.includes(findDistrict(road.regionCode)));
  return (
    listRoadNames(streetLine)
      .map((name) => roads.filter((road) => road.compactName === name))
      .find((namedRoads) => namedRoads.length > 0) ?? []
  );
}

function listMatches(reading, roads) {
  const { streetLine } = reading;
  const hasRoad = roads.length > 0;
  if (reading.requiresRoad && !hasRoad) return [];

  const districts = hasRoad
    ? roads.map((road) => findDistrict(road.regionCode))
    : reading.districts;
  const namedNeighborhoods =
    reading.neighborhoods?.filter(({ regionCode }) =>
      districts.includes(findDistrict(regionCode)),
    ) ?? findMentionedNeighborhoods(streetLine, districts);

  if (namedNeighborhoods.length > 0) {
    return preferItems(namedNeighborhoods, (item) =>
      roads.some((road) => isOnRoad(item, road)),
    ).map((item) => ({
      district: findDistrict(item.regionCode),
      neighborhoods: [item],
      streetLine,
    }));
  }
  if (hasRoad) return roads.map((road) => buildRoadMatch(road, streetLine));
  if (reading.matchedLength === 0) return [];
  return districts.map((district) => ({
    district,
    neighborhoods: district.neighborhoods,
    streetLine,
  }));
}

function resolveReading(reading, knownRoads) {
  const roads = selectRoads(reading, knownRoads);
  return {
    reading,
    matches: listMatches(reading, roads),
    matchedLength: reading.matchedLength + (roads[0]?.compactName.length ?? 0),
    wordCutCount: reading.wordCutCount,
  };
}

/** The better result explains more of the text; among equals, it cuts fewer words. */
function compareResults(first, second) {
  return second.matchedLength - first.matchedLength || first.wordCutCount - second.wordCutCount;
}

/** Completes a street line such as `테헤란` to the roads whose name starts with it. */
async function completeRoadName(database, { districts, neighborhoods, streetLine }) {
  if (neighborhoods || !/^[가-힣]+[^\s\d로길]$/.test(streetLine)) return [];
  const regionCodes = districts.map(({ regionCode }) => regionCode);
  const roads = await findRoadsByFragment(database, { fragment: streetLine, regionCodes });
  return roads.map((road) => buildRoadMatch(road, road.name));
}

/** @returns {Promise<AddressMatch[]>} The matches of every reading of `query` that ties for best. */
export async function matchAddress(database, query) {
  const readings = listReadings(cleanAddressText(query));
  const roadNames = readings.flatMap(({ streetLine }) => listRoadNames(streetLine));
  const knownRoads = await findRoadsByNames(database, roadNames);
  const results = readings
    .map((reading) => resolveReading(reading, knownRoads))
    .filter(({ reading, matches }) => matches.length > 0 || reading.matchedLength === 0)
    .sort(compareResults);

  const completions = await completeRoadName(database, results[0].reading);
  if (completions.length > 0) return completions;
  return results
    .filter((result) => compareResults(result, results[0]) === 0)
    .flatMap(({ matches }) => matches);
}
