import { getFormTitle } from '@naranhi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Heading, Icon, IconButton, ReadAloudButton, Screen, Text } from '@/components';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useApplications } from '@/hooks/useApplications';
import { ExitSheet } from './ExitSheet';

const SAVE_STATES = {
  synced: { icon: 'cloud-done-outline', color: 'gray', labelKey: 'saved' },
  pending: { icon: 'phone-portrait-outline', color: 'gray', labelKey: 'saved' },
  rejected: { icon: 'alert-circle-outline', color: 'rose', labelKey: 'savedOnDeviceOnly' },
};

function SaveIndicator({ name, syncStatus = 'synced' }) {
  const { t } = useTranslation();
  const { icon, color, labelKey } = SAVE_STATES[syncStatus];
  return (
    <View className="flex-1 flex-row items-center gap-1.5">
      <Icon name={icon} size={20} color={color} />
      <Text variant="secondary" color={color} className="flex-1">
        {`${t('common.personName', { name })} · ${t(`applications.form.${labelKey}`)}`}
      </Text>
    </View>
  );
}

/** The frame of every step: its question, the save indicator and the way out of the form. */
export function StepScreen({ draft, card, step, children, ...screenProps }) {
  const { t } = useTranslation();
  const [isExiting, setIsExiting] = useState(false);
  const summary = useApplications().data?.find(({ id }) => id === draft.id);
  const question = t(`applications.steps.${step}.question`, { name: card.name });
  const description = t(`applications.steps.${step}.description`);
  useAnnouncement(question);

  return (
    <Screen
      title={t(`applications.titles.${getFormTitle(draft)}`)}
      headerAction={
        <IconButton
          icon="close"
          label={t('applications.exit.open')}
          onPress={() => setIsExiting(true)}
        />
      }
      {...screenProps}
    >
      <View className="flex-row items-center gap-2">
        <SaveIndicator name={card.name} syncStatus={summary?.syncStatus} />
        <ReadAloudButton text={`${question} ${description}`} />
      </View>
      <Heading variant="question" title={question} description={description} />
      {children}
      <ExitSheet
        isVisible={isExiting}
        draftId={draft.id}
        summary={summary}
        onClose={() => setIsExiting(false)}
      />
    </Screen>
  );
}
