import { View } from 'react-native';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `children` go below the description. `trailing` replaces the chevron of a pressable row. */
export function ListRow({ icon, tone, title, description, trailing, children, ...pressProps }) {
  const isStacked = useIsStackedLayout();
  const Container = pressProps.onPress ? Touchable : View;
  return (
    <Container className="flex-row items-center gap-3 py-3" {...pressProps}>
      {icon && !isStacked && <IconCircle icon={icon} tone={tone} size={48} />}
      <View className="flex-1 gap-0.5">
        <Text isBold>{title}</Text>
        {description ? (
          <Text variant="secondary" color="gray">
            {description}
          </Text>
        ) : null}
        {children ? <View className="gap-0.5 pt-1">{children}</View> : null}
      </View>
      {trailing ?? (pressProps.onPress && <Icon name="chevron-forward" size={20} color="gray" />)}
    </Container>
  );
}
