import { calculateVoiceScore, getPauseBand, VOICE_BANDS } from '@naranhi/domain';
import { measureGaps } from './rendering.js';
import { calculateAuc, calculateCorrelation, calculateMean } from './statistics.js';

const roundValue = (value) => Number(value.toFixed(3));

function formatShare(flags) {
  const count = flags.filter(Boolean).length;
  return `${count}/${flags.length} (${Math.round((100 * count) / flags.length)}%)`;
}

function formatCounts(values, keys = [...new Set(values)]) {
  return keys.map((key) => `${key} ${values.filter((value) => value === key).length}`).join(', ');
}

/** Compares the people with `diagnosis` against the controls, on the annotated pauses. */
export function summarizeDiagnosis(timelines, diagnosis) {
  const measureGroup = (group) =>
    timelines
      .filter((timeline) => timeline.diagnosis === group)
      .map(({ gaps }) => measureGaps(gaps));
  const cases = measureGroup(diagnosis);
  return {
    auc: roundValue(
      calculateAuc(cases.map(calculateVoiceScore), measureGroup('HC').map(calculateVoiceScore)),
    ),
    bands: formatCounts(cases.map(getPauseBand), VOICE_BANDS),
  };
}

export function summarizeMeasurement(name, results, trueMeasurements) {
  const measuredValues = results.flatMap(({ measurements }) => measurements?.[name] ?? []);
  const trueValues = trueMeasurements
    .filter((_, index) => results[index].estimate)
    .map((measurements) => measurements[name]);
  return {
    correlation: roundValue(calculateCorrelation(measuredValues, trueValues)),
    meanError: roundValue(calculateMean(measuredValues) - calculateMean(trueValues)),
  };
}

export function summarizeRefusals(results) {
  return {
    refused: formatShare(results.map(({ failure }) => failure)),
    reasons: formatCounts(results.flatMap(({ failure }) => failure?.reason ?? [])),
  };
}

/** Covers the results that have an expected band. A refusal counts as a different band. */
export function summarizeAgreement(results, expectedBands) {
  const matchFlags = expectedBands.flatMap((band, index) =>
    band ? results[index].estimate === band : [],
  );
  return { sameBand: formatShare(matchFlags), ...summarizeRefusals(results) };
}
