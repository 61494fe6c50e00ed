import { buildCardFields } from '../../dev/fixtures/cards.js';
import { createRecord } from './records.js';

export function createCard(client, overrides) {
  return createRecord(client, '/cards', buildCardFields(overrides));
}
