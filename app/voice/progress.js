import { VOICE_PARTS } from '@naranhi/domain';

const STEP_NAMES = ['consent', 'speechFactors', ...VOICE_PARTS, 'review'];

/** Returns the `progress` prop of Screen. */
export function getProgress(stepName) {
  return { current: STEP_NAMES.indexOf(stepName) + 1, total: STEP_NAMES.length };
}
