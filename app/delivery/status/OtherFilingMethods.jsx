import { useTranslation } from 'react-i18next';
import { Card, Divider, Heading, ListRow } from '@/components';
import { INSURER_PHONE } from '@/constants/phoneNumbers';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useToast } from '@/contexts/ToastContext';
import { usePhoneCall } from '@/hooks/usePhoneCall';

const INSURER_WEBSITE_URL = 'https://www.longtermcare.or.kr';

export function OtherFilingMethods({ delivery }) {
  const { t } = useTranslation();
  const { linking } = useAdapters();
  const { showError } = useToast();
  const callPhone = usePhoneCall();
  const callKey =
    delivery.failureReason === 'outcomeUnknown' ? 'askDescription' : 'callDescription';

  return (
    <Card spacing="none" className="px-5 pb-2 pt-5">
      <Heading title={t('delivery.otherMethods.title')} />
      <ListRow
        icon="call"
        tone="green"
        title={t('common.callInsurer')}
        description={t(`delivery.otherMethods.${callKey}`, { phone: INSURER_PHONE })}
        onPress={() => callPhone(INSURER_PHONE)}
      />
      <Divider />
      <ListRow
        icon="business"
        tone="blue"
        title={t('delivery.otherMethods.visitTitle')}
        description={t('delivery.otherMethods.visitDescription', {
          branchName: delivery.insurerBranch,
        })}
      />
      {!delivery.parentId && (
        <>
          <Divider />
          <ListRow
            icon="globe"
            tone="purple"
            role="link"
            title={t('delivery.otherMethods.onlineTitle')}
            description={t('delivery.otherMethods.onlineDescription')}
            onPress={() => linking.openUrl(INSURER_WEBSITE_URL).catch(showError)}
          />
        </>
      )}
    </Card>
  );
}
