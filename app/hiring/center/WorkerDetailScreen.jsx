import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, Heading, ListRow, Notice } from '@/components';
import { getResume } from '@/services/resumeService';
import { RecordScreen } from '../../shared';
import { buildOfferBadge, OFFER_APPEARANCES } from '../labels';
import { useWorkerOffers } from '../queries';
import { ResumeDetails } from '../ResumeDetails';

function RecentOffers({ workerId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offers = useWorkerOffers(workerId);
  if (offers.length === 0) return null;

  return (
    <Card spacing="rows" className="pt-5">
      <Heading title={t('jobPosts.sections.offers')} />
      {offers.map((offer) => (
        <ListRow
          key={offer.id}
          {...OFFER_APPEARANCES[offer.status]}
          title={offer.jobPost.title}
          onPress={() => navigation.navigate('SentOffer', { offerId: offer.id })}
        >
          <Badge {...buildOfferBadge(offer)} />
        </ListRow>
      ))}
    </Card>
  );
}

export function WorkerDetailScreen({ navigation, route }) {
  const { resumeId } = route.params;
  const { t } = useTranslation();
  const query = useQuery({ queryKey: ['resumes', resumeId], queryFn: () => getResume(resumeId) });

  const renderFooter = ({ workerId, name }) => (
    <Button
      icon="paper-plane"
      label={t('sentOffers.send.action')}
      onPress={() => navigation.navigate('NewOffer', { workerId, name })}
    />
  );

  return (
    <RecordScreen title={t('resumes.title')} query={query} renderFooter={renderFooter}>
      {(resume) => (
        <>
          <ResumeDetails resume={resume} />
          <RecentOffers workerId={resume.workerId} />
          <Notice icon="lock-closed-outline" message={t('workers.disclosureNotice')} />
        </>
      )}
    </RecordScreen>
  );
}
