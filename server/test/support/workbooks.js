import writeExcelFile from 'write-excel-file/node';

const STAFF_COLUMNS = `시설장 사무국장 사회복지사 의사_전임 의사_촉탁 간호사 간호조무사 치위생사
  물리치료사 작업치료사 요양보호사 영양사 기타`.split(/\s+/);

/** `capacities` and `staff` are keyed by type code. */
export function buildInstitution(overrides) {
  return {
    code: '94511000001',
    name: '늘봄요양원',
    regionName: '전라북도 전주시 완산구 효자동1가',
    address: '전라북도 전주시 완산구 나란히로  12 (효자동1가)',
    capacities: { A03: 30 },
    staff: { A03: { 요양보호사: 12 } },
    ...overrides,
  };
}

/** Returns the sheets of `institutions` in the layout of the insurer's workbook. */
function buildSheets(institutions) {
  const rowsBySheet = {
    일반현황: [
      [
        '장기요양기관코드',
        '장기요양기관이름',
        '시도 시군구 법정동명',
        '지정일자',
        '기관별 상세주소',
      ],
      ...institutions.map(({ code, name, regionName, address }) => [
        code,
        name,
        regionName,
        '20150302',
        address,
      ]),
    ],
    입소인원: [
      ['장기요양기관코드', '기관유형코드', '정원'],
      ...institutions.flatMap(({ code, capacities }) =>
        Object.entries(capacities).map((entry) => [code, ...entry]),
      ),
    ],
    인력현황: [
      ['장기요양기관코드', '기관유형코드', ...STAFF_COLUMNS],
      ...institutions.flatMap(({ code, staff }) =>
        Object.entries(staff).map(([typeCode, counts]) => [
          code,
          typeCode,
          ...STAFF_COLUMNS.map((name) => counts[name] ?? 0),
        ]),
      ),
    ],
  };
  return Object.entries(rowsBySheet).map(([sheet, data]) => ({ sheet, data }));
}

/** `transformRows` can rearrange the rows of each sheet. */
export function buildWorkbook(institutions, transformRows = (rows) => rows) {
  const sheets = buildSheets(institutions).map(({ sheet, data }) => ({
    sheet,
    data: transformRows(data),
  }));
  return writeExcelFile(sheets).toBuffer();
}
