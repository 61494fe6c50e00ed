export const TEST_PHONES_BY_ROLE = {
  family: '01000000001',
  center: '01000000002',
  worker: '01000000003',
  operator: '01000000004',
};
