import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListRow, RowGroup } from '@/components';

const BENEFITS = [
  { name: 'requests', icon: 'mail', tone: 'purple' },
  { name: 'hiring', icon: 'people', tone: 'blue' },
  { name: 'promotion', icon: 'megaphone', tone: 'amber' },
];

export function PartnerInvitation() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <EmptyState
        illustration="family"
        title={t('claims.invitationTitle')}
        description={t('claims.invitationDescription')}
        action={{
          icon: 'search',
          label: t('claims.findCenter'),
          onPress: () => navigation.navigate('ClaimSearch'),
        }}
      />
      <RowGroup>
        {BENEFITS.map(({ name, icon, tone }) => (
          <ListRow key={name} icon={icon} tone={tone} title={t(`claims.benefits.${name}`)} />
        ))}
      </RowGroup>
    </>
  );
}
