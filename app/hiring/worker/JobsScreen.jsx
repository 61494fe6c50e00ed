import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ChipRow,
  EmptyState,
  FilterChips,
  ListScreen,
  Notice,
  Text,
} from '@/components';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { searchJobPosts } from '@/services/jobPostService';
import { formatServiceTypes } from '@/locales/format';
import { AreaChip, RecordScreen } from '../../shared';
import { JobPostCard } from '../JobPostCard';
import { useOwnResume } from '../queries';
import { ServiceChip } from '../ServiceChip';

const SCOPES = ['matching', 'all'];

function ResumeInvitation() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card isHero spacing="compact">
      <Text variant="heading" color="white" role="heading">
        {t('jobs.invitationTitle')}
      </Text>
      <Text variant="secondary" color="white">
        {t('jobs.invitationDescription')}
      </Text>
      <Button
        variant="inverse"
        className="mt-2"
        label={t('resumes.create')}
        onPress={() => navigation.navigate('ResumeEditor')}
      />
    </Card>
  );
}

function JobList({ resume }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [scope, setScope] = useState('matching');
  const [area, setArea] = useState(null);
  const [serviceType, setServiceType] = useState(null);
  const isMatchingResume = Boolean(resume) && scope === 'matching';
  const filters = isMatchingResume
    ? { areas: resume.areas, serviceTypes: resume.serviceTypes }
    : { areas: area && [area], serviceTypes: serviceType && [serviceType] };
  const query = usePagedQuery({
    queryKey: ['jobPosts', 'search', filters],
    fetchPage: (cursor) => searchJobPosts({ ...filters, cursor }),
  });

  function clearFilters() {
    setScope('all');
    setArea(null);
    setServiceType(null);
  }

  const header = (
    <>
      {resume ? (
        <FilterChips
          label={t('jobs.title')}
          options={SCOPES.map((value) => ({ value, label: t(`jobs.scopes.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
      ) : (
        <ResumeInvitation />
      )}
      {isMatchingResume ? (
        <Notice
          icon="location-outline"
          title={resume.areaNames.join(', ')}
          message={formatServiceTypes(resume.serviceTypes)}
        />
      ) : (
        <ChipRow>
          <AreaChip value={area} onChange={setArea} />
          <ServiceChip value={serviceType} onChange={setServiceType} />
        </ChipRow>
      )}
    </>
  );
  const emptyAction = Object.values(filters).some(Boolean)
    ? { label: t('jobs.showAll'), onPress: clearFilters }
    : { label: t('jobs.refresh'), onPress: query.refetch };

  return (
    <ListScreen
      title={t('jobs.title')}
      query={query}
      header={header}
      renderItem={(post) => (
        <JobPostCard
          showsCenter
          post={post}
          onPress={() => navigation.navigate('JobDetail', { jobPostId: post.id })}
        />
      )}
      emptyState={
        <EmptyState
          illustration="search"
          title={t('jobs.emptyTitle')}
          description={t('jobs.emptyDescription')}
          action={{ variant: 'secondary', ...emptyAction }}
        />
      }
    />
  );
}

export function JobsScreen() {
  const { t } = useTranslation();
  const resumeQuery = useOwnResume();
  if (!resumeQuery.data) return <RecordScreen title={t('jobs.title')} query={resumeQuery} />;
  return <JobList resume={resumeQuery.data.resume} />;
}
