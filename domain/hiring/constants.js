import { SERVICE_TYPES } from '../constants.js';

/** A supplier of assistive equipment employs no care workers. */
export const JOB_SERVICE_TYPES = SERVICE_TYPES.filter((type) => type !== 'assistiveEquipment');
export const JOB_POST_STATUSES = ['open', 'closed'];
