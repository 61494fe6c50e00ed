export const applicationsFeature = {};
