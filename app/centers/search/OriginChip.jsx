import { useTranslation } from 'react-i18next';
import { useCards } from '@/hooks/useCards';
import { ChoiceChip } from '../../shared';

const DEVICE_VALUE = 'device';

/** Switches the search between the cards' addresses and the phone's position. */
export function OriginChip({ origin }) {
  const { t } = useTranslation();
  const { data: cards = [] } = useCards();
  const options = [
    ...cards.map(({ id, name, address }) => ({
      value: id,
      icon: 'home',
      label: t('centers.origin.home', { name }),
      description: address,
    })),
    {
      value: DEVICE_VALUE,
      icon: 'locate',
      tone: 'blue',
      label: t('centers.origin.device'),
      description: t('centers.origin.deviceDescription'),
    },
  ];

  return (
    <ChoiceChip
      title={t('centers.origin.question')}
      options={options}
      value={origin.isDevicePoint ? DEVICE_VALUE : origin.card.id}
      onChange={(value) =>
        value === DEVICE_VALUE ? origin.locateDevice() : origin.selectCard(value)
      }
    />
  );
}
