// A draft is a voice check on the device, from consent until the server returns a result.
import { VOICE_PARTS } from './submission.js';

const LITTLE_SPEECH_REASONS = ['no_speech', 'insufficient_speech'];
const MAX_LITTLE_SPEECH_COUNT = 2;

export function createVoiceDraft({ id, cardId, language, speechFactors }) {
  return {
    id,
    cardId,
    language,
    speechFactors,
    secondsByPart: {},
    isReadingSkipped: false,
    isSingleSpeakerConfirmed: false,
    failure: null,
    littleSpeechCount: 0,
  };
}

/** Returns the first part that is still to be recorded, or undefined. */
export function findMissingVoicePart({ secondsByPart, isReadingSkipped }) {
  return VOICE_PARTS.find(
    (part) => !secondsByPart[part] && !(part === 'readingAudio' && isReadingSkipped),
  );
}

/** Returns `referral`, `advice`, `recording`, `review` or `upload`. */
export function getVoiceDraftStep(draft) {
  if (draft.littleSpeechCount >= MAX_LITTLE_SPEECH_COUNT) return 'referral';
  if (draft.failure) return 'advice';
  if (findMissingVoicePart(draft)) return 'recording';
  return draft.isSingleSpeakerConfirmed ? 'upload' : 'review';
}

/** The draft's `language` is that of the passage, so only a reading changes it. */
export function addVoicePart(draft, { part, durationSeconds, language }) {
  return {
    ...draft,
    ...(part === 'readingAudio' && { language, isReadingSkipped: false }),
    secondsByPart: { ...draft.secondsByPart, [part]: durationSeconds },
    isSingleSpeakerConfirmed: false,
  };
}

export function removeVoicePart(draft, part) {
  const { [part]: removedSeconds, ...secondsByPart } = draft.secondsByPart;
  return { ...draft, secondsByPart };
}

export function skipVoiceReading(draft) {
  return { ...removeVoicePart(draft, 'readingAudio'), isReadingSkipped: true };
}

/** Removes only the part that failed, and counts consecutive descriptions with little speech. */
export function applyVoiceFailure(draft, failure) {
  const failedDraft = { ...removeVoicePart(draft, failure.part), failure };
  if (failure.part !== 'descriptionAudio') return failedDraft;
  const hasLittleSpeech = LITTLE_SPEECH_REASONS.includes(failure.reason);
  return { ...failedDraft, littleSpeechCount: hasLittleSpeech ? draft.littleSpeechCount + 1 : 0 };
}
