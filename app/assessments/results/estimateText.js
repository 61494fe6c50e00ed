/** Returns the headline of a quick or detailed result, with its condition if it has one. */
export function formatEstimate(t, { kind, estimate, requiresDementiaDiagnosis }) {
  if (kind === 'quick') return t(`quickTest.bands.${estimate}.title`);
  if (estimate === 'none') return t('testResult.notEligible');

  const grade = t(`grades.${estimate}`);
  return requiresDementiaDiagnosis ? t('testResult.conditionalGrade', { grade }) : grade;
}

export function describeEstimate(t, { kind, estimate }) {
  return kind === 'quick'
    ? t(`quickTest.bands.${estimate}.description`)
    : t(`testResult.gradeDescriptions.${estimate}`);
}

export function formatTotal(t, { kind, total }) {
  return t(`testResult.totals.${kind}`, { total, count: total });
}
