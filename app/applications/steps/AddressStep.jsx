import { useTranslation } from 'react-i18next';
import { Card, Checkbox } from '@/components';
import { DraftField, LocationField } from '../form/fields';
import { useStepContext } from '../form/StepContext';

export function AddressStep() {
  const { t } = useTranslation();
  const { applicant } = useStepContext().draft.formData;
  return (
    <Card>
      <LocationField
        name="applicant.registeredAddress"
        label={t('applications.addresses.registered')}
        hint={t('applications.fields.registeredAddressHint')}
      />
      <DraftField
        name="applicant.livesAtRegisteredAddress"
        as={Checkbox}
        label={t('applications.fields.livesAtRegisteredAddress')}
      />
      {!applicant.livesAtRegisteredAddress && (
        <LocationField
          name="applicant.actualAddress"
          label={t('applications.addresses.actual')}
          hint={t('applications.fields.actualAddressHint')}
        />
      )}
    </Card>
  );
}
