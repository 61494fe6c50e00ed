import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Skeleton } from '@/components';
import { PacketActions } from '../packet/PacketActions';

/** The reviewed PDF's actions, or the state of the `query` that renders it. */
export function PacketPreview({ applicationId, query }) {
  const { t } = useTranslation();
  if (query.isFetching || query.isPending) return <Skeleton cardCount={1} />;
  if (query.isSuccess)
    return <PacketActions applicationId={applicationId} pageCount={query.data.pageCount} />;
  return (
    <RowGroup>
      <ListRow
        icon="refresh"
        tone="amber"
        title={t('applications.review.previewFailedTitle')}
        description={t('applications.review.previewFailedDescription')}
        onPress={() => query.refetch()}
      />
    </RowGroup>
  );
}
