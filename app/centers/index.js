export const centersFeature = {};
