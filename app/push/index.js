export const pushFeature = {};
