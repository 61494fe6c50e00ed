import { GRANTABLE_GRADES, INSURER_DECISIONS, validateDecision } from '@naranhi/domain';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ChoiceList,
  DateField,
  ErrorNotice,
  FormField,
  Heading,
  QueryPlaceholder,
  Screen,
  SelectField,
  UnsavedChangesGuard,
} from '@/components';
import { useToast } from '@/contexts/ToastContext';
import { useDomainForm } from '@/hooks/useDomainForm';
import { useToday } from '@/hooks/useToday';
import { formatDateInput } from '@/locales/format';
import { GradeExpiryField } from '../../cards/GradeExpiryField';
import { useFollowUp, useRecordDecision } from './useFollowUp';

function DecisionFields({ control }) {
  const { t } = useTranslation();
  const decision = useWatch({ control, name: 'decision' });

  return (
    <>
      <FormField
        control={control}
        name="decision"
        as={ChoiceList}
        accessibilityLabel={t('followUp.decision.question')}
        options={INSURER_DECISIONS.map((value) => ({
          value,
          label: t(`followUp.${value}.option`),
          description: t(`followUp.${value}.optionDescription`),
        }))}
      />
      <Card>
        {decision === 'granted' && (
          <>
            <FormField
              control={control}
              name="grade"
              as={SelectField}
              icon="ribbon-outline"
              label={t('followUp.decision.grade')}
              options={GRANTABLE_GRADES.map((value) => ({ value, label: t(`grades.${value}`) }))}
            />
            <GradeExpiryField control={control} />
          </>
        )}
        <FormField
          control={control}
          name="decisionDate"
          as={DateField}
          label={t('followUp.decision.date')}
          hint={decision === 'refused' && t('followUp.decision.dateHint')}
        />
      </Card>
    </>
  );
}

function DecisionForm({ followUp, onSaved }) {
  const { t } = useTranslation();
  const today = useToday();
  const { showToast } = useToast();
  const recording = useRecordDecision(followUp.applicationId);
  const isSavedRef = useRef(false);
  const { control, formState, handleSubmit, showFieldErrors } = useDomainForm({
    defaultValues: {
      decision: followUp.decision,
      grade: followUp.grade,
      gradeExpiry: formatDateInput(followUp.gradeExpiry),
      decisionDate: formatDateInput(followUp.decisionDate ?? today),
    },
    validate: (values) => validateDecision(values, { sentDate: followUp.sentDate, today }),
  });

  function handleSaved() {
    isSavedRef.current = true;
    showToast(t('followUp.decision.saved'));
    onSaved();
  }

  function saveValues(values) {
    recording.mutate(values, { onSuccess: handleSaved, onError: showFieldErrors });
  }

  return (
    <Screen
      title={t('followUp.decision.title')}
      footer={
        <>
          <ErrorNotice error={recording.error} />
          <Button
            label={t('common.save')}
            isLoading={recording.isPending}
            onPress={() => handleSubmit(saveValues)()}
          />
        </>
      }
    >
      <Heading variant="question" title={t('followUp.decision.question')} />
      <DecisionFields control={control} />
      <UnsavedChangesGuard hasChanges={formState.isDirty} isSavedRef={isSavedRef} />
    </Screen>
  );
}

export function DecisionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const followUpQuery = useFollowUp(route.params.applicationId);

  if (followUpQuery.data) {
    return <DecisionForm followUp={followUpQuery.data} onSaved={navigation.goBack} />;
  }
  return (
    <Screen title={t('followUp.decision.title')}>
      <QueryPlaceholder query={followUpQuery} />
    </Screen>
  );
}
