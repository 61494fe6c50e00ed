import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getErrorMessage } from '@/locales/errorMessages';
import { EmptyState } from './EmptyState';
import { NotFoundState } from './NotFoundState';
import { Skeleton } from './Skeleton';

/** The loading, offline or error state of a query that has no data. */
export function QueryPlaceholder({ query, skeletonCardCount }) {
  const { t } = useTranslation();
  const errorMessage = query.error && getErrorMessage(query.error, t);
  useAnnouncement(errorMessage);
  const action = {
    variant: 'secondary',
    icon: 'refresh',
    label: t('common.retry'),
    onPress: query.refetch,
  };

  if (query.isPaused || query.error?.code === 'offline') {
    return (
      <EmptyState
        illustration="offline"
        title={t('states.offlineTitle')}
        description={t('states.offlineDescription')}
        action={action}
      />
    );
  }
  if (query.error?.status === 404) return <NotFoundState />;
  if (query.error) {
    return (
      <EmptyState
        illustration="error"
        title={t('states.errorTitle')}
        description={errorMessage}
        action={action}
      />
    );
  }
  return <Skeleton cardCount={skeletonCardCount} />;
}
