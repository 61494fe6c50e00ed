import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Text } from '@/components';
import { HelplineButton } from '../HelplineButton';
import { HelpOptions } from '../HelpOptions';
import { StepScreen } from '../StepScreen';
import { useVoiceDrafts } from '../useVoiceDrafts';

/** Points to a medical institution instead of a third attempt. Leaving deletes the recordings. */
export function ReferralStep({ draftId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { discardDraft } = useVoiceDrafts();
  const explanation = t('voice.referral.body');

  useEffect(
    () => navigation.addListener('beforeRemove', () => discardDraft(draftId)),
    [discardDraft, draftId, navigation],
  );

  const footer = (
    <>
      <HelplineButton />
      <Button variant="text" label={t('voice.referral.finish')} onPress={navigation.goBack} />
    </>
  );
  return (
    <StepScreen heading={t('voice.referral.heading')} spokenText={explanation} footer={footer}>
      <Card>
        <Text>{explanation}</Text>
      </Card>
      <HelpOptions />
    </StepScreen>
  );
}
