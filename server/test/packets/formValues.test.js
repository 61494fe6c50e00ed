import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AGENT_TYPES, FORM_TITLES, MAIL_ADDRESSEES, MAIL_ADDRESSES } from '@naranhi/domain';
import { buildApplicationFields } from '../../dev/fixtures/applications.js';
import { buildFormValues } from '../../src/modules/packets/formValues.js';
import { FORM_PAGE_LAYOUTS } from '../../src/modules/packets/rendering/formLayout.js';

function buildValues(formData, overrides) {
  return buildFormValues(buildApplicationFields({ formData, ...overrides }), '2027-01-09');
}

const listSectionFields = (texts, section) =>
  Object.keys(texts).filter((fieldName) => fieldName.startsWith(`${section}.`));

test('formats a phone number and a resident number however they were typed', () => {
  const applicant = { phone: '+82 10 0000 1234', residentNumber: '４００３１５ ２９９９９１６' };

  const { texts } = buildValues({ applicant });

  assert.equal(texts['applicant.phone'], '010-0000-1234');
  assert.equal(texts['applicant.residentNumber'], '400315-2999916');
});

test('removes the line breaks and invisible characters of pasted text', () => {
  const changeReason = '\ufeff낙상 후\r\n\t보행\u200b 곤란';

  const { texts } = buildValues({ changeReason }, { type: 'change', changeType: 'grade' });

  assert.equal(texts.changeReason, '낙상 후 보행 곤란');
});

test("leaves the agent's fields, type and signature blank when the applicant files", () => {
  const { texts, choices, signatures } = buildValues({ filer: 'self' });

  assert.deepEqual(listSectionFields(texts, 'agent'), []);
  assert.equal(choices.agentType, null);
  assert.deepEqual(Object.keys(signatures), ['applicant']);
});

test("leaves the applicant's signature blank when the applicant cannot sign", () => {
  const { signatures } = buildValues({ isApplicantUnableToSign: true });

  assert.deepEqual(Object.keys(signatures), ['agent']);
});

test('marks a guardian who is the agent, and leaves the guardian fields blank', () => {
  const { texts, choices } = buildValues({ guardian: { status: 'agent', name: '박지은' } });

  assert.equal(choices.hasGuardian, true);
  assert.deepEqual(listSectionFields(texts, 'guardian'), []);
});

test('leaves an actual address blank if it equals the registered one', () => {
  const actualAddress = buildApplicationFields().formData.applicant.registeredAddress;

  const { texts } = buildValues({ applicant: { livesAtRegisteredAddress: false, actualAddress } });

  assert.equal(texts['applicant.actualAddress'], undefined);
});

test('leaves the relationship blank for a welfare official', () => {
  const { texts } = buildValues({ agent: { type: 'welfareOfficial' } });

  assert.equal(texts['agent.relationship'], undefined);
});

test('leaves the reason blank in a renewal', () => {
  const { texts } = buildValues({ changeReason: '낙상' }, { type: 'renewal' });

  assert.equal(texts.changeReason, undefined);
});

for (const [groupName, expectedValues] of Object.entries({
  title: Object.keys(FORM_TITLES),
  agentType: AGENT_TYPES,
  mailAddressee: MAIL_ADDRESSEES,
  mailAddress: MAIL_ADDRESSES,
})) {
  test(`the form has a checkbox for each value of ${groupName}`, () => {
    const values = FORM_PAGE_LAYOUTS.flatMap((layout) =>
      Object.keys(layout.checkboxGroups[groupName] ?? {}),
    );

    assert.deepEqual(values, expectedValues);
  });
}
