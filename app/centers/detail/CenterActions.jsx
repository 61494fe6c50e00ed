import { isMatchOpen } from '@naranhi/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '@/components';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useToast } from '@/contexts/ToastContext';
import { useMatches } from '@/hooks/useMatches';
import { usePhoneCall } from '@/hooks/usePhoneCall';

const INSURER_DIRECTORY_URL = 'https://www.longtermcare.or.kr';

function ContactButton({ phone, variant }) {
  const { t } = useTranslation();
  const { linking } = useAdapters();
  const { showError } = useToast();
  const callPhone = usePhoneCall();

  return phone ? (
    <Button
      variant={variant}
      icon="call"
      label={t('centers.detail.call')}
      onPress={() => callPhone(phone)}
    />
  ) : (
    <Button
      variant={variant}
      icon="open-outline"
      label={t('centers.detail.findPhone')}
      onPress={() => linking.openUrl(INSURER_DIRECTORY_URL).catch(showError)}
    />
  );
}

function MatchButton({ centerId, cardId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: matches = [] } = useMatches();
  const openMatch = matches.find(
    (match) => match.centerId === centerId && match.cardId === cardId && isMatchOpen(match),
  );

  return openMatch ? (
    <Button
      label={t('centers.detail.viewRequest')}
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
