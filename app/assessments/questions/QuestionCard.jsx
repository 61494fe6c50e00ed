import { View } from 'react-native';
import { Card, IconCircle, Text } from '@/components';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { useRecipientName } from '../useRecipientName';

/** A centered question. Large text omits the icon and the line break, to keep the options in view. */
export function QuestionCard({ question, cardId, children }) {
  const recipientName = useRecipientName(cardId);
  const isStacked = useIsStackedLayout();
  const hasIcon = !isStacked && Boolean(question.icon);

  return (
    <Card>
      <View className={`items-center ${hasIcon ? 'gap-4 py-4' : 'gap-2'}`}>
        {hasIcon && <IconCircle icon={question.icon} tone={question.tone} size={104} />}
        <View className="gap-1">
          {recipientName && (
            <Text variant="secondary" isBold color="purple" className="text-center">
              {recipientName}
            </Text>
          )}
          <Text variant="question" role="heading" className="text-center">
            {isStacked ? question.text.replace('\n', ' ') : question.text}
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
