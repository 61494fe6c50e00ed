import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListRow, RowGroup, SwitchRow, Text } from '@/components';
import { useToast } from '@/contexts/ToastContext';
import { saveResume } from '@/services/resumeService';
import { formatServiceTypes } from '@/locales/format';
import { PersonHero, RecordScreen, useServerWrite } from '../../shared';
import { formatExperience } from '../labels';
import { useOwnResume } from '../queries';

function VisibilitySwitch({ resume }) {
  const { t } = useTranslation();
  const { showToast, showError } = useToast();
  const write = useServerWrite({
    mutationFn: (visible) => saveResume({ ...resume, visible }),
    onSuccess: ({ visible }) => showToast(visible ? t('resumes.shown') : t('resumes.hidden')),
    onError: showError,
  });
  const description = resume.visible
    ? t('resumes.visibleDescription')
    : t('resumes.hiddenDescription');

  return (
    <SwitchRow
      label={t('resumes.show')}
      description={write.isPending ? t('resumes.saving') : description}
      value={write.isPending ? write.variables : resume.visible}
      onChange={(visible) => !write.isPending && write.mutate(visible)}
    />
  );
}

function StepRow({ stepName, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trailing = (
    <Text variant="secondary" isBold color="purple">
      {t('common.edit')}
    </Text>
  );
  return (
    <ListRow
      trailing={trailing}
      onPress={() => navigation.navigate('ResumeEditor', { stepName })}
      {...rowProps}
    />
  );
}

function ResumeOverview({ resume }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <PersonHero name={resume.name} description={formatExperience(resume)} />
      <RowGroup>
        <VisibilitySwitch resume={resume} />
        <ListRow
          title={t('resumes.preview')}
          onPress={() => navigation.navigate('ResumePreview')}
        />
      </RowGroup>
      <RowGroup>
        <StepRow
          stepName="identity"
          icon="ribbon"
          tone="amber"
          title={t('resumes.identity')}
          description={resume.licenceNo}
        />
        <StepRow
          stepName="areas"
          icon="location"
          tone="green"
          title={t('resumes.areas')}
          description={resume.areaNames.join(', ')}
        />
        <StepRow
          stepName="serviceTypes"
          icon="heart"
          tone="rose"
          title={t('resumes.serviceTypes')}
          description={formatServiceTypes(resume.serviceTypes)}
        />
      </RowGroup>
    </>
  );
}

export function ResumeScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useOwnResume();
  return (
    <RecordScreen title={t('resumes.title')} query={query}>
      {({ resume }) =>
        resume ? (
          <ResumeOverview resume={resume} />
        ) : (
          <EmptyState
            illustration="family"
            title={t('resumes.emptyTitle')}
            description={t('resumes.emptyDescription')}
            action={{
              label: t('resumes.create'),
              onPress: () => navigation.navigate('ResumeEditor'),
            }}
          />
        )
      }
    </RecordScreen>
  );
}
