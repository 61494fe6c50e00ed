import { formatShortDistrictName } from '@naranhi/domain';
import { ValidationError } from '../../errors.js';
import { findDistrict } from '../addresses/regions.js';

export function getAreaName(regionCode) {
  const { province, name } = findDistrict(regionCode);
  return formatShortDistrictName({ province, district: name });
}

/** Throws a 400 for `fieldName` unless each of `regionCodes` is a district. */
export function assertKnownAreas(regionCodes, fieldName) {
  if (!regionCodes.every((regionCode) => findDistrict(regionCode))) {
    throw new ValidationError({ [fieldName]: 'selection_required' });
  }
}
