import { addDays, getSeoulDate } from '@naranhi/domain';

export const getDateIn = (dayCount) => addDays(getSeoulDate(Date.now()), dayCount);
