import { useTranslation } from 'react-i18next';
import { Button, Field, Notice } from '@/components';
import { useIdentityCheck } from './useIdentityCheck';

/** Asks whether the attached ID is the current filer's. */
export function IdentityCheckNotice({ ref, draft, errorCode }) {
  const { t } = useTranslation();
  const { isPending, confirmFiles } = useIdentityCheck(draft);
  const { filer, agent, applicant } = draft.formData;
  const { name } = filer === 'agent' ? agent : applicant;
  if (!isPending) return null;

  return (
    <Field ref={ref} errorCode={errorCode}>
      <Notice
        tone="amber"
        icon="id-card"
        title={t('applications.identityCheck.title')}
        message={t('applications.identityCheck.message', { name })}
      >
        <Button
          variant="inverse"
          label={t('applications.identityCheck.confirm', { name })}
          onPress={confirmFiles}
        />
      </Notice>
    </Field>
  );
}
