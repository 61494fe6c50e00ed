// The text in this file is printed on the form, so it is Korean in every app language.
import { parsePhone } from '../phone.js';
import { EMPTY_FORM_DATA, eraseResidentNumbers, mergeFormData } from './formData.js';

export const COMMON_RELATIONSHIPS = {
  daughter: '딸',
  son: '아들',
  spouse: '배우자',
  daughterInLaw: '며느리',
  sonInLaw: '사위',
};

export const COMMON_CHANGE_REASONS = {
  grade: {
    mobility: '거동이 나빠져 혼자 걷거나 일어서기 어렵습니다.',
    dementia: '치매 증상이 심해져 항상 돌봄이 필요합니다.',
    hospitalStay: '입원 치료 후 일상생활에 더 많은 도움이 필요합니다.',
    improvement: '심신 상태가 호전되어 등급 재판정을 원합니다.',
  },
  benefit: {
    noCaregiver: '가족이 수발하기 어려워 시설급여가 필요합니다.',
    housing: '주거 환경이 열악하여 시설급여가 필요합니다.',
    behavior: '치매 증상으로 재가급여를 이용하기 어렵습니다.',
  },
};

/** The user's relationship to the applicant, for the card relations that are always 가족. */
const AGENT_RELATIONSHIPS_BY_RELATION = {
  mother: '자녀',
  father: '자녀',
  spouse: '배우자',
  grandmother: '손자녀',
  grandfather: '손자녀',
  sibling: '형제자매',
};

function getCardResidence({ address, regionCode }) {
  return {
    registeredAddress: { address, regionCode },
    livesAtRegisteredAddress: true,
    actualAddress: null,
  };
}

/** The agent of `formData` is the user if it has the account's phone number. */
function getUserDetails({ filer, agent }, accountPhone) {
  const isUser = filer === 'agent' && parsePhone(agent.phone) === parsePhone(accountPhone);
  return isUser ? { name: agent.name, address: agent.address } : {};
}

/** `otherFormData`, a form that was sent for another card, gives the user's name and address. */
export function prefillFromCard(card, accountPhone, otherFormData = EMPTY_FORM_DATA) {
  const isSelf = card.relation === 'self';
  const relationship = AGENT_RELATIONSHIPS_BY_RELATION[card.relation];
  return mergeFormData(EMPTY_FORM_DATA, {
    applicant: { name: card.name, phone: isSelf ? accountPhone : '', ...getCardResidence(card) },
    filer: isSelf ? 'self' : 'agent',
    agent: {
      ...(!isSelf && { phone: accountPhone, ...getUserDetails(otherFormData, accountPhone) }),
      ...(relationship && { type: 'family', relationship }),
    },
    mail: { addressee: 'applicant', address: 'registered' },
  });
}

/**
 * Copies an earlier form, except the answers that must be current. If `card` is now in another
 * district, its address replaces the earlier ones, which would select the wrong branch.
 */
export function prefillFromApplication(card, formData) {
  const { applicant, filer, agent, guardian, mail } = eraseResidentNumbers(formData);
  const hasMoved = [applicant.registeredAddress, applicant.actualAddress].every(
    (location) => location?.regionCode !== card.regionCode,
  );
  return mergeFormData(EMPTY_FORM_DATA, {
    applicant: { ...applicant, ...(hasMoved && getCardResidence(card)) },
    filer,
    agent,
    guardian,
    mail,
  });
}
