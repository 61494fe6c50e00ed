import { listCardMismatches } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { formatDate } from '@/locales/format';

/** Points out a birth date or sex in `residentNumber` that differs from `card`. */
export function CardMismatchNotice({ residentNumber, card }) {
  const { t } = useTranslation();
  const mismatches = listCardMismatches(residentNumber, card);
  if (mismatches.length === 0) return null;

  const cardValues = { birthDate: formatDate(card.birthDate), sex: t(`sexes.${card.sex}`) };
  const details = mismatches.map((name) => `${t(`cards.${name}`)}: ${cardValues[name]}`);
  return (
    <Notice
      role="alert"
      tone="amber"
      icon="alert-circle"
      title={t('applications.mismatch.title')}
      message={t('applications.mismatch.message', { details: details.join(' · ') })}
    />
  );
}
