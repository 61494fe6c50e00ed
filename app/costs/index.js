export const costsFeature = {};
