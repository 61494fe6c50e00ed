import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { Button } from '../Button';
import { QueryPlaceholder } from '../states/QueryPlaceholder';
import { StaleDataNotice } from '../states/StaleDataNotice';
import { ScreenFrame } from './ScreenFrame';

function ItemSeparator() {
  return <View className="h-3" />;
}

/**
 * A FlashList of `query.data` with every state, paging and pull to refresh. `header` scrolls with
 * the list. Rows are recycled, so the component that `renderItem(item)` returns holds no state.
 */
export function ListScreen({
  query,
  renderItem,
  header,
  emptyState,
  getItemKey = (item) => item.id,
  ...frameProps
}) {
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh(query.refetch);
  useRefetchOnFocus(query);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return (
    <ScreenFrame {...frameProps}>
      {({ paddingBottom }) => (
        <FlashList
          data={query.data ?? []}
          renderItem={({ item }) => renderItem(item)}
          keyExtractor={getItemKey}
          ItemSeparatorComponent={ItemSeparator}
          ListHeaderComponent={
            <View className="gap-3 pt-2">
              {header}
              <StaleDataNotice query={query} />
              {/* Adds the gap above the first row only if something precedes it. */}
              <View />
            </View>
          }
          ListEmptyComponent={query.data ? emptyState : <QueryPlaceholder query={query} />}
          ListFooterComponent={
            query.hasNextPage ? (
              <Button
                variant="text"
                className="mt-3"
                label={t('common.showMore')}
                isLoading={query.isFetchingNextPage}
                onPress={loadNextPage}
              />
            ) : null
          }
          onEndReached={loadNextPage}
          // A new first row must appear on screen, not above the scroll position.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingHorizontal: 20, paddingBottom }}
          {...refreshProps}
        />
      )}
    </ScreenFrame>
  );
}
