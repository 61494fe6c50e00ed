import { formatPhone, parsePhone, validateBranchRoute } from '@naranhi/domain';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  ConfirmSheet,
  FormField,
  Heading,
  PhoneField,
  QueryState,
  Screen,
  UnsavedChangesGuard,
} from '@/components';
import { useToast } from '@/contexts/ToastContext';
import { useDomainForm } from '@/hooks/useDomainForm';
import { formatDateTime } from '@/locales/format';
import { RouteBadges } from './RouteBadges';
import { RouteSourceCard } from './RouteSourceCard';
import { useBranchRoute, useConfirmBranchRoute } from './useBranchRoutes';

function BranchNumberForm({ branchRoute, onSaved }) {
  const { regionCode, districtName, branchName, faxNumber, confirmedAt, source } = branchRoute;
  const { t } = useTranslation();
  const { showToast } = useToast();
  const confirmation = useConfirmBranchRoute(regionCode);
  const [validValues, setValidValues] = useState(null);
  const isSavedRef = useRef(false);
  const { control, formState, handleSubmit } = useDomainForm({
    defaultValues: { branchName, faxNumber: formatPhone(faxNumber) },
    validate: validateBranchRoute,
  });

  function handleConfirmed() {
    isSavedRef.current = true;
    setValidValues(null);
    showToast(t('branchNumbers.saved'));
    onSaved();
  }

  return (
    <Screen
      title={t('branchNumbers.editorTitle')}
      footer={
        <Button
          label={t('branchNumbers.confirm')}
          onPress={handleSubmit((values) => setValidValues(values))}
        />
      }
    >
      <Card>
        <View className="gap-1">
          <Heading
            title={districtName}
            description={
              confirmedAt && t('branchNumbers.confirmedAt', { time: formatDateTime(confirmedAt) })
            }
          />
          <RouteBadges branchRoute={branchRoute} />
        </View>
        <FormField
          control={control}
          name="branchName"
          icon="business-outline"
          label={t('delivery.fields.branch')}
        />
        <FormField
          control={control}
          name="faxNumber"
          as={PhoneField}
          icon="print-outline"
          autoComplete="off"
          placeholder={formatPhone(source.faxNumber)}
          label={t('delivery.fields.faxNumber')}
        />
      </Card>
      <RouteSourceCard source={source} />
      {validValues && (
        <ConfirmSheet
          isVisible
          title={t('branchNumbers.confirmTitle', {
            faxNumber: formatPhone(parsePhone(validValues.faxNumber)),
          })}
          message={t('branchNumbers.confirmMessage', { districtName })}
          confirmLabel={t('common.confirm')}
          isLoading={confirmation.isPending}
          error={confirmation.error}
          onConfirm={() => confirmation.mutate(validValues, { onSuccess: handleConfirmed })}
          onClose={() => setValidValues(null)}
        />
      )}
      <UnsavedChangesGuard hasChanges={formState.isDirty} isSavedRef={isSavedRef} />
    </Screen>
  );
}

export function BranchNumberEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const routeQuery = useBranchRoute(route.params.regionCode);

  if (routeQuery.data) {
    return <BranchNumberForm branchRoute={routeQuery.data} onSaved={navigation.goBack} />;
  }
  return (
    <Screen title={t('branchNumbers.editorTitle')}>
      <QueryState query={routeQuery} />
    </Screen>
  );
}
