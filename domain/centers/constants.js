/** The insurer's evaluation grades, best first. */
export const CENTER_RATINGS = ['A', 'B', 'C', 'D', 'E'];

export const CENTER_STAFF_ROLES = [
  'worker',
  'socialWorker',
  'nurse',
  'nursingAssistant',
  'physicalTherapist',
  'occupationalTherapist',
  'doctor',
  'dentalHygienist',
  'dietitian',
  'manager',
  'other',
];

export const MAX_CENTER_QUERY_LENGTH = 60;
