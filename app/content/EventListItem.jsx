import { Card, Text } from '@/components';
import { Cover } from './Cover';
import { EventFacts } from './EventFacts';

export function EventListItem({ event, isFeatured = false, onPress }) {
  return (
    <Card onPress={onPress}>
      {isFeatured && <Cover category="event" />}
      <Text variant="heading">{event.title}</Text>
      <EventFacts event={event} />
    </Card>
  );
}
