import { FINISHED_RETENTION_DAYS, getErasureDate, getSeoulDate } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { formatDate } from '@/locales/format';

function getMessage(application, t) {
  const { status, erasedAt } = application;
  if (erasedAt) return t('applications.erasure.done', { date: formatDate(getSeoulDate(erasedAt)) });

  const erasureDate = getErasureDate(application);
  if (!erasureDate) return t('applications.erasure.pending', { dayCount: FINISHED_RETENTION_DAYS });

  const date = formatDate(erasureDate);
  return status === 'draft'
    ? t('applications.erasure.draft', { date })
    : t('applications.erasure.scheduled', { date });
}

/** Says when the resident numbers, signatures and files of `application` are, or were, erased. */
export function ErasureNotice({ application }) {
  const { t } = useTranslation();
  return <Notice icon="shield-checkmark-outline" message={getMessage(application, t)} />;
}
