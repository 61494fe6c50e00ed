import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow, Sheet, Text } from '@/components';

const TOPIC_NAMES = ['measurement', 'comparison', 'validation', 'privacy'];

/** Opens "How this works". */
export function MethodRow() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('voice.method.title');
  return (
    <>
      <ListRow icon="help-circle" title={title} onPress={() => setIsOpen(true)} />
      <Sheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        {TOPIC_NAMES.map((name) => (
          <View key={name} className="gap-1">
            <Text isBold color="purple">
              {t(`voice.method.${name}.title`)}
            </Text>
            <Text variant="secondary">{t(`voice.method.${name}.body`)}</Text>
          </View>
        ))}
      </Sheet>
    </>
  );
}
