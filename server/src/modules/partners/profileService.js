import {
  estimateDistanceMeters,
  normalizeCenterProfile,
  validateCenterProfile,
} from '@naranhi/domain';
import { ApiError, assertValid } from '../../errors.js';
import { findDistrict } from '../addresses/regions.js';
import { PartnerRequiredError } from './access.js';
import { findProfile, updatePin, updateProfile } from './centerRepository.js';

// Wide enough for a rural neighborhood (면), whose point can be far from its edge.
const MAX_PIN_OFFSET_METERS = 10_000;

export async function saveProfile({ database, clock }, { centerId, fields }) {
  assertValid(validateCenterProfile(fields));
  const profile = await updateProfile(database, {
    centerId,
    profile: normalizeCenterProfile(fields),
    updatedAt: clock.now(),
  });
  if (!profile) throw new PartnerRequiredError();
  return profile;
}

/** Measures from the neighborhood, not from the previous pin, so that repeated moves cannot drift. */
function isNearAddress(point, { regionCode, neighborhood }) {
  return findDistrict(regionCode)
    .neighborhoods.filter(({ name }) => !neighborhood || name === neighborhood)
    .some((candidate) => estimateDistanceMeters(candidate, point) <= MAX_PIN_OFFSET_METERS);
}

export async function savePin({ database }, { centerId, point }) {
  if (!isNearAddress(point, await findProfile(database, centerId))) {
    const message = `lat and lng must be within ${MAX_PIN_OFFSET_METERS} m of the center's neighborhood`;
    throw new ApiError(400, 'pin_too_far', message);
  }
  const profile = await updatePin(database, { centerId, ...point });
  if (!profile) throw new PartnerRequiredError();
  return profile;
}
