import { QUICK_TEST_ITEMS } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { QuestionCard } from './questions/QuestionCard';
import { QuestionFlow } from './questions/QuestionFlow';
import { useTestSession } from './useTestSession';

const ITEM_ICONS = {
  dressing: { icon: 'shirt', tone: 'purple' },
  washing: { icon: 'sparkles', tone: 'teal' },
  bathing: { icon: 'water', tone: 'blue' },
  eating: { icon: 'restaurant', tone: 'amber' },
  gettingUp: { icon: 'bed', tone: 'rose' },
  movingIndoors: { icon: 'footsteps', tone: 'green' },
  toileting: { icon: 'body', tone: 'blue' },
  goingOut: { icon: 'walk', tone: 'teal' },
  takingMedicine: { icon: 'medkit', tone: 'rose' },
  housework: { icon: 'home', tone: 'amber' },
};

export function QuickTestScreen() {
  const { t } = useTranslation();
  const { cardId, ...flowProps } = useTestSession('quick');
  const questions = QUICK_TEST_ITEMS.map(({ id }) => ({
    id,
    ...ITEM_ICONS[id],
    text: t(`quickTest.items.${id}.question`),
    hint: t('quickTest.hint'),
    options: [
      { value: 1, label: t('quickTest.yes') },
      { value: 0, label: t('quickTest.no') },
    ],
  }));

  return (
    <QuestionFlow
      title={t('tests.quick.title')}
      questions={questions}
      renderQuestion={(question) => <QuestionCard question={question} cardId={cardId} />}
      {...flowProps}
    />
  );
}
