import { formatPhone, SERVICE_TYPES, validateCenterClaim } from '@naranhi/domain';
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
import { useCenter } from '@/hooks/useCenter';
import { submitClaim } from '@/services/partnerService';
import { buildServiceOption, FormScreen, RecordScreen, useServerForm } from '../consoles';

const EMPTY_REGISTRATION = { name: '', institutionCode: '', address: null, types: [] };

function convertToClaim(formValues) {
  return { ...formValues, ...formValues.address };
}

function RegistrationFields({ control }) {
  const { t } = useTranslation();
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
        isMultiple
        label={t('claims.types')}
        options={SERVICE_TYPES.map(buildServiceOption)}
      />
    </Card>
  );
}

/** Claims the listed `center`, or without it registers a new one. */
function ClaimForm({ title, center }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [claimId] = useState(randomUUID);
  const form = useServerForm({
    defaultValues: {
      ...(center ? { centerId: center.id } : EMPTY_REGISTRATION),
      contactName: '',
      centerPhone: formatPhone(center?.phone ?? ''),
    },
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

export function CenterClaimScreen({ route }) {
  const { t } = useTranslation();
  const query = useCenter(route.params.centerId);
  const title = t('claims.formTitle');
  if (!query.data) return <RecordScreen title={title} query={query} />;
  return <ClaimForm title={title} center={query.data} />;
}

export function CenterRegistrationScreen() {
  const { t } = useTranslation();
  return <ClaimForm title={t('claims.registerCenter')} />;
}
