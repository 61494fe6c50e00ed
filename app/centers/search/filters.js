export const RADIUS_OPTIONS_KM = [1, 3, 5, 10, 20, 50];

/** The keys are query parameters of `GET /centers`. A null value is not sent. */
export const NO_FILTERS = {
  radiusKm: null,
  partnerOnly: false,
  type: null,
  openSlotsOnly: false,
  minRating: null,
};
