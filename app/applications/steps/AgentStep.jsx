import { PERSONAL_AGENT_TYPES } from '@naranhi/domain';
import { Card } from '@/components';
import { ContactField, LocationField, NameField, RelationshipField } from '../form/fields';
import { ResidentNumberField } from '../form/ResidentNumberField';
import { useStepContext } from '../form/StepContext';

export function AgentStep() {
  const { agent } = useStepContext().draft.formData;
  return (
    <Card>
      <NameField section="agent" />
      <ResidentNumberField section="agent" />
      <ContactField section="agent" />
      <LocationField name="agent.address" offersApplicantAddress />
      {PERSONAL_AGENT_TYPES.includes(agent.type) && <RelationshipField section="agent" />}
    </Card>
  );
}
