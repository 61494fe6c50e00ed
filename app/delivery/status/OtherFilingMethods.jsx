import { useTranslation } from 'react-i18next';
import { Card, Divider, Heading, ListRow } from '@/components';
import { INSURER_PHONE } from '@/constants/phoneNumbers';
import { useInsurerWebsite } from '@/hooks/useInsurerWebsite';
import { usePhoneCall } from '@/hooks/usePhoneCall';

export function OtherFilingMethods({ delivery }) {
  const { t } = useTranslation();
  const openInsurerWebsite = useInsurerWebsite();
  const callPhone = usePhoneCall();
  const callKey =
    delivery.failureReason === 'outcomeUnknown' ? 'askDescription' : 'callDescription';
  const visitKey = delivery.erasedAt ? 'erasedVisitDescription' : 'visitDescription';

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
        description={t(`delivery.otherMethods.${visitKey}`, {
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
            onPress={openInsurerWebsite}
          />
        </>
      )}
    </Card>
  );
}
