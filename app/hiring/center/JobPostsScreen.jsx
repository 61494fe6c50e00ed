import { JOB_POST_STATUSES } from '@naranhi/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, FilterChips, ListScreen } from '@/components';
import { PartnerGate } from '../../partners/PartnerGate';
import { JobPostCard } from '../JobPostCard';
import { buildOfferBadge } from '../labels';
import { usePartnerJobPosts } from '../queries';
import { SentOfferList } from './SentOfferList';

const SECTIONS = [...JOB_POST_STATUSES, 'offers'];

function buildCountBadges(t, offerCounts) {
  return Object.entries(offerCounts)
    .filter(([, count]) => count > 0)
    .map(([status, count]) => ({
      ...buildOfferBadge({ status }),
      label: t(`jobPosts.offerCounts.${status}`, { count }),
    }));
}

function JobPostList({ status, ...screenProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePartnerJobPosts(status);
  return (
    <ListScreen
      query={query}
      renderItem={(post) => (
        <JobPostCard
          post={post}
          badges={buildCountBadges(t, post.offerCounts)}
          onPress={() => navigation.navigate('JobPostDetail', { jobPostId: post.id })}
        />
      )}
      emptyState={
        <EmptyState
          title={t(`jobPosts.empty.${status}.title`)}
          description={t(`jobPosts.empty.${status}.description`)}
        />
      }
      {...screenProps}
    />
  );
}

export function JobPostsScreen({ navigation }) {
  const { t } = useTranslation();
  const [section, setSection] = useState('open');
  const title = t('jobPosts.title');
  const options = SECTIONS.map((value) => ({ value, label: t(`jobPosts.sections.${value}`) }));
  const header = (
    <FilterChips label={title} options={options} value={section} onChange={setSection} />
  );

  function createPost() {
    setSection('open');
    navigation.navigate('JobPostEditor');
  }

  return (
    <PartnerGate title={title}>
      {section === 'offers' ? (
        <SentOfferList title={title} header={header} />
      ) : (
        <JobPostList
          title={title}
          header={header}
          status={section}
          footer={<Button icon="add" label={t('jobPosts.create')} onPress={createPost} />}
        />
      )}
    </PartnerGate>
  );
}
