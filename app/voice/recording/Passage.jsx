import { READING_PASSAGES } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { Card, Text } from '@/components';

// Scrolling slows the reading, so the longer English passage gets a size at which it fits.
const TEXT_VARIANTS = { ko: 'question', en: 'heading' };

export function Passage() {
  const { language } = useTranslation().i18n;
  return (
    <Card>
      <Text variant={TEXT_VARIANTS[language]} isBold={false}>
        {READING_PASSAGES[language].sentences.join(' ')}
      </Text>
    </Card>
  );
}
