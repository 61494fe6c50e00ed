import { AGENT_TYPES } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { Card, ChoiceList, SelectField } from '@/components';
import { DraftField } from '../form/fields';
import { useStepContext } from '../form/StepContext';

const FILER_OPTIONS = [
  { value: 'agent', icon: 'people', tone: 'purple' },
  { value: 'self', icon: 'person', tone: 'blue' },
];

export function FilerStep() {
  const { t } = useTranslation();
  const { filer, agent } = useStepContext().draft.formData;
  const describeOption = (section, value) => ({
    value,
    label: t(`applications.${section}.${value}.label`),
    description: t(`applications.${section}.${value}.description`),
  });

  return (
    <>
      <DraftField
        name="filer"
        as={ChoiceList}
        accessibilityLabel={t('applications.steps.filer.question')}
        options={FILER_OPTIONS.map((option) => ({
          ...option,
          ...describeOption('filers', option.value),
        }))}
      />
      {filer === 'agent' && (
        <Card>
          <DraftField
            name="agent.type"
            as={SelectField}
            icon="id-card-outline"
            label={t('applications.fields.agentType')}
            hint={agent.type && describeOption('agentTypes', agent.type).description}
            options={AGENT_TYPES.map((value) => describeOption('agentTypes', value))}
          />
        </Card>
      )}
    </>
  );
}
