import { collectFieldErrors, getSelectionError } from '../fieldErrors.js';

export const SPOKEN_VOICE_PARTS = ['readingAudio', 'descriptionAudio'];
/** In recording order. Someone who cannot read the passage skips `readingAudio`. */
export const VOICE_PARTS = ['ambientAudio', ...SPOKEN_VOICE_PARTS];
export const MAX_VOICE_PART_BYTES = 5 * 1024 * 1024;

/** Conditions that affect speech. A result shows them as cautions; they never change the score. */
export const SPEECH_FACTORS = [
  'hearingLoss',
  'lowMood',
  'stroke',
  'parkinsonsDisease',
  'sedatives',
  'secondLanguage',
];

export function validateVoiceConsent({ hasVoiceConsent }) {
  return collectFieldErrors({ hasVoiceConsent: hasVoiceConsent ? null : 'consent_required' });
}

export function validateVoiceParts({ ambientAudio, descriptionAudio }) {
  return collectFieldErrors({
    ambientAudio: ambientAudio ? null : 'required',
    descriptionAudio: descriptionAudio ? null : 'required',
  });
}

export function validateVoiceReview({ partWithOtherVoice }) {
  return collectFieldErrors({
    partWithOtherVoice: getSelectionError(partWithOtherVoice, ['none', ...SPOKEN_VOICE_PARTS]),
  });
}
