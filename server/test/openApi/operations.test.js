import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { ROLES } from '@naranhi/domain';
import { startTestServer } from '../support/testServer.js';
import { MALFORMED_PAYLOADS, sampleMalformedInputs } from './inputs.js';
import { encodeRequest, operations } from './operations.js';
import { createScenario } from './scenario.js';

const PUBLIC_OPERATION_IDS = ['getHealth', 'requestSignInCode', 'verifySignInCode'];
const ACCOUNT_CHANGING_OPERATION_IDS = [
  'updateAccount',
  'deleteAccount',
  'signOut',
  'submitCenterClaim',
];
const NO_LIMIT = 1_000_000;
const seed = Number(process.env.FUZZ_SEED ?? 1);
const samplesPerField = Number(process.env.FUZZ_SAMPLES_PER_FIELD ?? 12);

const server = await startTestServer({
  environment: {
    SIGN_IN_CODES_PER_IP_HOUR: NO_LIMIT,
    SIGN_IN_CODES_PER_PHONE_HOUR: NO_LIMIT,
    VOICE_UPLOADS_PER_HOUR: NO_LIMIT,
  },
});
const { clients, recordIds, buildValidInput } = await createScenario(server);

/** An operation that would change the scenario's accounts runs on a new one. */
function getClient({ operationId }, role) {
  const needsNewAccount = role === null || ACCOUNT_CHANGING_OPERATION_IDS.includes(operationId);
  return needsNewAccount ? server.createClient(role) : clients[role];
}

function buildMalformedRequests(operation) {
  const validInput = buildValidInput(operation);
  const [url] = encodeRequest(operation, validInput);
  const inputs = sampleMalformedInputs(operation.schemas, validInput, {
    recordIds,
    seed,
    samplesPerField,
  });
  const payloads = operation.method === 'get' ? [[]] : MALFORMED_PAYLOADS;
  return [
    ...inputs.map((input) => encodeRequest(operation, input)),
    ...payloads.map((payload) => [url, ...payload]),
  ];
}

function describeFailure(role, [url, payload]) {
  return `${role} ${url} ${String(payload).slice(0, 1000)}\n${server.logLines.at(-1)}`;
}

test('every operation but health and sign-in refuses a missing token', async () => {
  const admittingOperationIds = [];
  for (const operation of operations) {
    const request = encodeRequest(operation, buildValidInput(operation));
    const { statusCode } = await server.anonymousClient[operation.method](...request);
    if (statusCode !== 401) admittingOperationIds.push(operation.operationId);
  }

  assert.deepEqual(admittingOperationIds.sort(), PUBLIC_OPERATION_IDS);
});

describe(`malformed input never yields a 5xx (FUZZ_SEED=${seed})`, () => {
  // Status changes and deletions come last, because they use up the scenario's records.
  const orderedOperations = ['get', 'patch', 'put', 'post', 'delete'].flatMap((method) =>
    operations.filter((operation) => operation.method === method),
  );

  for (const operation of orderedOperations) {
    test(operation.operationId, { timeout: 300_000 }, async () => {
      const requests = buildMalformedRequests(operation);
      // The role is null until sign-up is complete.
      for (const role of [...ROLES, null]) {
        const client = await getClient(operation, role);
        for (const request of requests) {
          const { statusCode, body } = await client[operation.method](...request);
          if (statusCode >= 500) assert.fail(describeFailure(role, request));
          // The role is checked before the input is read, so other requests get the same answer.
          if (statusCode === 403 && body.includes('requires role')) break;
        }
      }
    });
  }
});
