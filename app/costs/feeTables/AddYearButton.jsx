import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet } from '@/components';
import { addFeeTable } from '@/services/feeService';
import { useFeeTableMutation } from '../useFeeTables';

export function AddYearButton({ year }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, reset, isPending, error } = useFeeTableMutation(addFeeTable);

  function openSheet() {
    reset();
    setIsConfirming(true);
  }

  function openFeeTable(feeTable) {
    setIsConfirming(false);
    navigation.navigate('FeeYear', { year: feeTable.year });
  }

  return (
    <>
      <Button icon="add" label={t('feeTables.addYear', { year })} onPress={openSheet} />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('feeTables.addYearTitle', { year })}
        message={t('feeTables.addYearMessage')}
        confirmLabel={t('feeTables.add')}
        isLoading={isPending}
        error={error}
        onConfirm={() => mutate(year, { onSuccess: openFeeTable })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
