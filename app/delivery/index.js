export const deliveryFeature = {};
