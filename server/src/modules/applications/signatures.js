import { collectFieldErrors, SIGNERS } from '@naranhi/domain';
import { decodeSignature, MAX_INK_LEVEL } from './signatureBitmap.js';

const MAX_REVOKED_HASH_COUNT = 20;
const MIN_INK_EXTENT_PIXELS = 20;

/** Returns false for a blank image or a dot. Rejects if the PNG cannot be decoded. */
async function hasEnoughInk(dataUrl) {
  const { pixels, width } = await decodeSignature(dataUrl);
  const inkedColumns = new Set();
  const inkedRows = new Set();
  for (let index = 0; index < pixels.length; index += 1) {
    if (pixels[index] > MAX_INK_LEVEL) continue;
    inkedColumns.add(index % width);
    inkedRows.add(Math.floor(index / width));
    if (Math.max(inkedColumns.size, inkedRows.size) >= MIN_INK_EXTENT_PIXELS) return true;
  }
  return false;
}

function getImageError(dataUrl) {
  return hasEnoughInk(dataUrl).then(
    (isSigned) => (isSigned ? null : 'signature_too_small'),
    () => 'invalid_format',
  );
}

/** Returns the field errors of the images in `signatures`. Never rejects. */
export async function validateSignatureImages(signatures = {}) {
  const entries = SIGNERS.filter((signer) => signatures[signer]).map(async (signer) => [
    `signatures.${signer}`,
    await getImageError(signatures[signer]),
  ]);
  return collectFieldErrors(Object.fromEntries(await Promise.all(entries)));
}

/**
 * Returns the `signatures` and `revokedSignatureHashes` to store. A change to the signed content
 * revokes the stored signatures, and their hashes keep a later request from restoring them.
 */
export function reconcileSignatures(cipher, { storedDraft, signatures, isContentChanged }) {
  const hashSignature = (dataUrl) => cipher.hashText(dataUrl).toString('base64');
  const revokedSignatures = isContentChanged ? Object.values(storedDraft.signatures) : [];
  const revokedSignatureHashes = [
    ...storedDraft.revokedSignatureHashes,
    ...revokedSignatures.filter(Boolean).map(hashSignature),
  ].slice(-MAX_REVOKED_HASH_COUNT);

  const dropIfRevoked = (dataUrl) =>
    dataUrl && !revokedSignatureHashes.includes(hashSignature(dataUrl)) ? dataUrl : null;
  return {
    signatures: {
      applicant: dropIfRevoked(signatures.applicant),
      agent: dropIfRevoked(signatures.agent),
    },
    revokedSignatureHashes,
  };
}
