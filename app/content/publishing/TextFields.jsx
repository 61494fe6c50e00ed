import { useTranslation } from 'react-i18next';
import { FormField } from '@/components';

export function TextFields({ control }) {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        control={control}
        name="title"
        icon="create-outline"
        label={t('publishing.title')}
      />
      <FormField
        control={control}
        name="body"
        multiline
        label={t('publishing.body')}
        hint={t('publishing.bodyHint')}
      />
    </>
  );
}
