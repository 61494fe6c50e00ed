export function calculateMean(values) {
  return values.reduce((total, value) => total + value, 0) / values.length;
}

function calculateCovariance(xValues, yValues) {
  const meanProduct = calculateMean(xValues.map((x, index) => x * yValues[index]));
  return meanProduct - calculateMean(xValues) * calculateMean(yValues);
}

/** Returns Pearson's r. */
export function calculateCorrelation(xValues, yValues) {
  const varianceProduct =
    calculateCovariance(xValues, xValues) * calculateCovariance(yValues, yValues);
  return calculateCovariance(xValues, yValues) / Math.sqrt(varianceProduct);
}

/** Returns the probability that a case scores above a control. A tie counts as a half. */
export function calculateAuc(caseScores, controlScores) {
  return calculateMean(
    caseScores.flatMap((caseScore) =>
      controlScores.map((controlScore) => (Math.sign(caseScore - controlScore) + 1) / 2),
    ),
  );
}
