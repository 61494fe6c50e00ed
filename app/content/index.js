export const contentFeature = {};
