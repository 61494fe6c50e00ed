import { Children } from 'react';
import { View } from 'react-native';
import { useIsStackedLayout } from '@/hooks/useTextScale';

/** Lays its children out in equal columns, or in one column when the text is large. */
export function ButtonRow({ children }) {
  if (useIsStackedLayout()) return <View className="gap-2">{children}</View>;
  return (
    <View className="flex-row gap-2">
      {Children.map(children, (child) => child && <View className="flex-1">{child}</View>)}
    </View>
  );
}
