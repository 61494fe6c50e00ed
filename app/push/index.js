import { PushEffects } from './PushEffects';

export const pushFeature = { SessionEffects: PushEffects };
