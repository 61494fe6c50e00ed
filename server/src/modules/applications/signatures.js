const MAX_REVOKED_HASH_COUNT = 20;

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
