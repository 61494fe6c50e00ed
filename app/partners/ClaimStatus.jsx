import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, ConfirmSheet, EmptyState } from '@/components';
import { withdrawClaim } from '@/services/partnerService';
import { useConfirmation } from '../shared';
import { PushPrompt } from '../push/PushPrompt';
import { ClaimReason, ClaimSummary } from './ClaimSummary';

function ReapplyButtons({ claim }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formRoute = claim.isRegistration
    ? ['CenterRegistration', { previousClaim: claim }]
    : ['CenterClaim', { centerId: claim.centerId, previousClaim: claim }];
  return (
    <View className="gap-1">
      <Button label={t('claims.applyAgain')} onPress={() => navigation.navigate(...formRoute)} />
      <Button
        variant="text"
        label={t('claims.findAnotherCenter')}
        onPress={() => navigation.navigate('ClaimSearch')}
      />
    </View>
  );
}

/** Shows a center's account its pending, rejected or revoked `claim`. */
export function ClaimStatus({ claim }) {
  const { t } = useTranslation();
  const { confirmAction, sheetProps } = useConfirmation();
  const isPending = claim.status === 'pending';

  function confirmWithdrawal() {
    const sendRequest = () => withdrawClaim(claim.id);
    confirmAction({ textKey: 'claims.withdraw', isDestructive: true, sendRequest });
  }

  return (
    <>
      <EmptyState
        illustration={isPending ? 'waiting' : 'error'}
        title={t(`claims.states.${claim.status}.title`)}
        description={t(`claims.states.${claim.status}.description`)}
      >
        <ClaimReason claim={claim} />
        {!isPending && <ReapplyButtons claim={claim} />}
      </EmptyState>
      {isPending && <PushPrompt reason="request" />}
      <Card spacing="compact">
        <ClaimSummary claim={claim} />
      </Card>
      {isPending && (
        <Button
          variant="destructiveText"
          label={t('claims.withdraw.action')}
          onPress={confirmWithdrawal}
        />
      )}
      <ConfirmSheet {...sheetProps} />
    </>
  );
}
