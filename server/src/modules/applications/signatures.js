import { collectFieldErrors, SIGNERS } from '@naranhi/domain';
import sharp from 'sharp';

const MAX_REVOKED_HASH_COUNT = 20;
const MAX_PIXEL_COUNT = 8_000_000;
const MIN_INK_EXTENT_PIXELS = 20;

/** Returns the longer side of the ink's bounding box in pixels, or 0 for an image of one color. */
async function measureInkExtent(dataUrl) {
  const png = Buffer.from(dataUrl.split(',')[1], 'base64');
  const { data: pixels, info } = await sharp(png, { limitInputPixels: MAX_PIXEL_COUNT })
    .trim()
    .flatten({ background: 'white' })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return pixels.some((pixel) => pixel !== pixels[0]) ? Math.max(info.width, info.height) : 0;
}

function getImageError(dataUrl) {
  return measureInkExtent(dataUrl).then(
    (inkExtent) => (inkExtent < MIN_INK_EXTENT_PIXELS ? 'signature_too_small' : null),
    () => 'invalid_format',
  );
}

/** Returns the field errors of the images in `signatures` that `storedSignatures` lacks. */
export async function validateNewSignatures(signatures, storedSignatures) {
  const entries = SIGNERS.filter(
    (signer) => signatures[signer] && signatures[signer] !== storedSignatures[signer],
  ).map(async (signer) => [`signatures.${signer}`, await getImageError(signatures[signer])]);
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
