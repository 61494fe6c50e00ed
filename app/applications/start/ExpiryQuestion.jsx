import { collectFieldErrors, getDateError, parseDate } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { Button, Card, Heading } from '@/components';
import { useCardWrites } from '@/hooks/useCards';
import { useDomainForm } from '@/hooks/useDomainForm';
import { GradeExpiryField } from '../../cards/GradeExpiryField';

/** Asks for the grade's expiry date, which decides whether a renewal is open. */
export function ExpiryQuestion({ card }) {
  const { t } = useTranslation();
  const { saveCard } = useCardWrites();
  const { control, handleSubmit } = useDomainForm({
    defaultValues: { gradeExpiry: '' },
    validate: ({ gradeExpiry }) => collectFieldErrors({ gradeExpiry: getDateError(gradeExpiry) }),
  });

  function saveExpiry({ gradeExpiry }) {
    saveCard(card.id, { ...card, gradeExpiry: parseDate(gradeExpiry) });
  }

  return (
    <Card>
      <Heading
        title={t('suggestions.addExpiry.title')}
        description={t('applications.expiry.description')}
      />
      <GradeExpiryField isRequired control={control} />
      <Button
        variant="secondary"
        label={t('applications.expiry.save')}
        onPress={handleSubmit(saveExpiry)}
      />
    </Card>
  );
}
