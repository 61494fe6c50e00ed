import { useTranslation } from 'react-i18next';
import { Button } from '@/components';
import { DEMENTIA_HELPLINE_PHONE } from '@/constants/phoneNumbers';
import { usePhoneCall } from '@/hooks/usePhoneCall';

export function HelplineButton({ variant }) {
  const { t } = useTranslation();
  const callPhone = usePhoneCall();
  return (
    <Button
      variant={variant}
      icon="call"
      label={t('voice.help.call')}
      onPress={() => callPhone(DEMENTIA_HELPLINE_PHONE)}
    />
  );
}
