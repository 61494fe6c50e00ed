import { useTranslation } from 'react-i18next';
import { Button, Chip, ListRow, Notice, RowGroup } from '@/components';
import { closeJobPost } from '@/services/jobPostService';
import { RecordScreen, useConfirmation } from '../../shared';
import { getTabRoute } from '../../navigation/tabRoute';
import { JobPostDetails } from '../JobPostDetails';
import { useJobPost } from '../queries';

export function JobPostDetailScreen({ navigation, route }) {
  const { jobPostId } = route.params;
  const { t } = useTranslation();
  const query = useJobPost(jobPostId);
  const { confirmAction, sheetProps } = useConfirmation();
  const isOpen = query.data?.status === 'open';
  const openEditor = () => navigation.navigate('JobPostEditor', { jobPostId });

  function confirmClosing() {
    const sendRequest = () => closeJobPost(jobPostId);
    confirmAction({ textKey: 'jobPosts.close', isDestructive: true, sendRequest });
  }

  const renderFooter = ({ area, serviceType }) =>
    isOpen ? (
      <Button
        icon="search"
        label={t('jobPosts.findWorkers')}
        onPress={() => navigation.navigate(...getTabRoute('WorkersTab', { area, serviceType }))}
      />
    ) : (
      <Button icon="refresh" label={t('jobPosts.repost')} onPress={openEditor} />
    );

  return (
    <RecordScreen
      title={t('jobPosts.detailTitle')}
      query={query}
      sheetProps={sheetProps}
      renderFooter={renderFooter}
      renderHeaderAction={() =>
        isOpen && <Chip icon="create-outline" label={t('common.edit')} onPress={openEditor} />
      }
    >
      {(post) => (
        <>
          {!isOpen && <Notice tone="amber" title={t('errors.job_post_closed')} />}
          <JobPostDetails post={post}>
            <RowGroup>
              <ListRow
                icon="paper-plane"
                title={t('jobPosts.offers')}
                onPress={() => navigation.navigate('JobPostOffers', { jobPostId })}
              />
            </RowGroup>
          </JobPostDetails>
          {isOpen && (
            <Button
              variant="destructiveText"
              label={t('jobPosts.close.action')}
              onPress={confirmClosing}
            />
          )}
        </>
      )}
    </RecordScreen>
  );
}
