import {
  parsePhone,
  parseTypedInstitutionCode,
  SERVICE_TYPES,
  sortSelection,
  validateCenterClaim,
} from '@naranhi/domain';
import { ApiError, assertValid, NotFoundError, ValidationError } from '../../errors.js';
import { locateAddress } from '../addresses/service.js';
import { notifyOperators } from '../notifications/service.js';
import * as centerRepository from './centerRepository.js';
import * as claimRepository from './claimRepository.js';

export class ClaimStatusError extends ApiError {
  constructor(status) {
    super(409, 'claim_status_changed', `The operation does not apply to a ${status} claim`);
  }
}

/** Deletes `claim`, and the center that it registered unless that center was ever approved. */
export async function discardClaim(transaction, claim) {
  if (claim.status === 'approved') throw new ClaimStatusError(claim.status);
  await claimRepository.deleteClaim(transaction, claim.id);
  if (claim.isRegistration && claim.status !== 'revoked') {
    await centerRepository.deleteCenter(transaction, claim.centerId);
  }
}

async function selectListedCenter(transaction, centerId) {
  if (!(await centerRepository.isCenterListed(transaction, { centerId }))) {
    throw new NotFoundError('Center');
  }
  if (await claimRepository.findApprovedUserId(transaction, centerId)) {
    throw new ApiError(409, 'center_already_claimed', 'centerId has an approved claim');
  }
  return { centerId, registrationCode: null };
}

async function registerCenter(transaction, fields) {
  const institutionCode = parseTypedInstitutionCode(fields.institutionCode);
  if (await centerRepository.isCenterListed(transaction, { institutionCode })) {
    throw new ValidationError({ institutionCode: 'center_already_listed' });
  }
  const types = sortSelection(fields.types, SERVICE_TYPES);
  const centerId = await centerRepository.insertRegisteredCenter(transaction, { ...fields, types });
  return { centerId, registrationCode: institutionCode };
}

/** Replaces the user's previous claim, unless that one is approved. */
export async function submitClaim(dependencies, { claimId, userId, fields }) {
  assertValid(validateCenterClaim(fields));
  const location = fields.centerId ? null : await locateAddress(dependencies, fields);
  const createdAt = dependencies.clock.now();

  return dependencies.database.runTransaction(async (transaction) => {
    await claimRepository.lockClaims(transaction);
    const existingClaim = await claimRepository.findClaim(transaction, claimId);
    if (existingClaim?.userId === userId) return existingClaim;
    if (existingClaim) throw new NotFoundError('Claim');

    const previousClaim = await claimRepository.findUserClaim(transaction, userId);
    if (previousClaim) await discardClaim(transaction, previousClaim);

    const center = fields.centerId
      ? await selectListedCenter(transaction, fields.centerId)
      : await registerCenter(transaction, { ...fields, ...location });
    await claimRepository.insertClaim(transaction, {
      ...center,
      id: claimId,
      userId,
      contactName: fields.contactName,
      centerPhone: parsePhone(fields.centerPhone),
      createdAt,
    });

    await notifyOperators(transaction, { type: 'claimSubmitted', targetId: claimId, createdAt });
    return claimRepository.findClaim(transaction, claimId);
  });
}

export function withdrawClaim({ database }, { claimId, userId }) {
  return database.runTransaction(async (transaction) => {
    await claimRepository.lockClaims(transaction);
    const claim = await claimRepository.findClaim(transaction, claimId);
    if (claim?.userId !== userId) throw new NotFoundError('Claim');
    await discardClaim(transaction, claim);
  });
}
