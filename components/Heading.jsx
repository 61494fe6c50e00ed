import { View } from 'react-native';
import { Text } from './Text';

/** The title of a section, or with `variant="question"` the question of a screen. */
export function Heading({ title, description, variant = 'heading' }) {
  return (
    <View className="gap-1">
      <Text variant={variant} role="heading">
        {title}
      </Text>
      {description ? (
        <Text variant="secondary" color="gray">
          {description}
        </Text>
      ) : null}
    </View>
  );
}
