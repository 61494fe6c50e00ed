import { formatPhone } from '@naranhi/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, Heading, ListRow, RowGroup, Text } from '@/components';
import { formatServiceTypes } from '@/locales/format';
import { FactLine, FactRow, RecordScreen } from '../shared';
import { PartnerGate } from './PartnerGate';
import { usePartnerProfile } from './usePartnerProfile';

function ProfileHero({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card isHero spacing="compact">
      <Badge icon="ribbon" label={t('centerProfile.partnerBadge')} />
      <Text variant="question" color="white" role="heading">
        {profile.name}
      </Text>
      <Text variant="secondary" color="white">
        {formatServiceTypes(profile.types)}
      </Text>
      <Button
        variant="inverse"
        icon="create-outline"
        className="mt-2"
        label={t('centerProfile.edit')}
        onPress={() => navigation.navigate('CenterProfileEditor')}
      />
    </Card>
  );
}

function ProfileFacts({ profile: { introduction, highlights, openSlots, hours, phone } }) {
  const { t } = useTranslation();
  const emptyText = t('centerProfile.notEntered');
  return (
    <>
      <Card>
        <FactRow
          icon="person-add"
          tone="green"
          label={t('centerProfile.openSlots')}
          value={openSlots === null ? emptyText : t('centerProfile.slotCount', { openSlots })}
        />
        <FactRow
          icon="time"
          tone="amber"
          label={t('centerProfile.hours')}
          value={hours ?? emptyText}
        />
        <FactRow
          icon="call"
          tone="blue"
          label={t('claims.centerPhone')}
          value={phone ? formatPhone(phone) : emptyText}
        />
      </Card>
      <Card spacing="compact">
        <Heading title={t('centerProfile.introduction')} />
        <Text color={introduction ? 'default' : 'gray'}>
          {introduction ?? t('centerProfile.noIntroduction')}
        </Text>
        {highlights.map((highlight) => (
          <FactLine key={highlight} icon="checkmark-circle" iconColor="purple" text={highlight} />
        ))}
      </Card>
    </>
  );
}

function CenterProfile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePartnerProfile();
  return (
    <RecordScreen title={t('centerProfile.title')} query={query}>
      {(profile) => (
        <>
          <ProfileHero profile={profile} />
          <ProfileFacts profile={profile} />
          <RowGroup>
            <ListRow
              icon="location"
              title={t('centerPin.title')}
              description={profile.address}
              onPress={() => navigation.navigate('CenterPin')}
            >
              {profile.isLocationExact ? (
                <Badge tone="green" label={t('centerPin.exact')} />
              ) : (
                <Badge tone="amber" label={t('centerPin.approximate')} />
              )}
            </ListRow>
          </RowGroup>
        </>
      )}
    </RecordScreen>
  );
}

export function CenterProfileScreen() {
  const { t } = useTranslation();
  return (
    <PartnerGate title={t('centerProfile.title')}>
      <CenterProfile />
    </PartnerGate>
  );
}
