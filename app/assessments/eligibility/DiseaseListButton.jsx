import { GERIATRIC_DISEASE_GROUPS } from '@naranhi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, Sheet, Text } from '@/components';

export function DiseaseListButton() {
  const { t, i18n } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        variant="secondary"
        icon="list"
        label={t('eligibility.showDiseases')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={t('eligibility.diseases')} onClose={() => setIsOpen(false)}>
        <Text variant="secondary" color="gray">
          {t('eligibility.diseasesHint')}
        </Text>
        {GERIATRIC_DISEASE_GROUPS.map(({ id, diseases }) => (
          <View key={id} className="gap-2">
            <Text isBold role="heading" color="purple">
              {t(`eligibility.questions.illness.options.${id}`)}
            </Text>
            {diseases.map(({ code, names }) => (
              <View key={code} accessible className="flex-row items-center gap-3">
                <Text variant="secondary" className="flex-1">
                  {names[i18n.language]}
                </Text>
                <Badge tone="gray" label={code} />
              </View>
            ))}
          </View>
        ))}
      </Sheet>
    </>
  );
}
