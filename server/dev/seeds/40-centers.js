import { districts, findDistrict } from '../../src/modules/addresses/regions.js';
import { insertCenters } from '../fixtures/centers.js';
import {
  buildSampleCenter,
  getSampleCenterId,
  SAMPLE_TEMPLATE_COUNT,
} from '../fixtures/sampleCenters.js';

const PARTNER_COUNT = 100;

// Several partners are within 3 km of the addresses that the docs and the tests use.
const CLUSTERED_NEIGHBORHOODS = [
  ['52111', ['효자동1가', '중화산동2가', '삼천동1가', '서신동', '평화동1가']],
  ['11680', ['역삼동', '논현동', '삼성동', '대치동', '도곡동']],
  ['11110', ['청운동', '사직동', '혜화동']],
];

function listPartnerLocations() {
  const clusteredLocations = CLUSTERED_NEIGHBORHOODS.flatMap(([regionCode, names]) => {
    const district = findDistrict(regionCode);
    return names.map((name) => ({
      district,
      neighborhood: district.neighborhoods.find((neighborhood) => neighborhood.name === name),
    }));
  });
  const remainingCount = PARTNER_COUNT - clusteredLocations.length;
  const nationwideLocations = Array.from({ length: remainingCount }, (_, index) => {
    const district = districts[Math.floor((index * districts.length) / remainingCount)];
    return { district, neighborhood: district.neighborhoods[0] };
  });
  return [...clusteredLocations, ...nationwideLocations];
}

/** Returns one location per template, so that `district` has every service type. */
function listDistrictLocations(district) {
  const step = district.neighborhoods.length / SAMPLE_TEMPLATE_COUNT;
  return Array.from({ length: SAMPLE_TEMPLATE_COUNT }, (_, index) => ({
    district,
    neighborhood: district.neighborhoods[Math.floor(index * step)],
  }));
}

export default async function seedCenters({ database }) {
  if (await database.queryRow('SELECT FROM centers WHERE id = $1', [getSampleCenterId(0)])) return;

  const locations = [
    ...listPartnerLocations().map((location) => ({ ...location, isPartner: true })),
    ...districts.flatMap(listDistrictLocations),
  ];
  await insertCenters(
    database,
    locations.map((location, index) => buildSampleCenter(index, location)),
  );
}
