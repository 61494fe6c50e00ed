import { sendRequest, sendUpload } from './apiClient';

/** @returns {import('./apiClient').ApiResponse<'listVoiceResults'>} */
export function listVoiceResults() {
  return sendRequest({ url: '/voice-results' });
}

/**
 * `files` maps a part's name to the value that `storage.createUploadPart` returned.
 * @returns {import('./apiClient').ApiResponse<'createVoiceResult'>}
 */
export function createVoiceResult({ id, cardId, language, speechFactors, files, onProgress }) {
  const formData = new FormData();
  formData.append('hasVoiceConsent', 'true');
  formData.append('language', language);
  if (cardId) formData.append('cardId', cardId);
  speechFactors.forEach((factor) => formData.append('speechFactors', factor));
  Object.entries(files).forEach(([part, file]) => formData.append(part, file));
  return sendUpload({ url: `/voice-results/${id}`, formData, onProgress });
}

export function deleteVoiceResult(resultId) {
  return sendRequest({ method: 'DELETE', url: `/voice-results/${resultId}` });
}
