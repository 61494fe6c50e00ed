import { listAttachmentRequirements } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { Field, FormField } from '@/components';
import { useToday } from '@/hooks/useToday';
import { AttachmentSection } from '../attachments/AttachmentSection';
import { IdentityCheckNotice } from '../attachments/IdentityCheckNotice';
import { useStepContext } from '../form/StepContext';

/** Returns the key under `applications.documents` that names the document to attach as `kind`. */
function getDocumentName({ kind, isRequired }, { changeType, formData: { filer, agent } }) {
  if (kind === 'doctorNote') return isRequired ? 'requiredDoctorNote' : 'optionalDoctorNote';
  if (kind === 'identityDocument') {
    if (filer !== 'agent') return 'applicantId';
    return agent.type === 'welfareOfficial' ? 'officialId' : 'agentId';
  }
  if (isRequired) return agent.type === 'designated' ? 'designation' : 'proofOfPosition';
  return changeType === 'benefit' ? 'statementOfFacts' : 'other';
}

export function AttachmentsStep() {
  const { t } = useTranslation();
  const { draft, card, control } = useStepContext();
  const requirements = listAttachmentRequirements({ ...draft, card, today: useToday() });

  const sections = requirements.map((requirement) => {
    const documentName = getDocumentName(requirement, draft);
    return (
      <FormField
        key={requirement.kind}
        control={control}
        name={`attachments.${requirement.kind}`}
        as={AttachmentSection}
        applicationId={draft.id}
        title={t(`applications.documents.${documentName}.title`)}
        description={t(`applications.documents.${documentName}.description`)}
        {...requirement}
      />
    );
  });

  return (
    <>
      <FormField
        control={control}
        name="attachments.unconfirmed"
        as={IdentityCheckNotice}
        draft={draft}
      />
      {sections}
      <FormField control={control} name="attachments.refused" as={Field} />
    </>
  );
}
