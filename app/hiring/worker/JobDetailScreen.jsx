import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { CallButton, RecordScreen } from '../../shared';
import { JobPostDetails, JobPostReadAloudButton } from '../JobPostDetails';
import { useJobPost } from '../queries';

export function JobDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useJobPost(route.params.jobPostId);
  return (
    <RecordScreen
      title={t('jobs.detailTitle')}
      query={query}
      renderHeaderAction={(post) => <JobPostReadAloudButton post={post} />}
      renderFooter={(post) => (
        <CallButton phone={post.center.phone} label={t('matches.callCenter')} />
      )}
    >
      {(post) => (
        <>
          {post.status === 'closed' && <Notice tone="amber" title={t('errors.job_post_closed')} />}
          <JobPostDetails post={post} />
        </>
      )}
    </RecordScreen>
  );
}
