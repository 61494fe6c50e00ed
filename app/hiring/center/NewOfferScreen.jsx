import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, EmptyState, Heading, ListScreen } from '@/components';
import { sendOffer } from '@/services/offerService';
import { useConfirmation } from '../../consoles';
import { JobPostCard } from '../JobPostCard';
import { usePartnerJobPosts } from '../queries';

export function NewOfferScreen({ navigation, route }) {
  const { workerId, name } = route.params;
  const { t } = useTranslation();
  const query = usePartnerJobPosts('open');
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

  return (
    <>
      <ListScreen
        title={t('sentOffers.send.action')}
        query={query}
        header={<Heading variant="question" title={t('sentOffers.postQuestion', { name })} />}
        renderItem={(post) => <JobPostCard post={post} onPress={() => confirmOffer(post)} />}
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
