import { View } from 'react-native';
import { Card, DetailRow, Divider, Heading, IconCircle, Text } from '@/components';
import { AREA_ICONS } from '../testCatalog';

function renderRows(rows) {
  return rows.map((row) => <DetailRow key={row.label} {...row} />);
}

export function SummaryPreview({ content }) {
  return (
    <Card>
      <Heading title={content.title} />
      <View className="gap-1.5">{renderRows(content.facts)}</View>
      {content.areas.map(({ id, title, difficulties }) => (
        <View key={id} className="gap-1.5">
          <Divider />
          <View className="flex-row items-center gap-2.5 pb-1 pt-2.5">
            <IconCircle {...AREA_ICONS[id]} size={36} />
            <Text isBold role="heading" className="flex-1">
              {title}
            </Text>
          </View>
          {renderRows(difficulties)}
          {difficulties.length === 0 && (
            <Text variant="secondary" color="gray">
              {content.noDifficultyText}
            </Text>
          )}
        </View>
      ))}
    </Card>
  );
}
