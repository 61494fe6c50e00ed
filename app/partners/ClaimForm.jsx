import { SERVICE_TYPES, validateCenterClaim } from '@naranhi/domain';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AddressField,
  Card,
  FormField,
  Heading,
  Notice,
  PhoneField,
  SegmentedControl,
} from '@/components';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { submitClaim } from '@/services/partnerService';
import { buildServiceOption, FormScreen, useServerForm } from '../shared';

function convertToClaim(formValues) {
  return { ...formValues, ...formValues.address };
}

function RegistrationFields({ control }) {
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();
  return (
    <Card>
      <FormField
        control={control}
        name="name"
        icon="business-outline"
        label={t('claims.centerName')}
      />
      <FormField
        control={control}
        name="institutionCode"
        icon="barcode-outline"
        inputMode="numeric"
        label={t('claims.institutionCode')}
        hint={t('claims.institutionCodeHint')}
      />
      <FormField
        control={control}
        name="address"
        as={AddressField}
        icon="location-outline"
        label={t('claims.address')}
      />
      <FormField
        control={control}
        name="types"
        as={SegmentedControl}
        columnCount={isStacked ? 1 : 2}
        isMultiple
        label={t('claims.types')}
        options={SERVICE_TYPES.map(buildServiceOption)}
      />
    </Card>
  );
}

/** Claims the listed `center`, or without it registers a new one. */
export function ClaimForm({ title, center, defaultValues }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [claimId] = useState(randomUUID);
  const form = useServerForm({
    defaultValues,
    validate: (values) => validateCenterClaim(convertToClaim(values)),
    saveValues: (values) => submitClaim(claimId, convertToClaim(values)),
    savedMessage: t('claims.submitted'),
    leaveScreen: () => navigation.popToTop(),
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={title} submitLabel={t('claims.submit')}>
      {center ? (
        <Heading variant="question" title={center.name} description={center.address} />
      ) : (
        <RegistrationFields control={control} />
      )}
      <Card>
        <FormField
          control={control}
          name="contactName"
          icon="person-outline"
          autoComplete="name"
          label={t('claims.contactName')}
        />
        <FormField
          control={control}
          name="centerPhone"
          as={PhoneField}
          placeholder="02-000-0000"
          label={t('claims.centerPhone')}
          hint={t('claims.centerPhoneHint')}
        />
      </Card>
      <Notice message={t('claims.verificationNotice')} />
    </FormScreen>
  );
}
