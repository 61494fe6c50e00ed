import { formatPhone } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ButtonRow, Card, Divider, Icon, ListRow } from '@/components';
import { useInsurerWebsite } from '@/hooks/useInsurerWebsite';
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

/** Leads to a source that the claimant did not supply: the listed number or the insurer's website. */
function VerificationRow({ claim: { listedPhone, isRegistration } }) {
  const { t } = useTranslation();
  const openInsurerWebsite = useInsurerWebsite();
  if (listedPhone) return <CallRow title={t('partners.callListedPhone')} phone={listedPhone} />;
  return (
    <ListRow
      title={t('partners.checkInsurerWebsite')}
      description={isRegistration ? t('partners.registrationNotice') : t('partners.noPhoneNotice')}
      trailing={<Icon name="open-outline" color="purple" />}
      onPress={openInsurerWebsite}
    />
  );
}

/** Calls `onReview` with `approve`, `reject` or `revoke`. */
export function ClaimReviewCard({ claim, onReview }) {
  const { t } = useTranslation();
  const { status } = claim;
  const isPending = status === 'pending';

  return (
    <Card spacing="compact">
      <ClaimSummary claim={claim} />
      <ClaimReason claim={claim} />
      <View>
        <Divider />
        {isPending && <VerificationRow claim={claim} />}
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
