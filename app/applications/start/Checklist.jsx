import { EMPTY_FORM_DATA, FORM_TITLES, listAttachmentRequirements } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Heading, Icon, Text } from '@/components';
import { useToday } from '@/hooks/useToday';

/** What to have at hand before starting the application `formTitle`. */
export function Checklist({ card, formTitle }) {
  const { t } = useTranslation();
  const doctorNote = listAttachmentRequirements({
    ...FORM_TITLES[formTitle],
    formData: EMPTY_FORM_DATA,
    card,
    today: useToday(),
  }).find(({ kind }) => kind === 'doctorNote');
  const itemNames = [
    'residentNumbers',
    'identityDocument',
    doctorNote && (doctorNote.isRequired ? 'requiredDoctorNote' : 'optionalDoctorNote'),
  ].filter(Boolean);

  return (
    <Card spacing="compact">
      <Heading title={t('applications.checklist.title')} />
      {itemNames.map((itemName) => (
        <View key={itemName} className="flex-row gap-2">
          <Icon name="checkmark-circle" size={22} color="green" />
          <Text variant="secondary" className="flex-1">
            {t(`applications.checklist.${itemName}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
