import { maskLicenceNo } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { RecordScreen } from '../../shared';
import { useOwnResume } from '../queries';
import { ResumeDetails } from '../ResumeDetails';

/** Uses the component and the mask that a center's screen gets, so the two cannot differ. */
export function ResumePreview({ resume }) {
  const { t } = useTranslation();
  return (
    <>
      <ResumeDetails resume={{ ...resume, licenceNo: maskLicenceNo(resume.licenceNo) }} />
      <Notice icon="lock-closed-outline" message={t('resumes.disclosureNotice')} />
    </>
  );
}

export function ResumePreviewScreen() {
  const { t } = useTranslation();
  const query = useOwnResume();
  return (
    <RecordScreen title={t('resumes.preview')} query={query}>
      {({ resume }) => <ResumePreview resume={resume} />}
    </RecordScreen>
  );
}
