export const assessmentsFeature = {};
