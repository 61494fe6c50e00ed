import { compactName } from '../modules/addresses/addressText.js';
import { findDistrict } from '../modules/addresses/regions.js';
import { writeRecords } from './batches.js';
import { createUniquenessCheck, parseTextCell } from './cells.js';
import { ImportRowError } from './errors.js';
import { parseTable } from './table.js';

const COLUMNS = {
  regionCode: 'region_code',
  name: 'road_name',
  neighborhoodNames: 'neighborhood_names',
};

/** A road that a later file omits stays, because people keep typing its name. */
export async function importRoads(context) {
  const assertUnique = createUniquenessCheck();

  const roads = await parseTable(context, COLUMNS, (row) => {
    const { regionCode } = row;
    if (!findDistrict(regionCode)) {
      throw new ImportRowError(`region_code "${regionCode}" is not a current district`);
    }
    const name = parseTextCell(row.name, 'road_name', { maxLength: 40 });
    assertUnique(`${regionCode} ${compactName(name)}`);
    return {
      compactName: compactName(name),
      regionCode,
      name,
      neighborhoodNames: row.neighborhoodNames.match(/[^|\s]+/g) ?? [],
    };
  });

  await writeRecords(
    context,
    roads,
    `INSERT INTO roads (compact_name, region_code, name, neighborhood_names)
     SELECT * FROM json_to_recordset($1)
       AS record ("compactName" text, "regionCode" text, name text, "neighborhoodNames" text[])
     ON CONFLICT (compact_name, region_code) DO UPDATE
     SET name = excluded.name, neighborhood_names = excluded.neighborhood_names
     WHERE roads <> excluded`,
  );
  return roads.length;
}
