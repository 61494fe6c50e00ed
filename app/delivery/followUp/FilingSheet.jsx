import { validateFiledDate } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { Button, DateField, ErrorNotice, FormField, Sheet, Text } from '@/components';
import { useDomainForm } from '@/hooks/useDomainForm';
import { useToday } from '@/hooks/useToday';
import { formatDateInput } from '@/locales/format';
import { markFiledElsewhere, unmarkFiledElsewhere } from '@/services/deliveryService';
import { useDeliveryMutation } from '../useDelivery';

/** Records, corrects or withdraws the date on which a failed fax was filed another way. */
export function FilingSheet({ delivery: { applicationId, filedElsewhereDate }, onClose }) {
  const { t } = useTranslation();
  const today = useToday();
  const marking = useDeliveryMutation(markFiledElsewhere, onClose);
  const unmarking = useDeliveryMutation(unmarkFiledElsewhere, onClose);
  const { control, handleSubmit, showFieldErrors } = useDomainForm({
    defaultValues: { filedDate: formatDateInput(filedElsewhereDate ?? today) },
    // The server also checks the date against the day on which the draft was created.
    validate: (values) => validateFiledDate(values, { today }),
  });
  const saveValues = (values) =>
    marking.mutate({ applicationId, ...values }, { onError: showFieldErrors });

  const footer = (
    <>
      <ErrorNotice error={marking.error ?? unmarking.error} />
      <Button
        label={t('common.save')}
        isLoading={marking.isPending}
        onPress={handleSubmit(saveValues)}
      />
      {filedElsewhereDate && (
        <Button
          variant="text"
          label={t('followUp.filing.undo')}
          isLoading={unmarking.isPending}
          onPress={() => unmarking.mutate(applicationId)}
        />
      )}
    </>
  );

  return (
    <Sheet isVisible title={t('followUp.filing.title')} footer={footer} onClose={onClose}>
      <FormField
        control={control}
        name="filedDate"
        as={DateField}
        label={t('followUp.filing.dateLabel')}
      />
      <Text color="gray">{t('followUp.filing.message')}</Text>
    </Sheet>
  );
}
