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

  // The key scrolls to the top, where a changed status appears.
  return (
    <>
      <Screen
        key={record?.status}
        title={title}
        headerAction={record && renderHeaderAction?.(record)}
        footer={record && renderFooter?.(record)}
        onRefresh={query.refetch}
      >
        <QueryState query={query}>{children}</QueryState>
      </Screen>
      {sheetProps && <ConfirmSheet {...sheetProps} />}
    </>
  );
}
