import { DETAILED_TEST_AREAS } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { Button, Heading, ListRow, Notice, ReadAloudButton, RowGroup, Screen } from '@/components';
import { AREA_ICONS } from './testCatalog';
import { useRecipientName } from './useRecipientName';

export function DetailedTestIntro({ cardId, onStart }) {
  const { t } = useTranslation();
  const name = useRecipientName(cardId);
  const title = name ? t('detailedTest.introTitleNamed', { name }) : t('detailedTest.introTitle');
  const description = t('detailedTest.introDescription');

  return (
    <Screen
      title={t('tests.detailed.title')}
      headerAction={<ReadAloudButton text={`${title}\n${description}`} />}
      footer={<Button label={t('detailedTest.start')} onPress={onStart} />}
    >
      <Heading variant="question" title={title} description={description} />
      <RowGroup>
        {DETAILED_TEST_AREAS.map(({ id, items }) => (
          <ListRow
            key={id}
            {...AREA_ICONS[id]}
            title={t(`testAreas.${id}.name`)}
            description={t('detailedTest.areaSummary', {
              description: t(`testAreas.${id}.description`),
              itemCount: items.length,
            })}
          />
        ))}
      </RowGroup>
      <Notice icon="bookmark-outline" message={t('detailedTest.autosave')} />
    </Screen>
  );
}
