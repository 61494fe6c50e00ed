import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { IconButton } from '../IconButton';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

/** `onBack` replaces leaving the screen, for the header's Back button and for Android's. */
export function ScreenHeader({ title, action, progress, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasBack = Boolean(onBack) || navigation.canGoBack();
  useAndroidBack(onBack);

  return (
    <View className="gap-1 py-2 pr-5">
      <View className={`min-h-12 flex-row items-center ${hasBack ? 'pl-1.5' : 'pl-5'}`}>
        {hasBack && (
          <IconButton
            icon="chevron-back"
            background="none"
            label={t('common.back')}
            onPress={() => (onBack ?? navigation.goBack)()}
          />
        )}
        <Text variant="heading" role="heading" className="mr-2 flex-1">
          {title}
        </Text>
        {action}
      </View>
      {progress && (
        <View className="flex-row items-center gap-3 pl-5">
          <View className="flex-1">
            <ProgressBar
              label={t('common.stepProgress', progress)}
              fraction={progress.current / progress.total}
            />
          </View>
          <Text
            variant="secondary"
            isBold
            color="purple"
            aria-hidden
          >{`${progress.current} / ${progress.total}`}</Text>
        </View>
      )}
    </View>
  );
}
