import { ConfirmSheet, QueryState, Screen } from '@/components';

/**
 * A screen for the record of `query`. `children`, `renderFooter` and `renderHeaderAction` receive
 * the record. `sheetProps` come from useConfirmation.
 */
export function RecordScreen({
  title,
  query,
  sheetProps,
  renderFooter,
  renderHeaderAction,
  children,
}) {
  const record = query.error?.status === 404 ? undefined : query.data;
  return (
    <Screen
      title={title}
      headerAction={record && renderHeaderAction?.(record)}
      footer={record && renderFooter?.(record)}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>{children}</QueryState>
      {sheetProps && <ConfirmSheet {...sheetProps} />}
    </Screen>
  );
}
