import { getMailAddresses, listMailAddressees } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { ChoiceList } from '@/components';
import { DraftField } from '../form/fields';
import { useStepContext } from '../form/StepContext';

export function MailStep() {
  const { t } = useTranslation();
  const { formData } = useStepContext().draft;
  const addresseeNames = { applicant: formData.applicant.name, guardian: formData.agent.name };

  return (
    <>
      <DraftField
        name="mail.addressee"
        as={ChoiceList}
        label={t('applications.fields.mailAddressee')}
        hint={formData.guardian.status === 'other' && t('applications.fields.mailAddresseeHint')}
        options={listMailAddressees(formData).map((value) => ({
          value,
          label: t(`applications.steps.${value}.label`),
          description: addresseeNames[value],
        }))}
      />
      <DraftField
        name="mail.address"
        as={ChoiceList}
        label={t('applications.fields.mailAddress')}
        options={Object.entries(getMailAddresses(formData)).map(([value, location]) => ({
          value,
          label: t(`applications.addresses.${value}`),
          description: location?.address,
        }))}
      />
    </>
  );
}
