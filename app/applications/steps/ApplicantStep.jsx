import { useTranslation } from 'react-i18next';
import { Card, Notice } from '@/components';
import { CardMismatchNotice } from '../CardMismatchNotice';
import { ContactField, NameField } from '../form/fields';
import { ResidentNumberField } from '../form/ResidentNumberField';
import { useStepContext } from '../form/StepContext';

export function ApplicantStep() {
  const { t } = useTranslation();
  const { draft, card } = useStepContext();
  return (
    <>
      <Card>
        <NameField section="applicant" />
        <ResidentNumberField section="applicant" />
        <CardMismatchNotice residentNumber={draft.formData.applicant.residentNumber} card={card} />
        <ContactField section="applicant" hint={t('applications.fields.applicantPhoneHint')} />
      </Card>
      <Notice icon="lock-closed-outline" message={t('applications.fields.encryptionNote')} />
    </>
  );
}
