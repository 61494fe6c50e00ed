import { mapFees, parseFee, validateTypedFees } from '@naranhi/domain';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorNotice,
  Heading,
  QueryState,
  Screen,
  UnsavedChangesGuard,
} from '@/components';
import { useToast } from '@/contexts/ToastContext';
import { useDomainForm } from '@/hooks/useDomainForm';
import { formatNumber } from '@/locales/format';
import { updateFeeTable } from '@/services/feeService';
import { useFeeTable, useFeeTableMutation } from '../useFeeTables';
import { FeeFields } from './FeeFields';
import { getSectionLabel } from './feeLabels';

function formatFeeInput(amount) {
  return amount === null ? '' : formatNumber(amount);
}

function FeeForm({ title, feeTable: { year, fees }, section }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { data: previousTable } = useFeeTable(year - 1);
  const { mutate, isPending, error } = useFeeTableMutation(updateFeeTable);
  const isSavedRef = useRef(false);
  const { control, formState, handleSubmit } = useDomainForm({
    defaultValues: mapFees({ [section]: fees[section] }, formatFeeInput),
    validate: validateTypedFees,
  });

  function closeEditor() {
    isSavedRef.current = true;
    showToast(t('feeTables.saved'));
    navigation.goBack();
  }

  function saveFees(typedFees) {
    mutate({ year, fees: mapFees(typedFees, parseFee) }, { onSuccess: closeEditor });
  }

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        label={t('common.save')}
        isLoading={isPending}
        onPress={() => handleSubmit(saveFees)()}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <Heading
        variant="question"
        title={getSectionLabel(t, section)}
        description={t('feeTables.editorHint')}
      />
      <FeeFields control={control} path={[section]} previousFees={previousTable?.fees[section]} />
      <UnsavedChangesGuard hasChanges={formState.isDirty} isSavedRef={isSavedRef} />
    </Screen>
  );
}

export function FeeEditorScreen({ route }) {
  const { year, section } = route.params;
  const { t } = useTranslation();
  const feeTableQuery = useFeeTable(year);
  const title = t('feeTables.yearTitle', { year });

  if (feeTableQuery.data) {
    return <FeeForm title={title} feeTable={feeTableQuery.data} section={section} />;
  }
  return (
    <Screen title={title}>
      <QueryState query={feeTableQuery} />
    </Screen>
  );
}
