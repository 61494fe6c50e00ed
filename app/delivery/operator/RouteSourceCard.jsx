import { formatPhone } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Card, DetailRow, Heading, Notice } from '@/components';
import { INSURER_PHONE } from '@/constants/phoneNumbers';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useToast } from '@/contexts/ToastContext';
import { usePhoneCall } from '@/hooks/usePhoneCall';
import { formatDate } from '@/locales/format';

export function RouteSourceCard({ source }) {
  const { t } = useTranslation();
  const { linking } = useAdapters();
  const { showError } = useToast();
  const callPhone = usePhoneCall();

  return (
    <Card>
      <Heading
        title={t('branchNumbers.source.title')}
        description={t('branchNumbers.source.description')}
      />
      <DetailRow label={t('branchNumbers.source.number')} value={formatPhone(source.faxNumber)} />
      <DetailRow label={t('branchNumbers.source.date')} value={formatDate(source.retrievedOn)} />
      {source.hasConflictingFaxNumber && (
        <Notice tone="amber" icon="warning" message={t('branchNumbers.source.conflicting')} />
      )}
      {source.isBranchInferred && (
        <Notice tone="amber" icon="warning" message={t('branchNumbers.source.inferred')} />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          icon="open-outline"
          label={t('branchNumbers.source.open')}
          onPress={() => linking.openUrl(source.url).catch(showError)}
        />
        <Button
          variant="secondary"
          icon="call"
          label={t('branchNumbers.source.call')}
          onPress={() => callPhone(INSURER_PHONE)}
        />
      </ButtonRow>
    </Card>
  );
}
