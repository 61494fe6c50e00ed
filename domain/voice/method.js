/** The constants of the voice check. Each result stores `version`; increment it with any change. */
export const VOICE_METHOD = {
  version: 2,

  durations: {
    ambientAudio: { minSeconds: 3, maxSeconds: 3 },
    readingAudio: { minSeconds: 3, maxSeconds: 40 },
    descriptionAudio: { minSeconds: 30, maxSeconds: 50 },
  },

  segmentation: {
    // The speaker's level is scaled to `detectorLevelDb` before speech detection.
    detectorLevelDb: -20,
    maxGainDb: 30,
    speechStartProbability: 0.5,
    speechEndProbability: 0.35,
    minSpeechSeconds: 0.06,
    minPauseSeconds: 0.25,
  },

  // Computed from the 29 Spanish-speaking controls whose pauses Pastoriza-Domínguez et al.
  // annotated and published (medRxiv 10.1101/2020.12.28.20248875).
  controls: {
    logMeanPause: { mean: -0.192, standardDeviation: 0.306 },
    pauseRatio: { mean: 0.307, standardDeviation: 0.081 },
    meanZScore: { mean: 0, standardDeviation: 0.968 },
  },

  // Chosen on the same table, and not validated on any other.
  minScores: { moderate: 0.5, elevated: 1.5 },

  // Provisional: no published norm for elderly readers of Korean was found.
  minKoreanSyllablesPerSecond: 3,

  quality: {
    durationToleranceSeconds: 2,
    minSpeechSeconds: 3,
    maxBackgroundSpeechSeconds: 0.5,
    // Speech this far below the speaker's level is a second voice, except at the edge of a word.
    foregroundRangeDb: 20,
    wordEdgeSeconds: 0.16,
    maxPauseRatioIncrease: 0.15,
    // The last `pauseSampleSeconds` of pauses are rated again, apart from the speech around them.
    pauseSampleSeconds: 4,
    maxPauseSpeechSeconds: 1,
    minSnrDb: 15,
    maxClippedFraction: 0.05,
    maxSpeechFraction: 0.9,
    minDescriptionSpeechSeconds: 10,
    minPauseCount: 5,
    maxSyllablesPerSpeechSecond: 9,
  },
};
