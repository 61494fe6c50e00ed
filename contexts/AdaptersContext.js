import { createRequiredContext } from './createRequiredContext';

export const [AdaptersProvider, useAdapters] = createRequiredContext('AdaptersProvider');
