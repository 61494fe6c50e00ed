import { readBundledCsv } from '../../bundledData.js';

export const districts = readBundledCsv('districts.csv').map((row) => ({
  regionCode: row.region_code,
  province: row.province_name,
  // Empty for 세종특별자치시, which has no districts.
  name: row.district_name,
  lat: Number(row.lat),
  lng: Number(row.lng),
  branchCode: row.branch_code,
  isBranchInferred: row.is_branch_inferred === 'true',
  neighborhoods: [],
}));

const districtsByRegionCode = new Map(districts.map((district) => [district.regionCode, district]));

for (const row of readBundledCsv('neighborhoods.csv')) {
  const neighborhood = {
    regionCode: row.region_code,
    name: row.name,
    lat: Number(row.lat),
    lng: Number(row.lng),
  };
  districtsByRegionCode.get(row.region_code).neighborhoods.push(neighborhood);
}

export function findDistrict(regionCode) {
  return districtsByRegionCode.get(regionCode) ?? null;
}

/** Returns, for example, `전주시 완산구 효자동1가`. */
export function formatArea({ regionCode, neighborhood }) {
  const district = findDistrict(regionCode);
  return [district.name || district.province, neighborhood].filter(Boolean).join(' ');
}

function calculateMean(values) {
  return values.reduce((sum, value) => sum + value) / values.length;
}

export function calculateCentroid(points) {
  return {
    lat: calculateMean(points.map(({ lat }) => lat)),
    lng: calculateMean(points.map(({ lng }) => lng)),
  };
}
