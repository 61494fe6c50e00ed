import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListScreen, QueryPlaceholder } from '@/components';
import { PushPrompt } from '../../push/PushPrompt';
import { JobPostCard } from '../JobPostCard';
import { buildOfferBadge } from '../labels';
import { useOffers, useOwnResume } from '../queries';

const ROUTE_NAMES_BY_RESUME_STATE = {
  missing: 'ResumeEditor',
  hidden: 'ResumeTab',
  visible: 'JobsTab',
};

function getResumeState(resume) {
  if (!resume) return 'missing';
  return resume.visible ? 'visible' : 'hidden';
}

/** Says what stands between the worker and her first offer. */
function NoOffers() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resumeQuery = useOwnResume();
  if (!resumeQuery.data) return <QueryPlaceholder query={resumeQuery} />;

  const resumeState = getResumeState(resumeQuery.data.resume);
  return (
    <EmptyState
      title={t('offers.emptyTitle')}
      description={t(`offers.empty.${resumeState}.description`)}
      action={{
        label: t(`offers.empty.${resumeState}.action`),
        onPress: () => navigation.navigate(ROUTE_NAMES_BY_RESUME_STATE[resumeState]),
      }}
    />
  );
}

export function OffersScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useOffers();
  const buildBadge = (offer) =>
    offer.status === 'sent'
      ? { label: t('offers.replyNeeded'), tone: 'rose' }
      : buildOfferBadge(offer);

  return (
    <ListScreen
      title={t('offers.title')}
      query={query}
      header={<PushPrompt reason="offer" />}
      emptyState={<NoOffers />}
      renderItem={(offer) => (
        <JobPostCard
          showsCenter
          post={offer.jobPost}
          badges={[buildBadge(offer)]}
          onPress={() => navigation.navigate('ReceivedOffer', { offerId: offer.id })}
        />
      )}
    />
  );
}
