import { Card } from './Card';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

export function StatusCard({ icon, tone, title, description }) {
  return (
    <Card spacing="compact" className="items-center">
      <IconCircle icon={icon} tone={tone} size={76} />
      <Text variant="question" role="heading" className="text-center">
        {title}
      </Text>
      <Text variant="secondary" color="gray" className="text-center">
        {description}
      </Text>
    </Card>
  );
}
