import { CLAIM_STATUSES } from '@naranhi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, FilterChips, ListScreen } from '@/components';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listClaims, reviewClaim } from '@/services/partnerService';
import { NameSearchField, useConfirmation, useNameSearch } from '../shared';
import { ClaimReviewCard } from './ClaimReviewCard';
import { ReviewSheet } from './ReviewSheet';

export function PartnersScreen({ navigation, route }) {
  const status = route.params?.status ?? 'pending';
  const { t } = useTranslation();
  const { name, clearName, fieldProps } = useNameSearch();
  const { confirmAction, sheetProps } = useConfirmation();
  const [review, setReview] = useState({});
  const query = usePagedQuery({
    queryKey: ['partner', 'claims', status, name],
    fetchPage: (cursor) => listClaims({ status, name, cursor }),
  });

  function confirmReview(claim, action) {
    setReview({ action, key: `${action}:${claim.id}` });
    confirmAction({
      textKey: `partners.${action}`,
      textParams: { centerName: claim.center.name },
      isDestructive: action !== 'approve',
      sendRequest: (reason) => reviewClaim(claim.id, action, reason),
    });
  }

  const header = (
    <>
      <FilterChips
        label={t('partners.title')}
        options={CLAIM_STATUSES.map((value) => ({ value, label: t(`claims.statuses.${value}`) }))}
        value={status}
        onChange={(newStatus) => navigation.setParams({ status: newStatus })}
      />
      <NameSearchField {...fieldProps} />
    </>
  );
  const emptyState = name ? (
    <EmptyState
      illustration="search"
      title={t('claims.noResults.title')}
      action={{
        variant: 'secondary',
        label: t('partners.clearSearch'),
        onPress: clearName,
      }}
    />
  ) : (
    <EmptyState
      illustration={status === 'pending' ? 'success' : 'empty'}
      title={t(`partners.empty.${status}.title`)}
      description={t(`partners.empty.${status}.description`)}
      action={{
        variant: 'secondary',
        icon: 'refresh',
        label: t('partners.refresh'),
        onPress: query.refetch,
      }}
    />
  );

  return (
    <>
      <ListScreen
        title={t('partners.title')}
        query={query}
        header={header}
        emptyState={emptyState}
        renderItem={(claim) => (
          <ClaimReviewCard claim={claim} onReview={(action) => confirmReview(claim, action)} />
        )}
      />
      <ReviewSheet key={review.key} action={review.action} {...sheetProps} />
    </>
  );
}
