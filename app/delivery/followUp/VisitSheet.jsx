import { addDays, validateVisit } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { Button, DateField, ErrorNotice, FormField, Sheet, Text } from '@/components';
import { useDomainForm } from '@/hooks/useDomainForm';
import { formatDateInput } from '@/locales/format';
import { useUpdateFollowUp } from './useFollowUp';

export function VisitSheet({ followUp: { applicationId, sentDate, visitDate }, onClose }) {
  const { t } = useTranslation();
  const update = useUpdateFollowUp(applicationId);
  const { control, handleSubmit, showFieldErrors } = useDomainForm({
    defaultValues: { visitDate: formatDateInput(visitDate) },
    validate: (values) => validateVisit(values, { sentDate }),
  });
  const saveValues = (values) =>
    update.mutate(values, { onSuccess: onClose, onError: showFieldErrors });
  const footer = (
    <>
      <ErrorNotice error={update.error} />
      <Button
        label={t('common.save')}
        isLoading={update.isPending}
        onPress={handleSubmit(saveValues)}
      />
      {visitDate && (
        <Button
          variant="text"
          label={t('followUp.visit.clear')}
          onPress={() => saveValues({ visitDate: null })}
        />
      )}
    </>
  );

  return (
    <Sheet isVisible title={t('followUp.visit.title')} footer={footer} onClose={onClose}>
      <FormField
        control={control}
        name="visitDate"
        as={DateField}
        label={t('followUp.visit.dateLabel')}
        hint={t('followUp.visit.dateHint')}
        placeholder={t('common.example', { value: addDays(sentDate, 7).replaceAll('-', '') })}
      />
      <Text color="gray">{t('followUp.visit.message')}</Text>
    </Sheet>
  );
}
