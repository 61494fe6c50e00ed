import { formatPhone } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ButtonRow, Card, Divider, Icon, ListRow, Notice } from '@/components';
import { usePhoneCall } from '@/hooks/usePhoneCall';
import { ClaimReason, ClaimSummary } from './ClaimSummary';

function CallRow({ title, phone }) {
  const callPhone = usePhoneCall();
  return (
    <ListRow
      title={title}
      description={formatPhone(phone)}
      trailing={<Icon name="call" color="purple" />}
      onPress={() => callPhone(phone)}
    />
  );
}

/** Calls `onReview` with `approve`, `reject` or `revoke`. */
export function ClaimReviewCard({ claim, onReview }) {
  const { t } = useTranslation();
  const { status, listedPhone, isRegistration } = claim;
  const isPending = status === 'pending';

  return (
    <Card spacing="compact">
      <ClaimSummary claim={claim} />
      <ClaimReason claim={claim} />
      {isPending && !listedPhone && (
        <Notice
          tone="blue"
          message={isRegistration ? t('partners.registrationNotice') : t('partners.noPhoneNotice')}
        />
      )}
      <View>
        <Divider />
        {isPending && listedPhone && (
          <CallRow title={t('partners.callListedPhone')} phone={listedPhone} />
        )}
        <CallRow title={t('partners.callContact')} phone={claim.contactPhone} />
      </View>
      {isPending && (
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('partners.reject.action')}
            onPress={() => onReview('reject')}
          />
          <Button label={t('partners.approve.action')} onPress={() => onReview('approve')} />
        </ButtonRow>
      )}
      {status === 'approved' && (
        <Button
          variant="destructiveText"
          label={t('partners.revoke.action')}
          onPress={() => onReview('revoke')}
        />
      )}
    </Card>
  );
}
