import { listGuardianStatuses } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { Card, ChoiceList } from '@/components';
import {
  ContactField,
  DraftField,
  LocationField,
  NameField,
  RelationshipField,
} from '../form/fields';
import { useStepContext } from '../form/StepContext';

export function GuardianStep() {
  const { t } = useTranslation();
  const { formData } = useStepContext().draft;
  const options = listGuardianStatuses(formData).map((value) => ({
    value,
    label: t(`applications.guardianStatuses.${value}`),
    description: value === 'agent' ? formData.agent.name : undefined,
  }));

  return (
    <>
      <DraftField
        name="guardian.status"
        as={ChoiceList}
        accessibilityLabel={t('applications.steps.guardian.question')}
        options={options}
      />
      {formData.guardian.status === 'other' && (
        <Card>
          <NameField section="guardian" />
          <ContactField section="guardian" />
          <LocationField name="guardian.address" offersApplicantAddress />
          <RelationshipField section="guardian" />
        </Card>
      )}
    </>
  );
}
