import { useTranslation } from 'react-i18next';
import { Heading, ReadAloudButton, Screen } from '@/components';

/** A step whose `heading`, `description` and `spokenText` can be read aloud. */
export function StepScreen({ heading, description, spokenText, children, ...screenProps }) {
  const { t } = useTranslation();
  const text = [heading, description, spokenText].filter(Boolean).join('\n');
  return (
    <Screen
      title={t('voice.title')}
      headerAction={<ReadAloudButton text={text} />}
      {...screenProps}
    >
      {heading && <Heading variant="question" title={heading} description={description} />}
      {children}
    </Screen>
  );
}
