import { normalizeText } from '../text.js';

/** The maximum length of a signature's PNG data URL. */
export const MAX_SIGNATURE_LENGTH = 400_000;

const MIN_STROKE_EXTENT_POINTS = 20;
const MIN_TOTAL_EXTENT_POINTS = 60;

/** Returns the longer side of the bounding box of `points`. */
function measureExtent(points) {
  const measureRange = (values) => Math.max(...values) - Math.min(...values);
  return Math.max(
    0,
    measureRange(points.map(({ x }) => x)),
    measureRange(points.map(({ y }) => y)),
  );
}

/** `strokes` holds one array of `{ x, y }` per stroke. Dots and one short mark are unsigned. */
export function getSignatureError({ strokes, dataUrl }) {
  if (!dataUrl) return 'signature_required';
  if (dataUrl.length > MAX_SIGNATURE_LENGTH) return 'signature_too_large';

  const totalExtent = strokes
    .map(measureExtent)
    .filter((extent) => extent >= MIN_STROKE_EXTENT_POINTS)
    .reduce((total, extent) => total + extent, 0);
  return totalExtent < MIN_TOTAL_EXTENT_POINTS ? 'signature_too_small' : null;
}

/** Compares deeply, and text in the normalized form that the server stores. */
function isEquivalent(first, second) {
  if (typeof first === 'string' && typeof second === 'string') {
    return normalizeText(first) === normalizeText(second);
  }
  if (!first || !second || typeof first !== 'object') return first === second;
  return Object.keys({ ...first, ...second }).every((key) => isEquivalent(first[key], second[key]));
}

function selectSignedContent({ type, changeType, formData }) {
  return { type, changeType, ...formData, isApplicantUnableToSign: null };
}

/** A signature covers the type and every answer, except the choice of who signs. */
export function hasSameSignedContent(firstDraft, secondDraft) {
  return isEquivalent(selectSignedContent(firstDraft), selectSignedContent(secondDraft));
}
