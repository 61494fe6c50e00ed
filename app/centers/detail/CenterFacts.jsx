import { formatPhone } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components';
import { INSURER_PHONE } from '@/constants/phoneNumbers';
import { formatDate } from '@/locales/format';

export function CenterFacts({ center: { hours, phone, capacity, openSlots, designatedOn } }) {
  const { t } = useTranslation();

  function formatOpenSlots() {
    if (openSlots === null) return t('centers.detail.openSlotsUnknown');
    return openSlots > 0
      ? t('centers.openSlotCount', { count: openSlots })
      : t('centers.noOpenSlots');
  }

  return (
    <RowGroup>
      <ListRow
        icon="time"
        tone="blue"
        title={t('centers.detail.hours')}
        description={hours || t('centers.detail.hoursUnknown')}
      />
      <ListRow
        icon="people"
        tone="green"
        title={
          capacity ? t('centers.detail.capacity', { capacity }) : t('centers.detail.availability')
        }
        description={formatOpenSlots()}
      />
      <ListRow
        icon="call"
        title={t('centers.detail.phone')}
        description={
          phone
            ? formatPhone(phone)
            : t('centers.detail.phoneUnknown', { insurerPhone: INSURER_PHONE })
        }
      />
      {designatedOn && (
        <ListRow
          icon="ribbon"
          tone="amber"
          title={t('centers.detail.designatedOn')}
          description={formatDate(designatedOn)}
        />
      )}
    </RowGroup>
  );
}
