import { parsePhone } from '@naranhi/domain';
import { writeRecords } from './batches.js';
import { createUniquenessCheck, parseTextCell } from './cells.js';
import { ImportRowError } from './errors.js';
import { loadStoredCenters } from './storedCenters.js';
import { parseTable } from './table.js';

const COLUMNS = { code: 'institution_code', phone: 'phone', hours: 'hours' };

/** A blank cell keeps the stored value. A center whose partner has saved a profile is unchanged. */
export async function importContacts(context) {
  const getCenter = await loadStoredCenters(context.transaction);
  const assertUnique = createUniquenessCheck();

  const contacts = await parseTable(context, COLUMNS, (row) => {
    const { id, institutionCode } = getCenter(row.code);
    const phone = parsePhone(row.phone);
    if (row.phone && !phone) {
      throw new ImportRowError(`phone "${row.phone}" is not a Korean number with its area code`);
    }
    const hours = parseTextCell(row.hours, 'hours', { maxLength: 300, isRequired: false });
    assertUnique(institutionCode);
    return { id, phone, hours };
  });

  await writeRecords(
    context,
    contacts,
    `UPDATE centers
     SET phone = coalesce(record.phone, centers.phone), hours = coalesce(record.hours, centers.hours)
     FROM json_to_recordset($1) AS record (id uuid, phone text, hours text)
     WHERE centers.id = record.id AND centers.profile_updated_at IS NULL
       AND (centers.phone, centers.hours) IS DISTINCT FROM (record.phone, record.hours)`,
  );
  return contacts.length;
}
