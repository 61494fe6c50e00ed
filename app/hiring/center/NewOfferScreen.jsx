import { isOfferOpen } from '@naranhi/domain';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, EmptyState, Heading, ListScreen } from '@/components';
import { sendOffer } from '@/services/offerService';
import { useConfirmation } from '../../shared';
import { JobPostCard } from '../JobPostCard';
import { buildOfferBadge } from '../labels';
import { usePartnerJobPosts, useWorkerOffers } from '../queries';

export function NewOfferScreen({ navigation, route }) {
  const { workerId, name } = route.params;
  const { t } = useTranslation();
  const query = usePartnerJobPosts('open');
  const offers = useWorkerOffers(workerId);
  const { confirmAction, sheetProps } = useConfirmation();

  function confirmOffer(post) {
    const offerId = randomUUID();
    confirmAction({
      textKey: 'sentOffers.send',
      textParams: { name, title: post.title },
      sendRequest: () => sendOffer(offerId, { jobPostId: post.id, workerId }),
      onSuccess: () => navigation.isFocused() && navigation.goBack(),
    });
  }

  function renderPost(post) {
    const openOffer = offers.find((offer) => offer.jobPostId === post.id && isOfferOpen(offer));
    if (!openOffer) return <JobPostCard post={post} onPress={() => confirmOffer(post)} />;
    return (
      <JobPostCard
        post={post}
        badges={[buildOfferBadge(openOffer)]}
        onPress={() => navigation.navigate('SentOffer', { offerId: openOffer.id })}
      />
    );
  }

  return (
    <>
      <ListScreen
        title={t('sentOffers.send.action')}
        query={query}
        header={<Heading variant="question" title={t('sentOffers.postQuestion', { name })} />}
        renderItem={renderPost}
        emptyState={
          <EmptyState
            title={t('jobPosts.empty.open.title')}
            description={t('sentOffers.postRequired')}
            action={{
              icon: 'add',
              label: t('jobPosts.create'),
              onPress: () => navigation.navigate('JobPostEditor'),
            }}
          />
        }
      />
      <ConfirmSheet {...sheetProps} />
    </>
  );
}
