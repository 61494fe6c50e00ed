import { parsePhone } from '@naranhi/domain';
import { readBundledCsv } from '../../bundledData.js';
import { districts } from '../addresses/regions.js';

const branchesByCode = new Map(readBundledCsv('branches.csv').map((row) => [row.branch_code, row]));

function buildBundledRoute(district) {
  const branch = branchesByCode.get(district.branchCode);
  const faxNumber = parsePhone(branch.fax_number);
  return {
    regionCode: district.regionCode,
    districtName: `${district.province} ${district.name}`.trim(),
    branchCode: district.branchCode,
    branchName: branch.name,
    faxNumber,
    isConfirmed: false,
    confirmedAt: null,
    source: {
      faxNumber,
      url: branch.source_url,
      retrievedOn: branch.retrieved_on,
      hasConflictingFaxNumber: branch.has_conflicting_fax_number === 'true',
      isBranchInferred: district.isBranchInferred,
    },
  };
}

export const bundledRoutesByRegionCode = new Map(
  districts.map((district) => [district.regionCode, buildBundledRoute(district)]),
);
