import { removeVoicePart, SPOKEN_VOICE_PARTS, validateVoiceReview } from '@naranhi/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ChoiceList, FormField, Heading } from '@/components';
import { useDomainForm } from '@/hooks/useDomainForm';
import { DiscardDraftButton } from '../DiscardDraftButton';
import { getProgress } from '../progress';
import { StepScreen } from '../StepScreen';
import { useVoiceDrafts } from '../useVoiceDrafts';
import { RecordedParts } from './RecordedParts';
import { RecordingStep } from './RecordingStep';

/** A second voice fills the pauses and gives a false `low`, and the server can miss a loud one. */
function ReviewForm({ draft, onRepeat }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { updateDraft } = useVoiceDrafts();
  const { control, handleSubmit } = useDomainForm({
    defaultValues: { partWithOtherVoice: null },
    validate: validateVoiceReview,
  });
  const needsRepeat = SPOKEN_VOICE_PARTS.includes(
    useWatch({ control, name: 'partWithOtherVoice' }),
  );
  const recordedParts = SPOKEN_VOICE_PARTS.filter((part) => draft.secondsByPart[part]);
  const heading = t('voice.review.heading');

  function submitAnswer({ partWithOtherVoice }) {
    updateDraft(draft.id, () =>
      partWithOtherVoice === 'none'
        ? { ...draft, isSingleSpeakerConfirmed: true }
        : removeVoicePart(draft, partWithOtherVoice),
    );
  }

  return (
    <StepScreen
      heading={heading}
      description={t('voice.review.description')}
      progress={getProgress('review')}
      footer={
        <Button
          label={t(needsRepeat ? 'voice.repeatPart' : 'voice.review.submit')}
          onPress={handleSubmit(submitAnswer)}
        />
      }
    >
      <FormField
        control={control}
        name="partWithOtherVoice"
        as={ChoiceList}
        accessibilityLabel={heading}
        options={['none', ...recordedParts].map((value) => ({
          value,
          label: t(`voice.review.answers.${value}`),
        }))}
      />
      <View className="mt-2">
        <Heading title={t('voice.review.recordings')} />
      </View>
      <RecordedParts draft={draft} onRepeat={onRepeat} />
      <DiscardDraftButton draftId={draft.id} onDiscard={navigation.goBack} />
    </StepScreen>
  );
}

/** A part that the user chooses to repeat is kept until the new recording is complete. */
export function ReviewStep({ draft }) {
  const [repeatedPart, setRepeatedPart] = useState(null);
  if (!repeatedPart) return <ReviewForm draft={draft} onRepeat={setRepeatedPart} />;
  return (
    <RecordingStep draftId={draft.id} part={repeatedPart} onClose={() => setRepeatedPart(null)} />
  );
}
