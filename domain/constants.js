export const SELECTABLE_ROLES = ['family', 'center', 'worker'];
export const ROLES = [...SELECTABLE_ROLES, 'operator'];
export const LANGUAGES = ['ko', 'en'];
export const GRADES = ['none', '1', '2', '3', '4', '5', 'cognitive'];
export const SERVICE_TYPES = [
  'homeVisitCare',
  'homeBathing',
  'homeNursing',
  'dayNightCare',
  'shortStay',
  'assistiveEquipment',
  'nursingHome',
  'groupHome',
];

/** Stored with each consent. Increment an entry when its consent text changes. */
export const CONSENT_VERSIONS = { healthData: 1, voice: 1, centerDisclosure: 1 };

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_SECONDS = 300;
