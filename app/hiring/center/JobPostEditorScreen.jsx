import { JOB_SERVICE_TYPES, validateJobPost } from '@naranhi/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FormField, Notice } from '@/components';
import { formatNumber } from '@/locales/format';
import { saveJobPost } from '@/services/jobPostService';
import { FormScreen, RecordScreen, useServerForm } from '../../shared';
import { usePartnerProfile } from '../../partners/usePartnerProfile';
import { useJobPost } from '../queries';
import { PayFields, ScheduleFields, SummaryFields } from './JobPostFields';

function buildEmptyValues(profile) {
  return {
    title: '',
    serviceType: profile.types.find((type) => JOB_SERVICE_TYPES.includes(type)) ?? null,
    area: profile.regionCode,
    payUnit: 'hourly',
    pay: '',
    weekdays: [],
    startTime: '',
    endTime: '',
    hoursPerWeek: '',
    description: '',
  };
}

function convertToFormValues(post) {
  return { ...post, pay: formatNumber(post.pay), hoursPerWeek: String(post.hoursPerWeek) };
}

/** Edits the post `editedPostId`, or without it publishes a new one. */
function JobPostForm({ editedPostId, defaultValues, leaveScreen }) {
  const { t } = useTranslation();
  const [jobPostId] = useState(() => editedPostId ?? randomUUID());
  const form = useServerForm({
    defaultValues,
    validate: validateJobPost,
    saveValues: (values) => saveJobPost(jobPostId, values),
    savedMessage: editedPostId ? t('jobPosts.saved') : t('jobPosts.published'),
    leaveScreen,
  });
  const { control, clearErrors, setValue } = form;

  return (
    <FormScreen
      form={form}
      title={editedPostId ? t('jobPosts.edit') : t('jobPosts.create')}
      submitLabel={editedPostId ? t('common.save') : t('jobPosts.publish')}
    >
      <SummaryFields control={control} />
      <PayFields control={control} clearErrors={clearErrors} />
      <ScheduleFields control={control} setValue={setValue} />
      <Card>
        <FormField
          control={control}
          name="description"
          multiline
          label={t('jobPosts.description')}
          hint={t('jobPosts.descriptionHint')}
        />
      </Card>
      {editedPostId && <Notice message={t('jobPosts.changeNotice')} />}
    </FormScreen>
  );
}

/** An open `jobPostId` is edited. A closed one is the starting point of a new post. */
export function JobPostEditorScreen({ navigation, route }) {
  const jobPostId = route.params?.jobPostId;
  const { t } = useTranslation();
  const postQuery = useJobPost(jobPostId);
  const profileQuery = usePartnerProfile();

  const query = jobPostId ? postQuery : profileQuery;
  if (!query.data) return <RecordScreen title={t('jobPosts.detailTitle')} query={query} />;
  if (!jobPostId) return <JobPostForm defaultValues={buildEmptyValues(profileQuery.data)} />;
  return (
    <JobPostForm
      editedPostId={postQuery.data.status === 'open' ? jobPostId : undefined}
      defaultValues={convertToFormValues(postQuery.data)}
      leaveScreen={({ id }) => navigation.popTo('JobPostDetail', { jobPostId: id })}
    />
  );
}
