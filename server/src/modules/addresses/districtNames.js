import { readBundledCsv } from '../../bundledData.js';
import { districts, findDistrict } from './regions.js';

// Keys are the current and the former official names.
const SHORT_PROVINCE_NAMES = {
  서울특별시: ['서울', '서울시'],
  부산광역시: ['부산', '부산시'],
  대구광역시: ['대구', '대구시'],
  인천광역시: ['인천', '인천시'],
  광주광역시: ['광주', '광주시'],
  대전광역시: ['대전', '대전시'],
  울산광역시: ['울산', '울산시'],
  세종특별자치시: ['세종', '세종시'],
  전남광주통합특별시: ['전남광주', '전남광주시', '전남광주특별시', '광주특별시'],
  경기도: ['경기'],
  강원특별자치도: ['강원'],
  충청북도: ['충북'],
  충청남도: ['충남'],
  전북특별자치도: ['전북'],
  전라남도: ['전남'],
  경상북도: ['경북'],
  경상남도: ['경남'],
  제주특별자치도: ['제주', '제주도'],
};

const INFORMAL_DISTRICT_NAMES = {
  일산동구: ['일산', '일산구'],
  일산서구: ['일산', '일산구'],
  마산합포구: ['마산', '마산시'],
  마산회원구: ['마산', '마산시'],
  진해구: ['진해시'],
};

/** `전주시` is also `전주`. `중구` has no other spelling, because `중` names nothing. */
function listNameSpellings(name) {
  if (name.length <= 2) return [name];
  const stem = name.slice(0, -1);
  // Many a city and city district is a former county: 여주군, 청원군.
  return [name, stem, `${stem}군`, ...(INFORMAL_DISTRICT_NAMES[name] ?? [])];
}

/** Returns every concatenation of the spellings of `fullName`'s parts; any part can be omitted. */
function listPrefixes(fullName) {
  const [province, ...names] = fullName.trim().split(' ');
  const provinceSpellings = [province, ...(SHORT_PROVINCE_NAMES[province] ?? [])];

  let prefixes = [''];
  for (const spellings of [provinceSpellings, ...names.map(listNameSpellings)]) {
    prefixes = prefixes.flatMap((prefix) => [prefix, ...spellings.map((text) => prefix + text)]);
  }
  return prefixes.filter(Boolean);
}

function buildPrefixIndex() {
  const namedDistricts = [
    ...districts.map((district) => [`${district.province} ${district.name}`, district]),
    ...readBundledCsv('district-aliases.csv').map((row) => [
      row.former_name,
      findDistrict(row.region_code),
    ]),
  ];

  const index = new Map();
  for (const [fullName, district] of namedDistricts) {
    for (const prefix of listPrefixes(fullName)) {
      index.set(prefix, (index.get(prefix) ?? new Set()).add(district));
    }
  }
  return index;
}

const districtsByPrefix = buildPrefixIndex();

const allPrefixes = [...districtsByPrefix.keys()];

/** Returns the districts that the compact `name` (`서울강남구`, `전주`, `중구`) can mean. */
export function findDistrictsByName(name) {
  return [...(districtsByPrefix.get(name) ?? [])];
}

/** Returns the districts that have a name starting with the compact `fragment`. */
export function findDistrictsByFragment(fragment) {
  const prefixes = allPrefixes.filter((prefix) => prefix.startsWith(fragment));
  return [...new Set(prefixes.flatMap(findDistrictsByName))];
}
