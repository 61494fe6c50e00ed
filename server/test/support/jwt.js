import assert from 'node:assert/strict';
import { generateKeyPairSync, verify } from 'node:crypto';

const KEY_OPTIONS = { ec: { namedCurve: 'P-256' }, rsa: { modulusLength: 2048 } };

/** `type` is `ec` or `rsa`. The private key is PEM text. */
export function generateSigningKeys(type) {
  const { privateKey, publicKey } = generateKeyPairSync(type, KEY_OPTIONS[type]);
  return { publicKey, privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }) };
}

/** Asserts that `publicKey` verifies `jwt`, and returns its header and claims. */
export function verifyJwt(jwt, publicKey) {
  const [header, claims, signature] = jwt.split('.').map((part) => Buffer.from(part, 'base64url'));
  const signedData = Buffer.from(jwt.slice(0, jwt.lastIndexOf('.')));
  assert.ok(verify('sha256', signedData, { key: publicKey, dsaEncoding: 'ieee-p1363' }, signature));
  return { header: JSON.parse(header), claims: JSON.parse(claims) };
}
