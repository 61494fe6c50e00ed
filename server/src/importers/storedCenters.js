import { parseInstitutionCodeCell } from './cells.js';
import { ImportRowError } from './errors.js';

/** Returns `getCenter(codeCell)`, which rejects the row if no center has that institution code. */
export async function loadStoredCenters(transaction) {
  const { rows } = await transaction.query(
    'SELECT id, institution_code, evaluations FROM centers WHERE institution_code IS NOT NULL',
  );
  const centersByCode = new Map(rows.map((center) => [center.institutionCode, center]));

  return function getCenter(codeCell) {
    const code = parseInstitutionCodeCell(codeCell);
    if (!centersByCode.has(code)) {
      throw new ImportRowError(`institution ${code} is not among the imported centers`);
    }
    return centersByCode.get(code);
  };
}
