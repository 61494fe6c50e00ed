import { useTranslation } from 'react-i18next';
import { Button, Heading, StatusCard } from '@/components';
import { changeOfferStatus } from '@/services/offerService';
import { CallButton, RecordScreen, ResponseButtons, useConfirmation } from '../../shared';
import { getTabRoute } from '../../navigation/tabRoute';
import { JobPostDetails, JobPostReadAloudButton } from '../JobPostDetails';
import { OFFER_APPEARANCES } from '../labels';
import { useOffer } from '../queries';

function OfferStatus({ offer: { status, jobPost } }) {
  const { t } = useTranslation();
  const texts = {
    title: t(`offers.states.${status}.title`),
    description: t(`offers.states.${status}.description`, { centerName: jobPost.center.name }),
  };
  if (status === 'sent') return <Heading variant="question" {...texts} />;
  return <StatusCard {...OFFER_APPEARANCES[status]} {...texts} />;
}

export function ReceivedOfferScreen({ navigation, route }) {
  const { offerId } = route.params;
  const { t } = useTranslation();
  const query = useOffer(offerId);
  const { confirmAction, sheetProps } = useConfirmation();

  function confirmResponse(action) {
    confirmAction({
      textKey: `offers.${action}`,
      textParams: { centerName: query.data.jobPost.center.name },
      isDestructive: action === 'decline',
      sendRequest: () => changeOfferStatus(offerId, action),
    });
  }

  function renderFooter({ status, jobPost }) {
    if (status === 'sent') return <ResponseButtons onRespond={confirmResponse} />;
    if (status === 'accepted') {
      return <CallButton phone={jobPost.center.phone} label={t('matches.callCenter')} />;
    }
    return (
      <Button
        icon="search"
        label={t('offers.browseJobs')}
        onPress={() => navigation.navigate(...getTabRoute('JobsTab'))}
      />
    );
  }

  return (
    <RecordScreen
      title={t('offers.detailTitle')}
      query={query}
      sheetProps={sheetProps}
      renderHeaderAction={({ jobPost }) => <JobPostReadAloudButton post={jobPost} />}
      renderFooter={renderFooter}
    >
      {(offer) => (
        <>
          <OfferStatus offer={offer} />
          <JobPostDetails post={offer.jobPost} />
          {offer.status === 'sent' && (
            <CallButton
              variant="secondary"
              phone={offer.jobPost.center.phone}
              label={t('offers.askFirst')}
            />
          )}
        </>
      )}
    </RecordScreen>
  );
}
