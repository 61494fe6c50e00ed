import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field, Text, Touchable } from '@/components';
import { useIsStackedLayout } from '@/hooks/useTextScale';

/** The answers of one step. With `onEdit`, the row is a button that opens that step. */
export function AnswerRow({ step, lines, errorCode, onEdit }) {
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();
  const label = t(`applications.steps.${step}.label`);
  const [mainLine, ...detailLines] = lines;
  const Container = onEdit ? Touchable : View;

  return (
    <Container accessible className="py-3" onPress={onEdit}>
      <Field errorCode={errorCode}>
        <View className="flex-row gap-3">
          <View className={`flex-1 ${isStacked ? '' : 'flex-row gap-2'}`}>
            <Text variant="secondary" color="gray" className={isStacked ? '' : 'w-[30%]'}>
              {label}
            </Text>
            <View className={isStacked ? '' : 'flex-1'}>
              <Text variant="secondary" isBold>
                {mainLine ?? '–'}
              </Text>
              {detailLines.length > 0 && (
                <Text variant="secondary" color="gray">
                  {detailLines.join('\n')}
                </Text>
              )}
            </View>
          </View>
          {onEdit && (
            <Text variant="secondary" isBold color="purple">
              {t('common.edit')}
            </Text>
          )}
        </View>
      </Field>
    </Container>
  );
}
