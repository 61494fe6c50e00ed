import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SegmentedControl } from '@/components';

const SECTIONS = ['articles', 'cases', 'events'];

export function SectionTabs(props) {
  const { t } = useTranslation();
  const options = SECTIONS.map((value) => ({ value, label: t(`content.sections.${value}`) }));
  return (
    <View className="rounded-2xl bg-white p-1">
      <SegmentedControl accessibilityLabel={t('content.section')} options={options} {...props} />
    </View>
  );
}
