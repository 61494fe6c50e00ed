import { isMatchOpen } from '@naranhi/domain';
import { formatArea } from '../addresses/regions.js';

function summarizeRecipient(card) {
  return { name: card.name, grade: card.grade, area: formatArea(card) };
}

export function buildFamilyView({ card, ...match }) {
  return { ...match, recipient: summarizeRecipient(card) };
}

/** Decides what a center sees of a family. Every response to a center goes through it. */
export function buildCenterView({ card, ...match }) {
  if (!isMatchOpen(match)) {
    return { ...match, cardId: null, recipient: null, note: '', preferredDays: [] };
  }
  const contact = match.status === 'accepted' && { address: card.address, phone: card.phone };
  return { ...match, recipient: { ...summarizeRecipient(card), ...contact } };
}
