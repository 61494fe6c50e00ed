import { formatPhone } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components';
import { formatServiceTypes } from '@/locales/format';
import { FactRow, PersonHero } from '../shared';
import { formatExperience } from './labels';

/** A résumé as a center sees it. It has `phone` only after the worker has accepted an offer. */
export function ResumeDetails({ resume }) {
  const { t } = useTranslation();
  return (
    <>
      <PersonHero
        name={resume.name}
        description={`${t('roles.worker')} · ${formatExperience(resume)}`}
      />
      <Card>
        {resume.phone && (
          <FactRow
            icon="call"
            tone="blue"
            label={t('resumes.phone')}
            value={formatPhone(resume.phone)}
          />
        )}
        <FactRow
          icon="ribbon"
          tone="amber"
          label={t('resumes.licenceNo')}
          value={resume.licenceNo}
        />
        <FactRow
          icon="location"
          tone="green"
          label={t('resumes.areas')}
          value={resume.areaNames.join(', ')}
        />
        <FactRow
          icon="heart"
          tone="rose"
          label={t('resumes.serviceTypes')}
          value={formatServiceTypes(resume.serviceTypes)}
        />
      </Card>
    </>
  );
}
