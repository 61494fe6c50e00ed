import { parseDate } from '@naranhi/domain';
import { matchAddress } from '../modules/addresses/lookup.js';
import { calculateCentroid } from '../modules/addresses/regions.js';
import { writeRecords } from './batches.js';
import { createUniquenessCheck, parseInstitutionCodeCell, parseTextCell } from './cells.js';
import { parseServices } from './centerServices.js';
import { ImportRowError } from './errors.js';
import { parseTable } from './table.js';

const COLUMNS = {
  code: '장기요양기관코드',
  name: '장기요양기관이름',
  regionName: '시도 시군구 법정동명',
  designatedOn: '지정일자',
  address: '기관별 상세주소',
};

// A partner's pin stays unless the center has moved to another neighborhood.
const KEEPS_PIN = `centers.is_location_exact
  AND (centers.listing_status IS NULL OR (centers.neighborhood <> excluded.neighborhood) IS NOT TRUE)`;

const UPSERT_SQL = `
  INSERT INTO centers (institution_code, name, types, address, region_code, neighborhood, lat, lng,
    capacity, designated_on, services, listing_status)
  SELECT *, 'listed' FROM json_to_recordset($1) AS record (code text, name text, types text[],
    address text, "regionCode" text, neighborhood text, lat double precision, lng double precision,
    capacity integer, "designatedOn" date, services jsonb)
  ON CONFLICT (institution_code) DO UPDATE SET
    name = excluded.name, types = excluded.types, address = excluded.address,
    region_code = excluded.region_code, neighborhood = excluded.neighborhood,
    lat = CASE WHEN ${KEEPS_PIN} THEN centers.lat ELSE excluded.lat END,
    lng = CASE WHEN ${KEEPS_PIN} THEN centers.lng ELSE excluded.lng END,
    is_location_exact = ${KEEPS_PIN},
    capacity = excluded.capacity, designated_on = excluded.designated_on,
    services = excluded.services, listing_status = 'listed', is_hidden = false`;

/** Returns null unless `text` determines one district. */
async function findLocation(transaction, text) {
  const matches = await matchAddress(transaction, text);
  if (new Set(matches.map(({ district }) => district)).size !== 1) return null;

  const neighborhoods = matches.flatMap((match) => match.neighborhoods);
  return {
    regionCode: matches[0].district.regionCode,
    neighborhood: neighborhoods.length === 1 ? neighborhoods[0].name : null,
    ...calculateCentroid(neighborhoods),
  };
}

/** Locates by name, because the workbook's region codes can predate a change of boundaries. */
function createLocator(transaction) {
  const locationsByRegionName = new Map();
  return async function locateCenter({ regionName, address }) {
    if (!locationsByRegionName.has(regionName)) {
      locationsByRegionName.set(regionName, await findLocation(transaction, regionName));
    }
    const regionLocation = locationsByRegionName.get(regionName);
    if (regionLocation?.neighborhood) return regionLocation;

    const location = (await findLocation(transaction, address)) ?? regionLocation;
    if (!location) throw new ImportRowError(`address "${address}" does not name one district`);
    return location;
  };
}

/** Imports the insurer's workbook, and hides each previously listed center that it omits. */
export async function importCenters(context) {
  const servicesByCode = await parseServices(context);
  const locateCenter = createLocator(context.transaction);
  const assertUnique = createUniquenessCheck();
  const listedCodes = [];

  const centers = await parseTable(context, COLUMNS, async (row) => {
    const code = parseInstitutionCodeCell(row.code);
    assertUnique(code);
    listedCodes.push(code);
    const services = servicesByCode.get(code);
    if (!services) throw new ImportRowError(`institution ${code} has no service in any sheet`);
    return {
      code,
      name: parseTextCell(row.name, 'name', { maxLength: 100 }),
      address: parseTextCell(row.address || row.regionName, 'address', { maxLength: 200 }),
      ...(await locateCenter(row)),
      designatedOn: parseDate(row.designatedOn),
      services,
      types: services.map(({ type }) => type),
      capacity: services.reduce((sum, { capacity }) => sum + (capacity ?? 0), 0) || null,
    };
  });
  await writeRecords(context, centers, UPSERT_SQL);

  const { rowCount } = await context.transaction.query(
    `UPDATE centers SET listing_status = 'closed', is_hidden = true
     WHERE listing_status = 'listed' AND institution_code <> ALL($1)`,
    [listedCodes],
  );
  context.reporter.reportProgress(`Hid ${rowCount} centers that the workbook no longer lists`);
  return centers.length;
}
