import { getSeoulDate } from '@naranhi/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, Text } from '@/components';
import { formatDate } from '@/locales/format';
import { TESTS_BY_KIND } from '../testCatalog';
import { useRecipientName } from '../useRecipientName';
import { formatEstimate } from './estimateText';

/** Opens a quick, detailed or voice result. */
export function PastResultRow({ result, showsName = true }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recipientName = useRecipientName(result.cardId);
  const { icon, tone } = TESTS_BY_KIND[result.kind];
  const isVoice = result.kind === 'voice';
  const title = isVoice
    ? t('tests.voiceEstimate', { band: t(`voice.bands.${result.estimate}`) })
    : formatEstimate(t, result);
  const descriptionParts = [t(`tests.${result.kind}.title`), showsName && recipientName];

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      description={descriptionParts.filter(Boolean).join(' · ')}
      onPress={() =>
        navigation.navigate(isVoice ? 'VoiceResult' : 'TestResult', { resultId: result.id })
      }
    >
      <Text variant="caption" color="gray">
        {formatDate(getSeoulDate(result.createdAt))}
      </Text>
    </ListRow>
  );
}
