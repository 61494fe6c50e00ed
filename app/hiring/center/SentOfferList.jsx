import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, ListScreen } from '@/components';
import { formatDateTime } from '@/locales/format';
import { FactLine, TitleRow } from '../../shared';
import { getTabRoute } from '../../navigation/tabRoute';
import { buildOfferBadge } from '../labels';
import { useOffers } from '../queries';

function SentOfferCard({ offer, onPress }) {
  const { t } = useTranslation();
  const title = offer.resume
    ? t('common.personName', { name: offer.resume.name })
    : t('roles.worker');
  return (
    <Card spacing="compact" onPress={onPress}>
      <TitleRow title={title} badge={buildOfferBadge(offer)} />
      <FactLine icon="briefcase-outline" text={offer.jobPost.title} />
      <FactLine icon="paper-plane-outline" text={formatDateTime(offer.createdAt)} />
    </Card>
  );
}

/** Lists the center's offers, or only those of `jobPostId`. */
export function SentOfferList({ jobPostId, ...screenProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOffers({ jobPostId });
  return (
    <ListScreen
      query={query}
      renderItem={(offer) => (
        <SentOfferCard
          offer={offer}
          onPress={() => navigation.navigate('SentOffer', { offerId: offer.id })}
        />
      )}
      emptyState={
        <EmptyState
          title={t('sentOffers.emptyTitle')}
          description={t('sentOffers.emptyDescription')}
          action={{
            icon: 'search',
            label: t('jobPosts.findWorkers'),
            onPress: () => navigation.navigate(...getTabRoute('WorkersTab')),
          }}
        />
      }
      {...screenProps}
    />
  );
}

export function JobPostOffersScreen({ route }) {
  const { t } = useTranslation();
  return <SentOfferList title={t('jobPosts.offers')} jobPostId={route.params.jobPostId} />;
}
