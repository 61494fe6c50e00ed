import { View } from 'react-native';
import { Card, IconCircle, Text } from '@/components';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { useRecipientName } from '../useRecipientName';

/** A centered question. Large text takes the icon's space, so that the options stay in view. */
export function QuestionCard({ question, cardId, children }) {
  const recipientName = useRecipientName(cardId);
  const hasIcon = !useIsStackedLayout() && Boolean(question.icon);

  return (
    <Card>
      <View className={`items-center gap-4 ${hasIcon ? 'py-4' : ''}`}>
        {hasIcon && <IconCircle icon={question.icon} tone={question.tone} size={104} />}
        <View className="gap-1">
          {recipientName && (
            <Text variant="secondary" isBold color="purple" className="text-center">
              {recipientName}
            </Text>
          )}
          <Text variant="question" role="heading" className="text-center">
            {question.text}
          </Text>
        </View>
        <Text variant="secondary" color="gray" className="text-center">
          {question.hint}
        </Text>
      </View>
      {children}
    </Card>
  );
}
