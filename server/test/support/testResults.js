import { buildDetailedTestFields } from '../../dev/fixtures/testResults.js';
import { createRecord } from './records.js';

export function createTestResult(client, overrides) {
  return createRecord(client, '/test-results', buildDetailedTestFields(overrides));
}
