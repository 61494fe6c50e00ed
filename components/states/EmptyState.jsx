import { View } from 'react-native';
import { Button } from '../Button';
import { Card } from '../Card';
import { Illustration } from '../illustrations/Illustration';
import { Text } from '../Text';

/** `action` holds the props of the Button for the next step. */
export function EmptyState({ illustration = 'empty', title, description, action, children }) {
  return (
    <Card>
      <Illustration name={illustration} />
      <View className="gap-2">
        <Text variant="question" role="heading" className="text-center">
          {title}
        </Text>
        {description ? (
          <Text variant="secondary" color="gray" className="text-center">
            {description}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} />}
      {children}
    </Card>
  );
}
