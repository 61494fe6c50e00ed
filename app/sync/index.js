import { SyncEffects } from './SyncEffects';

export const syncFeature = { SessionEffects: SyncEffects };
