import { EMPTY_FORM_DATA, EMPTY_SIGNATURES, getErasureDate } from '@naranhi/domain';
import { ApiError, NotFoundError } from '../../errors.js';
import * as repository from './repository.js';

export function decryptApplication(cipher, { encryptedFormData, encryptedSignatures, ...columns }) {
  const formData = encryptedFormData ? cipher.decryptJson(encryptedFormData) : EMPTY_FORM_DATA;
  return {
    ...columns,
    formData,
    signatures: encryptedSignatures ? cipher.decryptJson(encryptedSignatures) : EMPTY_SIGNATURES,
    applicantName: formData.applicant.name ?? '',
    erasureDate: getErasureDate(columns),
  };
}

/** Returns the decrypted application, or throws a 404 unless it belongs to `ownerId`. */
export async function getApplication({ database, cipher }, { applicationId, ownerId }) {
  const row = await repository.findApplicationRow(database, { applicationId, ownerId });
  if (!row) throw new NotFoundError('Application');
  return decryptApplication(cipher, row);
}

export async function listApplications({ database, cipher }, ownerId) {
  const rows = await repository.listApplicationRows(database, ownerId);
  return rows.map((row) => decryptApplication(cipher, row));
}

/** Throws a 409 unless `status` is `draft`. */
export function assertEditable({ status }) {
  if (status === 'draft') return;
  throw new ApiError(
    409,
    'application_not_editable',
    `An application with status ${status} cannot be changed`,
  );
}

export function deleteDraft({ database }, { applicationId, ownerId }) {
  return database.runTransaction(async (transaction) => {
    const row = await repository.lockApplicationRow(transaction, { applicationId, ownerId });
    if (!row) throw new NotFoundError('Application');
    assertEditable(row);
    await repository.deleteApplicationRow(transaction, applicationId);
  });
}
