import { useTranslation } from 'react-i18next';
import { ChipRow, EmptyState, ListScreen } from '@/components';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { searchResumes } from '@/services/resumeService';
import { AreaChip, ChoiceChip, RecordScreen } from '../../shared';
import { PartnerGate } from '../../partners/PartnerGate';
import { usePartnerProfile } from '../../partners/usePartnerProfile';
import { ServiceChip } from '../ServiceChip';
import { WorkerCard } from './WorkerCard';

const MIN_YEARS_VALUES = [1, 3, 5, 10];
const NO_FILTERS = { area: null, serviceType: null, minYears: null };

function WorkerList({ navigation, filters }) {
  const { t } = useTranslation();
  const query = usePagedQuery({
    queryKey: ['resumes', 'search', filters],
    fetchPage: (cursor) => searchResumes({ ...filters, cursor }),
  });
  const bindFilter = (name) => ({
    value: filters[name],
    onChange: (value) => navigation.setParams({ [name]: value }),
  });
  const yearOptions = MIN_YEARS_VALUES.map((value) => ({
    value,
    label: t('workers.minYears', { years: value }),
  }));
  const emptyAction = Object.values(filters).some(Boolean)
    ? { label: t('workers.clearFilters'), onPress: () => navigation.setParams(NO_FILTERS) }
    : { label: t('jobPosts.create'), onPress: () => navigation.navigate('JobPostEditor') };

  return (
    <ListScreen
      title={t('workers.title')}
      query={query}
      header={
        <ChipRow>
          <AreaChip {...bindFilter('area')} />
          <ServiceChip {...bindFilter('serviceType')} />
          <ChoiceChip
            label={t('resumes.years')}
            nullLabel={t('common.all')}
            options={yearOptions}
            {...bindFilter('minYears')}
          />
        </ChipRow>
      }
      renderItem={(resume) => (
        <WorkerCard
          resume={resume}
          onPress={() => navigation.navigate('WorkerDetail', { resumeId: resume.id })}
        />
      )}
      emptyState={
        <EmptyState
          illustration="search"
          title={t('workers.emptyTitle')}
          description={t('workers.emptyDescription')}
          action={{ variant: 'secondary', ...emptyAction }}
        />
      }
    />
  );
}

/** The filters are route parameters, so that a job post can open its matching workers. */
function WorkerSearch({ navigation, route }) {
  const { t } = useTranslation();
  const profileQuery = usePartnerProfile();
  if (!profileQuery.data) return <RecordScreen title={t('workers.title')} query={profileQuery} />;

  const filters = { ...NO_FILTERS, area: profileQuery.data.regionCode, ...route.params };
  return <WorkerList navigation={navigation} filters={filters} />;
}

export function WorkersScreen(screenProps) {
  const { t } = useTranslation();
  return (
    <PartnerGate title={t('workers.title')}>
      <WorkerSearch {...screenProps} />
    </PartnerGate>
  );
}
