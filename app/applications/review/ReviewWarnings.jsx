import { findDuplicateApplication, getRenewalWindow } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { DISABILITY_SUPPORT_PHONE } from '@/constants/phoneNumbers';
import { useApplications } from '@/hooks/useApplications';
import { useToday } from '@/hooks/useToday';
import { CallNotice } from '../CallNotice';
import { CardMismatchNotice } from '../CardMismatchNotice';
import { RenewalNotice } from '../start/RenewalNotice';

/** What the user should know before sending. None of it blocks Send. */
export function ReviewWarnings({ draft, card }) {
  const { t } = useTranslation();
  const { data: applications = [] } = useApplications();
  const today = useToday();
  const renewalStatus = getRenewalWindow(card, today)?.status;
  const filedApplications = applications.filter(
    ({ status }) => !['draft', 'failed'].includes(status),
  );

  return (
    <>
      {findDuplicateApplication(filedApplications, draft, today) && (
        <Notice
          tone="amber"
          icon="copy"
          title={t('applications.duplicate.title')}
          message={t('applications.duplicate.message')}
        />
      )}
      <CardMismatchNotice residentNumber={draft.formData.applicant.residentNumber} card={card} />
      {draft.type === 'renewal' && renewalStatus === 'late' && <RenewalNotice card={card} />}
      {draft.type === 'first' && (
        <CallNotice
          tone="amber"
          phone={DISABILITY_SUPPORT_PHONE}
          title={t('applications.disabilitySupport.title')}
          message={t('applications.disabilitySupport.message')}
        />
      )}
    </>
  );
}
