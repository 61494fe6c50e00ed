import {
  getRoutingRegionCode,
  listAttachmentRequirements,
  parseResidentNumber,
  validateApplication,
} from '@naranhi/domain';
import { assertValid, ValidationError } from '../../errors.js';
import { listPages } from '../attachments/repository.js';
import { findBranchRoute } from '../branches/repository.js';
import { getCard } from '../cards/service.js';
import { buildFormValues } from './formValues.js';

const FOLLOW_UP_KINDS = ['doctorNote'];

/** A file that was attached before the type changed is left out if the new type does not take it. */
function listAcceptedKinds(draft) {
  return draft.parentId
    ? FOLLOW_UP_KINDS
    : listAttachmentRequirements(draft).map(({ kind }) => kind);
}

function validateDraft(draft, attachmentKinds) {
  if (!draft.parentId) return validateApplication({ ...draft, attachmentKinds });
  return attachmentKinds.length > 0 ? {} : { 'attachments.doctorNote': 'attachment_required' };
}

async function getBranchRoute(database, formData) {
  const branchRoute = await findBranchRoute(database, getRoutingRegionCode(formData));
  if (branchRoute) return branchRoute;
  const address = formData.applicant.livesAtRegisteredAddress ? 'registered' : 'actual';
  throw new ValidationError({ [`applicant.${address}Address`]: 'address_not_selected' });
}

/** Returns everything that the packet of `application` shows. Throws a 400 if it is incomplete. */
export async function loadPacketContent({ database, cipher }, application, today) {
  const { id: applicationId, formData, parentId } = application;
  const card = await getCard(database, application);
  const draft = { ...application, card, today };
  const pages = await listPages(database, { applicationId, kinds: listAcceptedKinds(draft) });
  const attachmentKinds = pages.map(({ kind }) => kind);
  assertValid(validateDraft(draft, attachmentKinds));

  const { regionCode, branchName } = await getBranchRoute(database, formData);
  return {
    regionCode,
    branchName,
    isFollowUp: parentId !== null,
    birthDate: parseResidentNumber(formData.applicant.residentNumber)?.birthDate ?? card.birthDate,
    formValues: buildFormValues(application, today),
    attachmentPages: pages.map(({ kind, encryptedPng }) => ({
      kind,
      png: cipher.decryptBuffer(encryptedPng),
    })),
  };
}
