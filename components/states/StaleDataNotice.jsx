import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/hooks/useIsOnline';
import { Notice } from '../Notice';
import { Touchable } from '../Touchable';

/** Tells the user that cached data is shown because the last refetch failed. */
export function StaleDataNotice({ query }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline || !query.isError || query.data === undefined) return null;
  return (
    <Touchable onPress={() => query.refetch()}>
      <Notice
        tone="amber"
        icon="refresh"
        title={t('states.staleTitle')}
        message={t('states.staleMessage')}
      />
    </Touchable>
  );
}
