export const voiceFeature = {};
