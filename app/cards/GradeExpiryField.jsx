import { addDays } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { DateField, FormField } from '@/components';
import { useToday } from '@/hooks/useToday';

const EXAMPLE_DAYS_UNTIL_EXPIRY = 365;

/** The `gradeExpiry` field of the form `control`. */
export function GradeExpiryField({ control, isRequired = false }) {
  const { t } = useTranslation();
  const exampleDate = addDays(useToday(), EXAMPLE_DAYS_UNTIL_EXPIRY);
  return (
    <FormField
      control={control}
      name="gradeExpiry"
      as={DateField}
      label={t('cards.gradeExpiry')}
      hint={!isRequired && t('cards.gradeExpiryHint')}
      placeholder={t('common.example', { value: exampleDate.replaceAll('-', '') })}
    />
  );
}
