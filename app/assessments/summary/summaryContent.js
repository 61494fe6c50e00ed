import { getSeoulDate, listReportedDifficulties } from '@naranhi/domain';
import { formatDate } from '@/locales/format';
import { formatEstimate } from '../results/estimateText';

function listFacts(t, result, card) {
  return [
    card && { label: t('cards.name'), value: card.name },
    card && { label: t('cards.birthDate'), value: formatDate(card.birthDate) },
    { label: t('testSummary.date'), value: formatDate(getSeoulDate(result.createdAt)) },
    {
      label: t('testItems.hasDementia.label'),
      value: t(result.hasDementia ? 'testSummary.diagnosed' : 'testSummary.notDiagnosed'),
    },
    { label: t('testResult.caption'), value: formatEstimate(t, result) },
    { label: t('testSummary.total'), value: String(result.total) },
  ].filter(Boolean);
}

/** Returns the text of a detailed result's summary, for both the screen and the page. */
export function buildSummaryContent(t, result, card) {
  return {
    title: t('testSummary.documentTitle'),
    facts: listFacts(t, result, card),
    areas: listReportedDifficulties(result.answers).map((area) => ({
      id: area.id,
      title: t(`testAreas.${area.id}.name`),
      difficulties: area.items.map(({ id, scaleId }) => ({
        label: t(`testItems.${id}.label`),
        value: t(`testScales.${scaleId}.${result.answers[id]}.official`),
      })),
    })),
    noDifficultyText: t('testSummary.noDifficulty'),
    notice: `${t('testSummary.source')} ${t('testResult.notice')}`,
  };
}
