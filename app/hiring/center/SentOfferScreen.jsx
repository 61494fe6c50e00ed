import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components';
import { changeOfferStatus } from '@/services/offerService';
import { CallButton, RecordScreen, useConfirmation } from '../../shared';
import { getTabRoute } from '../../navigation/tabRoute';
import { JobPostCard } from '../JobPostCard';
import { OFFER_APPEARANCES } from '../labels';
import { useOffer } from '../queries';
import { ResumeDetails } from '../ResumeDetails';

function OfferStatusNotice({ offer }) {
  const { t } = useTranslation();
  const stateName = offer.workerId ? offer.status : 'workerDeleted';
  return (
    <Notice
      {...OFFER_APPEARANCES[offer.status]}
      title={t(`sentOffers.states.${stateName}.title`)}
      message={t(`sentOffers.states.${stateName}.description`)}
    />
  );
}

export function SentOfferScreen({ navigation, route }) {
  const { offerId } = route.params;
  const { t } = useTranslation();
  const query = useOffer(offerId);
  const { confirmAction, sheetProps } = useConfirmation();

  function confirmWithdrawal() {
    const sendRequest = () => changeOfferStatus(offerId, 'withdraw');
    confirmAction({ textKey: 'sentOffers.withdraw', isDestructive: true, sendRequest });
  }

  function renderFooter({ status, resume }) {
    if (status === 'sent') {
      return (
        <Button
          variant="secondary"
          label={t('sentOffers.withdraw.action')}
          onPress={confirmWithdrawal}
        />
      );
    }
    if (resume?.phone)
      return <CallButton phone={resume.phone} label={t('sentOffers.callWorker')} />;
    return (
      <Button
        icon="search"
        label={t('jobPosts.findWorkers')}
        onPress={() => navigation.navigate(...getTabRoute('WorkersTab'))}
      />
    );
  }

  return (
    <RecordScreen
      title={t('sentOffers.title')}
      query={query}
      sheetProps={sheetProps}
      renderFooter={renderFooter}
    >
      {(offer) => (
        <>
          <OfferStatusNotice offer={offer} />
          {offer.resume && <ResumeDetails resume={offer.resume} />}
          <JobPostCard
            post={offer.jobPost}
            onPress={() => navigation.navigate('JobPostDetail', { jobPostId: offer.jobPostId })}
          />
        </>
      )}
    </RecordScreen>
  );
}
