import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components';
import { usePhoneCall } from '@/hooks/usePhoneCall';

/** A warning with a button that calls `phone`. */
export function CallNotice({ phone, ...noticeProps }) {
  const { t } = useTranslation();
  const callPhone = usePhoneCall();
  return (
    <Notice icon="alert-circle" {...noticeProps}>
      <Button
        variant="inverse"
        icon="call"
        label={t('applications.call', { phone })}
        onPress={() => callPhone(phone)}
      />
    </Notice>
  );
}
