export const hiringFeature = {};
