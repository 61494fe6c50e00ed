import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text } from '@/components';
import { ApplicationRow } from '../history/ApplicationRow';
import { getApplicationRoute } from '../presentation';

/** Warns that the card already has `application`, of the same type, and offers to open it. */
export function DuplicateSheet({ application, onStartAnother, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openApplication() {
    onClose();
    navigation.replace(...getApplicationRoute(application));
  }

  function startAnother() {
    onClose();
    onStartAnother();
  }

  const footer = (
    <>
      <Button label={t('applications.duplicate.open')} onPress={openApplication} />
      <Button variant="text" label={t('applications.duplicate.start')} onPress={startAnother} />
    </>
  );

  return (
    <Sheet isVisible title={t('applications.duplicate.title')} footer={footer} onClose={onClose}>
      <Text color="gray">{t('applications.duplicate.message')}</Text>
      <ApplicationRow application={application} />
    </Sheet>
  );
}
