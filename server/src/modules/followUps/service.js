import {
  eraseResidentNumbers,
  getSentDate,
  getSeoulDate,
  parseDate,
  validateDecision,
  validateVisit,
} from '@naranhi/domain';
import { ApiError, assertValid, NotFoundError } from '../../errors.js';
import { getApplication } from '../applications/service.js';
import { updateCardGrade } from '../cards/repository.js';
import { getCard } from '../cards/service.js';
import { assertStatus, changeOwnedDelivery, getOwnedDelivery } from '../delivery/service.js';
import * as repository from './repository.js';

async function readFollowUp(database, delivery) {
  if (delivery.parentId) throw new NotFoundError('Application');
  assertStatus(delivery, ['sent']);
  const row = await repository.getFollowUpRow(database, delivery.applicationId);
  const doctorNotes = await repository.listDoctorNotes(database, delivery.applicationId);
  return { ...row, sentDate: getSentDate(delivery), doctorNotes };
}

export async function getFollowUp({ database }, key) {
  return readFollowUp(database, await getOwnedDelivery(database, key));
}

/** Leaves each omitted property unchanged. A null `visitDate` clears the date. */
export function updateFollowUp({ database }, key, changes) {
  return changeOwnedDelivery(database, key, async (transaction, delivery) => {
    const followUp = { ...(await readFollowUp(transaction, delivery)), ...changes };
    if (followUp.visitDate !== null) {
      assertValid(validateVisit(followUp, { sentDate: followUp.sentDate }));
      followUp.visitDate = parseDate(followUp.visitDate);
    }
    await repository.saveFollowUpRow(transaction, followUp);
    return followUp;
  });
}

function applyDecision(followUp, fields, { card, changeType }) {
  const isGranted = fields.decision === 'granted';
  // Every other grant starts a new validity period, which makes the card's date obsolete.
  const defaultExpiry = changeType === 'benefit' ? card.gradeExpiry : null;
  return {
    ...followUp,
    decision: fields.decision,
    decisionDate: parseDate(fields.decisionDate),
    grade: isGranted ? fields.grade : null,
    gradeExpiry: isGranted ? (parseDate(fields.gradeExpiry ?? '') ?? defaultExpiry) : null,
    ...(followUp.decision !== 'granted' && {
      previousGrade: card.grade,
      previousGradeExpiry: card.gradeExpiry,
    }),
  };
}

function getResultingCardGrade(followUp) {
  const { decision, grade, gradeExpiry, previousGrade, previousGradeExpiry } = followUp;
  if (decision === 'granted') return { grade, gradeExpiry };
  return { grade: previousGrade, gradeExpiry: previousGradeExpiry };
}

/** True if the card has moved on from the grant in `followUp`, as a later application makes it. */
function isGrantSuperseded({ decision, grade, gradeExpiry }, card) {
  const hasOtherExpiry = gradeExpiry !== null && gradeExpiry !== card.gradeExpiry;
  return decision === 'granted' && (grade !== card.grade || hasOtherExpiry);
}

/** A grant updates the card. Correcting a grant to a refusal restores the card's earlier grade. */
export function recordDecision({ database, clock }, key, fields) {
  return changeOwnedDelivery(database, key, async (transaction, delivery) => {
    const earlierFollowUp = await readFollowUp(transaction, delivery);
    const { sentDate } = earlierFollowUp;
    assertValid(validateDecision(fields, { sentDate, today: getSeoulDate(clock.now()) }));

    const card = await getCard(transaction, delivery);
    const followUp = applyDecision(earlierFollowUp, fields, {
      card,
      changeType: delivery.changeType,
    });
    await repository.saveFollowUpRow(transaction, followUp);
    if (!isGrantSuperseded(earlierFollowUp, card)) {
      await updateCardGrade(transaction, { cardId: card.id, ...getResultingCardGrade(followUp) });
    }
    return followUp;
  });
}

/**
 * Returns the application's unsent doctor's note, and creates it as a draft if there is none. Its id
 * works with the attachment, packet and delivery operations.
 */
export function openDoctorNote({ database, cipher, clock }, key) {
  return changeOwnedDelivery(database, key, async (transaction, delivery) => {
    const { decision, doctorNotes } = await readFollowUp(transaction, delivery);
    if (decision || delivery.changeType === 'benefit') {
      const message = "A benefit change or a decided application takes no doctor's note";
      throw new ApiError(409, 'doctor_note_not_needed', message);
    }
    const unsentNote = doctorNotes.find(({ status }) => status !== 'sent');
    if (unsentNote) return unsentNote;

    const { formData } = await getApplication({ database: transaction, cipher }, key);
    return repository.insertDoctorNote(transaction, {
      parentId: key.applicationId,
      // A copied resident number would outlive the erasure date that the user was given.
      encryptedFormData: cipher.encryptJson(eraseResidentNumbers(formData)),
      createdAt: clock.now(),
    });
  });
}
