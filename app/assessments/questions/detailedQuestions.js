import { DETAILED_TEST_AREAS } from '@naranhi/domain';
import { AREA_ICONS } from '../testCatalog';

/** A yes or no needs no example. Any other level has the item's own, or else its scale's. */
function buildOption(t, { id, scaleId, allowedPoints }, points, isCompact) {
  const levelKey = `testScales.${scaleId}.${points}`;
  const option = { value: points, label: t(`${levelKey}.label`) };
  if (allowedPoints.length === 2) return option;

  const example = t([`testItems.${id}.levels.${points}`, `${levelKey}.example`]);
  const description = isCompact ? example : `${t(`${levelKey}.official`)} · ${example}`;
  return { ...option, description };
}

function buildQuestion(t, id, { section, options }) {
  return {
    id,
    section,
    options,
    officialLabel: t(`testItems.${id}.label`),
    text: t(`testItems.${id}.question`),
    hint: t(`testItems.${id}.example`),
  };
}

function listAreaQuestions(t, area, isCompact) {
  return area.items.map((item, index) =>
    buildQuestion(t, item.id, {
      section: {
        ...AREA_ICONS[area.id],
        title: `${t(`testAreas.${area.id}.name`)} ${index + 1}/${area.items.length}`,
        description: t(`detailedTest.periods.${area.observationPeriod}`),
      },
      options: item.allowedPoints.map((points) => buildOption(t, item, points, isCompact)),
    }),
  );
}

/** With `isCompact`, the options omit the official name of their level. */
export function listDetailedQuestions(t, { isCompact = false } = {}) {
  const dementiaQuestion = buildQuestion(t, 'hasDementia', {
    section: {
      icon: 'flag',
      tone: 'purple',
      title: t('detailedTest.lastQuestion'),
      description: t('detailedTest.lastQuestionDescription'),
    },
    options: [
      { value: false, label: t('detailedTest.notDiagnosed') },
      { value: true, label: t('detailedTest.diagnosed') },
    ],
  });
  return [
    ...DETAILED_TEST_AREAS.flatMap((area) => listAreaQuestions(t, area, isCompact)),
    dementiaQuestion,
  ];
}
