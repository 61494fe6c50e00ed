import { normalizeResume, validateResume } from '@naranhi/domain';
import { assertValid } from '../../errors.js';
import { assertKnownAreas } from '../jobPosts/areas.js';
import { upsertResume } from './repository.js';
import { buildFullResume } from './views.js';

export async function saveResume({ database, clock }, { workerId, fields }) {
  assertValid(validateResume(fields));
  assertKnownAreas(fields.areas, 'areas');
  const resume = { ...normalizeResume(fields), workerId, createdAt: clock.now() };
  return buildFullResume(await upsertResume(database, resume));
}
