import { formatPhone, getSeoulDate } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailRow, Divider, Notice, Text } from '@/components';
import { formatDate, formatServiceTypes } from '@/locales/format';
import { TitleRow } from '../shared';

const TONES_BY_STATUS = { pending: 'amber', approved: 'green', rejected: 'rose', revoked: 'gray' };

export function ClaimSummary({ claim }) {
  const { t } = useTranslation();
  const { center, status, institutionCode } = claim;
  const badge = { label: t(`claims.statuses.${status}`), tone: TONES_BY_STATUS[status] };
  return (
    <>
      <TitleRow title={center.name} badge={badge} />
      <View>
        <Text variant="secondary">{formatServiceTypes(center.types)}</Text>
        <Text variant="secondary" color="gray">
          {center.address}
        </Text>
      </View>
      <Divider />
      {institutionCode && <DetailRow label={t('claims.institutionCode')} value={institutionCode} />}
      <DetailRow label={t('claims.contact')} value={claim.contactName} />
      <DetailRow label={t('claims.centerPhone')} value={formatPhone(claim.centerPhone)} />
      <DetailRow
        label={t('claims.submittedOn')}
        value={formatDate(getSeoulDate(claim.createdAt))}
      />
    </>
  );
}

export function ClaimReason({ claim: { reason } }) {
  const { t } = useTranslation();
  return reason && <Notice tone="rose" title={t(`claims.reasons.${reason}`)} />;
}
