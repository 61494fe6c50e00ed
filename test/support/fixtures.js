import { buildCardFields } from '@/server/dev/fixtures/cards';

export function buildAccount(overrides) {
  return {
    id: 'account-1',
    phone: '01000000001',
    role: 'family',
    language: 'en',
    notifyOn: true,
    hasHealthDataConsent: true,
    createdAt: '2027-01-09T03:00:00.000Z',
    ...overrides,
  };
}

export function buildCard(overrides) {
  return { id: 'card-1', neighborhood: '효자동1가', ...buildCardFields(overrides) };
}
