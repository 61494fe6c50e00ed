import { SERVICE_TYPES } from '@naranhi/domain';
import { createUniquenessCheck, parseCountCell, parseInstitutionCodeCell } from './cells.js';
import { ImportRowError } from './errors.js';
import { parseTable } from './table.js';

// The first pattern that matches applies.
const TYPE_CODE_PATTERNS = [
  [/^(A04|S41)$/, 'groupHome'],
  [/^[AGM]\w\w$/, 'nursingHome'],
  [/^([HI]\d\d|[BC]03)$/, 'dayNightCare'],
  [/^[BC]01$/, 'homeVisitCare'],
  [/^[BC]02$/, 'homeBathing'],
  [/^[BC]04$/, 'shortStay'],
  [/^[BC]05$/, 'homeNursing'],
  [/^[BC]06$/, 'assistiveEquipment'],
];
const DEMENTIA_UNIT_PATTERN = /^[GMHIS]/;
const TYPES_WITH_CAPACITY = ['dayNightCare', 'shortStay', 'nursingHome', 'groupHome'];

const UNIT_COLUMNS = { code: '장기요양기관코드', typeCode: '기관유형코드' };
const STAFF_ROLES_BY_COLUMN = {
  요양보호사: 'worker',
  사회복지사: 'socialWorker',
  간호사: 'nurse',
  간호조무사: 'nursingAssistant',
  물리치료사: 'physicalTherapist',
  작업치료사: 'occupationalTherapist',
  의사_전임: 'doctor',
  의사_촉탁: 'doctor',
  치위생사: 'dentalHygienist',
  영양사: 'dietitian',
  시설장: 'manager',
  사무국장: 'manager',
  기타: 'other',
};

/** A unit is one type code of one institution, such as a nursing home's second dementia ward. */
function parseUnits(context, countColumns, parseCounts) {
  const assertUnique = createUniquenessCheck();
  return parseTable(context, { ...UNIT_COLUMNS, ...countColumns }, (row) => {
    const code = parseInstitutionCodeCell(row.code);
    const typeCode = row.typeCode.normalize('NFKC').toUpperCase();
    const [, type] = TYPE_CODE_PATTERNS.find(([pattern]) => pattern.test(typeCode)) ?? [];
    if (!type) throw new ImportRowError(`type code "${row.typeCode}" is unknown`);
    assertUnique(`${code} ${typeCode}`);
    const isDementiaUnit = DEMENTIA_UNIT_PATTERN.test(typeCode);
    return { code, type, isDementiaUnit, ...parseCounts(row) };
  });
}

function parseCapacityUnits(context) {
  return parseUnits(context, { capacity: '정원' }, (row) => ({
    capacity: parseCountCell(row.capacity, '정원'),
    staff: [],
    isOperating: true,
  }));
}

function parseStaffUnits(context) {
  const columnNames = Object.keys(STAFF_ROLES_BY_COLUMN);
  const columns = Object.fromEntries(columnNames.map((name) => [name, name]));
  return parseUnits(context, columns, (row) => {
    const staff = columnNames
      .map((name) => ({
        role: STAFF_ROLES_BY_COLUMN[name],
        count: parseCountCell(row[name], name),
      }))
      .filter(({ count }) => count > 0);
    return { capacity: 0, staff, isOperating: staff.length > 0 };
  });
}

function buildService(type, units) {
  const capacity = units.reduce((sum, unit) => sum + unit.capacity, 0);
  const staffCounts = {};
  for (const { role, count } of units.flatMap(({ staff }) => staff)) {
    staffCounts[role] = (staffCounts[role] ?? 0) + count;
  }
  return {
    type,
    capacity: capacity > 0 && TYPES_WITH_CAPACITY.includes(type) ? capacity : null,
    hasDementiaUnit: units.some(({ isDementiaUnit }) => isDementiaUnit),
    staffCounts,
  };
}

/** The staff sheet keeps dormant services, with no staff. They count only if there is no other. */
function buildServices(allUnits) {
  const operatingUnits = allUnits.filter(({ isOperating }) => isOperating);
  const units = operatingUnits.length > 0 ? operatingUnits : allUnits;
  return SERVICE_TYPES.flatMap((type) => {
    const typeUnits = units.filter((unit) => unit.type === type);
    return typeUnits.length > 0 ? buildService(type, typeUnits) : [];
  });
}

/** Reads the workbook's capacity and staff sheets. Returns the services by institution code. */
export async function parseServices(context) {
  const unitsByCode = new Map();
  for (const unit of [
    ...(await parseCapacityUnits(context)),
    ...(await parseStaffUnits(context)),
  ]) {
    unitsByCode.set(unit.code, [...(unitsByCode.get(unit.code) ?? []), unit]);
  }
  return new Map([...unitsByCode].map(([code, units]) => [code, buildServices(units)]));
}
