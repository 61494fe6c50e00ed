import { READING_PASSAGES } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { Card, Text } from '@/components';
import { useTextScale } from '@/hooks/useTextScale';
import { TEXT_SCALES } from '@/stores/settingsStore';

// Scrolling slows the reading, so the size depends on the passage's length and on the text scale.
const REGULAR_VARIANTS = { ko: 'question', en: 'heading' };
const LARGEST_SCALE_VARIANTS = { ko: 'body', en: 'secondary' };

export function Passage() {
  const { language } = useTranslation().i18n;
  const isLargestScale = useTextScale() >= TEXT_SCALES.largest;
  const variants = isLargestScale ? LARGEST_SCALE_VARIANTS : REGULAR_VARIANTS;
  return (
    <Card spacing="none" className={isLargestScale ? 'p-3' : 'p-5'}>
      <Text variant={variants[language]} isBold={false}>
        {READING_PASSAGES[language].sentences.join(' ')}
      </Text>
    </Card>
  );
}
