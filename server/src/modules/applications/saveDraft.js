import { isDeepStrictEqual } from 'node:util';
import {
  collectFieldErrors,
  EMPTY_FORM_DATA,
  EMPTY_SIGNATURES,
  hasSameSignedContent,
  mergeFormData,
  splitResidentNumbers,
} from '@naranhi/domain';
import { ApiError, assertValid, NotFoundError } from '../../errors.js';
import { locateAddress } from '../addresses/service.js';
import { lockCard } from '../cards/repository.js';
import * as repository from './repository.js';
import { assertEditable, decryptApplication } from './service.js';
import { reconcileSignatures } from './signatures.js';

export const MAX_DRAFT_COUNT = 100;

const EMPTY_DRAFT = {
  formData: EMPTY_FORM_DATA,
  signatures: EMPTY_SIGNATURES,
  revokedSignatureHashes: [],
  unconfirmedFileIds: [],
  contentRevision: 0,
};

/** Returns the locked, decrypted draft, or `EMPTY_DRAFT` if `applicationId` is new. */
async function lockDraft({ database, cipher }, { applicationId, ownerId }) {
  const row = await repository.lockApplicationRow(database, { applicationId, ownerId });
  if (row?.parentId) throw new NotFoundError('Application');
  if (row) {
    assertEditable(row);
    return decryptApplication(cipher, row);
  }
  if ((await repository.countDrafts(database, ownerId)) >= MAX_DRAFT_COUNT) {
    throw new ApiError(
      409,
      'too_many_drafts',
      `An account holds at most ${MAX_DRAFT_COUNT} drafts`,
    );
  }
  return EMPTY_DRAFT;
}

/** Omitted resident numbers, signatures and `unconfirmedFileIds` keep their stored values. */
function applyFields(storedDraft, fields) {
  const { residentNumbers } = splitResidentNumbers(storedDraft.formData);
  return {
    ...fields,
    changeType: fields.type === 'change' ? fields.changeType : null,
    formData: mergeFormData(mergeFormData(EMPTY_FORM_DATA, residentNumbers), fields.formData),
    signatures: { ...storedDraft.signatures, ...fields.signatures },
    unconfirmedFileIds: fields.unconfirmedFileIds ?? storedDraft.unconfirmedFileIds,
  };
}

/** A draft still saves after its card loses the grade. Only sending it is refused. */
function validateType({ type, changeType }, storedDraft, card) {
  const needsGrade = type !== 'first' && type !== storedDraft.type;
  return collectFieldErrors({
    type: needsGrade && card.grade === 'none' && 'existing_grade_required',
    changeType: type === 'change' && !changeType && 'selection_required',
  });
}

/** The applicant's region codes select the branch, so each must agree with its address text. */
async function assertRoutableAddresses(dependencies, draft, storedDraft) {
  for (const fieldName of ['registeredAddress', 'actualAddress']) {
    const location = draft.formData.applicant[fieldName];
    if (location && !isDeepStrictEqual(location, storedDraft.formData.applicant[fieldName])) {
      await locateAddress(dependencies, location, `applicant.${fieldName}`);
    }
  }
}

function buildContentColumns(cipher, draft, storedDraft) {
  const isContentChanged = !hasSameSignedContent(storedDraft, draft);
  const { signatures, revokedSignatureHashes } = reconcileSignatures(cipher, {
    storedDraft,
    signatures: draft.signatures,
    isContentChanged,
  });
  const isPacketCurrent =
    !isContentChanged &&
    isDeepStrictEqual([draft.formData, signatures], [storedDraft.formData, storedDraft.signatures]);
  return {
    encryptedFormData: cipher.encryptJson(draft.formData),
    encryptedSignatures: cipher.encryptJson(signatures),
    revokedSignatureHashes,
    contentRevision: storedDraft.contentRevision + (isPacketCurrent ? 0 : 1),
  };
}

export function saveDraft(dependencies, { applicationId, ownerId, fields }) {
  const { database, cipher, clock } = dependencies;
  return database.runTransaction(async (transaction) => {
    const transactionDependencies = { ...dependencies, database: transaction };
    const card = await lockCard(transaction, { cardId: fields.cardId, ownerId });
    const storedDraft = await lockDraft(transactionDependencies, { applicationId, ownerId });
    if (!card) throw new NotFoundError('Card');

    const draft = applyFields(storedDraft, fields);
    assertValid(validateType(draft, storedDraft, card));
    await assertRoutableAddresses(transactionDependencies, draft, storedDraft);

    const row = await repository.upsertDraft(transaction, {
      ...draft,
      ...buildContentColumns(cipher, draft, storedDraft),
      id: applicationId,
      ownerId,
      updatedAt: clock.now(),
    });
    if (!row) throw new NotFoundError('Application');
    return decryptApplication(cipher, row);
  });
}
