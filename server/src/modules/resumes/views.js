import { maskLicenceNo } from '@naranhi/domain';
import { getAreaName } from '../jobPosts/areas.js';

/** For the worker herself, and for a center whose offer she has accepted. */
export function buildFullResume(resume) {
  return { ...resume, areaNames: resume.areas.map(getAreaName) };
}

/** For every other partner center. */
export function buildMaskedResume(resume) {
  return buildFullResume({
    ...resume,
    licenceNo: maskLicenceNo(resume.licenceNo),
    phone: undefined,
  });
}
