import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '@/components';
import { useInsurerWebsite } from '@/hooks/useInsurerWebsite';
import { CallButton } from '../../shared';
import { useOpenMatch } from '../../matches/useOpenMatch';

function ContactButton({ phone, variant }) {
  const { t } = useTranslation();
  const openInsurerWebsite = useInsurerWebsite();
  return phone ? (
    <CallButton variant={variant} phone={phone} label={t('centers.detail.call')} />
  ) : (
    <Button
      variant={variant}
      icon="open-outline"
      label={t('centers.detail.findPhone')}
      onPress={openInsurerWebsite}
    />
  );
}

function MatchButton({ centerId, cardId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openMatch = useOpenMatch({ cardId, centerId });

  return openMatch ? (
    <Button
      label={t('matches.viewRequest')}
      onPress={() => navigation.navigate('MatchDetail', { matchId: openMatch.id }, { pop: true })}
    />
  ) : (
    <Button
      label={t('centers.detail.requestMatch')}
      onPress={() => navigation.navigate('MatchRequest', { centerId, cardId })}
    />
  );
}

export function CenterActions({ center, cardId }) {
  if (!center.isPartner) return <ContactButton phone={center.phone} />;
  return (
    <ButtonRow>
      <ContactButton phone={center.phone} variant="secondary" />
      <MatchButton centerId={center.id} cardId={cardId} />
    </ButtonRow>
  );
}
