import assert from 'node:assert/strict';
import { test } from 'node:test';
import { prefillFromCard } from '../index.js';

const CARD = { name: '이영호', relation: 'father', address: '전주시 완산구', regionCode: '52111' };
const AGENT = {
  name: '이지은',
  phone: '01023456789',
  residentNumber: '380701-1999901',
  address: { address: '서울특별시 종로구', regionCode: '11110' },
};
const OTHER_FORM_DATA = { filer: 'agent', agent: AGENT };

test("copies the user's name and address from another card's form, and no resident number", () => {
  const { agent } = prefillFromCard(CARD, '010-2345-6789', OTHER_FORM_DATA);

  assert.deepEqual(
    [agent.name, agent.address, agent.residentNumber],
    ['이지은', AGENT.address, ''],
  );
});

test('copies nothing from an agent with another phone number', () => {
  const { agent } = prefillFromCard(CARD, '010-9999-0000', OTHER_FORM_DATA);

  assert.deepEqual([agent.name, agent.address], ['', null]);
});
