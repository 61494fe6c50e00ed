import { hash, randomBytes, randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_SECONDS } from '@naranhi/domain';
import { ApiError } from '../../errors.js';
import { findOrCreateUser } from '../account/repository.js';
import * as repository from './repository.js';

const MAX_ATTEMPT_COUNT = 5;
const SESSION_LIFETIME_MS = 90 * 86_400_000;

/** A token has 256 random bits, so its hash needs no key. */
function hashToken(token) {
  return hash('sha256', token, 'buffer');
}

export async function sendSignInCode({ database, cipher, clock, smsGateway, logger }, phone) {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await repository.replaceSignInCode(database, {
    phoneHash: cipher.hashText(phone),
    codeHash: cipher.hashText(`${phone}:${code}`),
    expiresAt: new Date(clock.now().getTime() + SIGN_IN_CODE_LIFETIME_SECONDS * 1000),
  });

  try {
    await smsGateway.send(phone, `[나란히] 인증번호 ${code}\n5분 안에 입력해 주세요.`);
  } catch (error) {
    logger.error({ err: error }, 'smsGateway.send failed');
    throw new ApiError(503, 'sms_unavailable', 'The SMS gateway did not accept the message');
  }
}

/** Counts the attempt before comparing `code`, so that concurrent guesses share the limit. */
export async function verifySignInCode(dependencies, { phone, code }) {
  const { database, cipher, clock } = dependencies;
  const now = clock.now();
  const phoneHash = cipher.hashText(phone);

  const attemptCount = await repository.incrementAttemptCount(database, { phoneHash, now });
  if (attemptCount === null) {
    throw new ApiError(400, 'code_expired', 'phone has no unexpired sign-in code');
  }
  if (attemptCount > MAX_ATTEMPT_COUNT) {
    throw new ApiError(429, 'too_many_attempts', `A code allows ${MAX_ATTEMPT_COUNT} attempts`);
  }

  const codeHash = cipher.hashText(`${phone}:${code}`);
  if (!(await repository.consumeSignInCode(database, { phoneHash, codeHash }))) {
    throw new ApiError(400, 'code_incorrect', 'code does not match the code that was sent');
  }

  const user = await findOrCreateUser(database, { phone, createdAt: now });
  return { userId: user.id, token: await createSession(dependencies, user.id) };
}

export async function createSession({ database, clock }, userId) {
  const token = randomBytes(32).toString('base64url');
  await repository.insertSession(database, {
    tokenHash: hashToken(token),
    userId,
    expiresAt: new Date(clock.now().getTime() + SESSION_LIFETIME_MS),
  });
  return token;
}

/** Returns the user of each of `tokens`, or null for a token without a current session. */
export async function findUsersByTokens({ database, clock }, tokens) {
  const rows = await repository.listSessionUsers(database, {
    tokenHashes: tokens.map(hashToken),
    now: clock.now(),
  });
  const users = tokens.map(() => null);
  for (const { tokenNumber, ...user } of rows) users[tokenNumber - 1] = user;
  return users;
}
