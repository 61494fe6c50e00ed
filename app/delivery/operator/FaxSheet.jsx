import { formatPhone } from '@naranhi/domain';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, DetailRow, ErrorNotice, Sheet, Text } from '@/components';
import { useToast } from '@/contexts/ToastContext';
import { formatDateTime } from '@/locales/format';
import { retryFax } from '@/services/deliveryService';
import { queryClient } from '@/services/queryClient';
import { describeDeliveryState, getDocumentName } from '../deliveryText';
import { useBranchRoute } from './useBranchRoutes';

const TONES_BY_ATTEMPT_STATUS = { pending: 'blue', delivered: 'green', cancelled: 'gray' };

function AttemptRow({ attempt, attemptNumber }) {
  const { t } = useTranslation();
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
      <View className="shrink">
        <Text variant="secondary" isBold>
          {t('faxes.attempt', { attemptNumber, time: formatDateTime(attempt.startedAt) })}
        </Text>
        <Text variant="caption" color="gray">
          {formatPhone(attempt.faxNumber)}
        </Text>
      </View>
      <Badge
        tone={TONES_BY_ATTEMPT_STATUS[attempt.status] ?? 'rose'}
        label={t(`faxes.attemptStatuses.${attempt.status}`)}
      />
    </View>
  );
}

export function FaxSheet({ fax, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { tone, label } = describeDeliveryState(fax, t);
  const { data: route } = useBranchRoute(fax.regionCode);
  const hasNewNumber = fax.isRetryable && route && route.faxNumber !== fax.faxNumber;
  const retry = useMutation({
    mutationFn: () => retryFax(fax.applicationId),
    async onSuccess() {
      await queryClient.invalidateQueries({ queryKey: ['faxes'] });
      onClose();
      showToast(t('faxes.requeued'));
    },
  });

  function openBranchNumber() {
    onClose();
    navigation.navigate('BranchNumberEditor', { regionCode: fax.regionCode });
  }

  const footer = (
    <>
      <ErrorNotice error={retry.error} />
      {fax.isRetryable && (
        <Button
          icon="refresh"
          label={t('delivery.retry')}
          isLoading={retry.isPending}
          onPress={retry.mutate}
        />
      )}
      <Button
        variant={fax.confirmationDeadline ? 'primary' : 'text'}
        label={t('faxes.checkNumber')}
        onPress={openBranchNumber}
      />
    </>
  );

  return (
    <Sheet isVisible title={fax.insurerBranch} footer={footer} onClose={onClose}>
      <View className="gap-2 rounded-2xl bg-purple-50 p-4">
        <DetailRow label={t('delivery.fields.status')} value={label} color={tone} />
        <DetailRow
          label={t('delivery.fields.document')}
          value={t('faxes.document', {
            documentName: getDocumentName(fax, t),
            pageCount: fax.pageCount,
          })}
        />
        <DetailRow label={t('delivery.fields.faxNumber')} value={formatPhone(fax.faxNumber)} />
        {hasNewNumber && (
          <DetailRow
            label={t('faxes.retryNumber')}
            value={formatPhone(route.faxNumber)}
            color="purple"
          />
        )}
        {fax.confirmationDeadline && (
          <DetailRow label={t('faxes.deadline')} value={formatDateTime(fax.confirmationDeadline)} />
        )}
      </View>
      {fax.attemptHistory.map((attempt, index) => (
        <AttemptRow key={index} attempt={attempt} attemptNumber={index + 1} />
      ))}
      {fax.status === 'failed' && !fax.isRetryable && (
        <Text variant="secondary" color="gray">
          {t('faxes.notRetryable')}
        </Text>
      )}
    </Sheet>
  );
}
