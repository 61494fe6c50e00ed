import { getRenewalWindow } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { INSURER_PHONE } from '@/constants/phoneNumbers';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/locales/format';
import { CallNotice } from '../CallNotice';

const TONES_BY_STATUS = { notOpen: 'blue', open: 'amber', late: 'rose', expired: 'rose' };

export function RenewalNotice({ card }) {
  const { t } = useTranslation();
  const renewalWindow = getRenewalWindow(card, useToday());
  if (!renewalWindow) return null;

  const { status, openingDate, closingDate } = renewalWindow;
  const dates = {
    openingDate: formatDate(openingDate),
    closingDate: formatDate(closingDate),
    expiryDate: formatDate(card.gradeExpiry),
  };
  const noticeProps = {
    tone: TONES_BY_STATUS[status],
    title: t(`applications.renewal.${status}.title`, dates),
    message: t(`applications.renewal.${status}.message`, dates),
  };

  if (status === 'late') return <CallNotice phone={INSURER_PHONE} {...noticeProps} />;
  return <Notice icon="calendar" {...noticeProps} />;
}
